import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners, palette, space } from '../theme';
import { AppText } from './AppText';
import { Stack } from './Stack';

export function Card({ children }: { children: ReactNode }) {
  return (
    <Stack gap="m" padded style={styles.card}>
      {children}
    </Stack>
  );
}

/** A card of rows, with a line between each two. */
export function RowCard({
  danger,
  children,
}: {
  danger?: boolean;
  children: ReactNode;
}) {
  return (
    <View style={[styles.card, danger && styles.danger]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.line} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** A gold heading, its content, and a note on consequences. */
export function Section({
  title,
  note,
  children,
}: {
  title?: string;
  note?: string;
  children?: ReactNode;
}) {
  return (
    <Stack gap="s">
      {!!title && (
        <AppText role="heading" variant="small" tone="gold">
          {title}
        </AppText>
      )}
      {children}
      {!!note && (
        <AppText variant="small" tone="quiet">
          {note}
        </AppText>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: corners.regular,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  danger: { borderColor: palette.danger },
  line: { height: 1, marginLeft: space.l, backgroundColor: palette.line },
});
