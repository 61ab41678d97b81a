import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, space } from '../theme';
import { Section } from './Card';
import { useFirstFew } from './useFirstFew';

/** A section of a page that holds the first few of some rows, edge to edge. */
export function Shortlist<Item>({
  title,
  items,
  renderItem,
  whenEmpty,
}: {
  title: string;
  items: readonly Item[];
  /** Gives each row its key. */
  renderItem: (item: Item) => ReactElement;
  /** Without this, an empty section is left out. */
  whenEmpty?: string;
}) {
  const { shown, more } = useFirstFew(items, title);
  return items.length === 0 ? (
    !!whenEmpty && <Section title={title} note={whenEmpty} />
  ) : (
    <Section title={title}>
      <View role="group" aria-label={title} style={styles.edgeToEdge}>
        {shown.map(renderItem)}
      </View>
      {more}
    </Section>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: {
    marginHorizontal: -space.l,
    borderTopWidth: 1,
    borderColor: palette.line,
  },
});
