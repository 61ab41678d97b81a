import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, space } from '../theme';
import { Section } from './Card';

/** A few list rows that run edge to edge on a page. With none, it is left out. */
export function RowSection({
  title,
  rows,
  children,
}: {
  title: string;
  rows: ReactNode[];
  children?: ReactNode;
}) {
  return (
    rows.length > 0 && (
      <Section title={title}>
        <View role="group" aria-label={title} style={styles.edgeToEdge}>
          {rows}
        </View>
        {children}
      </Section>
    )
  );
}

const styles = StyleSheet.create({
  edgeToEdge: {
    marginHorizontal: -space.l,
    borderTopWidth: 1,
    borderColor: palette.line,
  },
});
