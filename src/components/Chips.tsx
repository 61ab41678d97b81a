import { StyleSheet, View } from 'react-native';
import { corners, palette, space } from '../theme';
import { AppText } from './AppText';
import { Tappable } from './Tappable';
import { useMarkFirst } from './useMarkFirst';

/** A wrapping row of choices. Pass a list as `chosen` to allow several. */
export function Chips<Value extends string>({
  label,
  options,
  chosen,
  onChoose,
}: {
  label: string;
  /** Each value's label. */
  options: Readonly<Record<Value, string>>;
  chosen: NoInfer<Value> | readonly NoInfer<Value>[] | null;
  onChoose: (value: NoInfer<Value>) => void;
}) {
  const several = Array.isArray(chosen);
  const { tapped, choose } = useMarkFirst(onChoose);
  return (
    <View
      role={several ? 'group' : 'radiogroup'}
      aria-label={label}
      style={styles.row}
    >
      {(Object.keys(options) as Value[]).map(value => {
        const on = several
          ? chosen.includes(value) !== (value === tapped)
          : (tapped ?? chosen) === value;
        return (
          <Tappable
            key={value}
            role={several ? 'checkbox' : 'radio'}
            label={options[value]}
            aria-checked={on}
            onPress={() => choose(value)}
            style={styles.target}
          >
            <View style={[styles.chip, on && styles.chosen]}>
              <AppText variant="small" tone={on ? 'ink' : 'soft'} centered>
                {options[value]}
              </AppText>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.s,
    flexShrink: 1,
  },
  target: { maxWidth: '100%', paddingVertical: space.xs },
  chip: {
    paddingHorizontal: space.m,
    paddingVertical: 6,
    borderRadius: corners.regular,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.row,
  },
  chosen: { backgroundColor: palette.gold, borderColor: palette.gold },
});
