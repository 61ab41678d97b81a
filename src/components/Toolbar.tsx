import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, space } from '../theme';
import { AppText } from './AppText';
import { Inline, Stack } from './Stack';

/** A line above a list: words or a control, then buttons whose icons end at the gutter. */
export function Toolbar({
  lead,
  children,
}: {
  lead: ReactNode;
  children?: ReactNode;
}) {
  return (
    <Inline style={styles.bar}>
      <Stack fill>
        {typeof lead === 'string' ? (
          <AppText variant="strong" numberOfLines={2}>
            {lead}
          </AppText>
        ) : (
          lead
        )}
      </Stack>
      {children}
    </Inline>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 0, minHeight: sizes.touch, marginRight: -space.m },
});
