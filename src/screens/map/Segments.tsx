import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Tappable } from '../../components/Tappable';
import { palette, space } from '../../theme';

/** A switch between the views of one screen, under its header. */
export function Segments<Value extends string>({
  options,
  chosen,
  onChoose,
}: {
  /** Each value's label. */
  options: Readonly<Record<Value, string>>;
  chosen: NoInfer<Value>;
  onChoose: (value: NoInfer<Value>) => void;
}) {
  return (
    <View role="radiogroup" aria-label="View" style={styles.bar}>
      {(Object.keys(options) as Value[]).map(value => (
        <Tappable
          key={value}
          role="radio"
          label={options[value]}
          aria-checked={value === chosen}
          onPress={() => onChoose(value)}
          style={[styles.segment, value === chosen && styles.chosen]}
        >
          <AppText
            variant="strong"
            tone={value === chosen ? 'gold' : 'soft'}
            centered
          >
            {options[value]}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderBottomWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  segment: {
    flexGrow: 1,
    minWidth: '33%',
    paddingHorizontal: space.s,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: palette.gold },
});
