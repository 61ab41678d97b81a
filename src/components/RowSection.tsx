import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, space } from '../theme';
import { Section } from './Card';
import { Stack } from './Stack';

/** A few list rows that run edge to edge on a page. With none, it is left out. */
export function RowSection({
  title,
  note,
  rows,
  children,
}: {
  title: string;
  /** Stands above the rows, which can be many. */
  note?: string;
  rows: ReactNode[];
  children?: ReactNode;
}) {
  return (
    rows.length > 0 && (
      <Stack gap="s">
        <Section title={title} note={note} />
        <View role="group" aria-label={title} style={styles.edgeToEdge}>
          {rows}
        </View>
        {children}
      </Stack>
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
