import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Tappable } from '../../components/Tappable';
import { corners, palette, space } from '../../theme';

/** One of a few choices, kept to a single row where chips would wrap. */
export function Segments<Value extends string>({
  label,
  options,
  chosen,
  onChoose,
}: {
  label: string;
  options: Readonly<Record<Value, string>>;
  chosen: NoInfer<Value>;
  onChoose: (value: NoInfer<Value>) => void;
}) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {(Object.keys(options) as Value[]).map(value => (
        <Tappable
          key={value}
          role="radio"
          label={options[value]}
          aria-checked={value === chosen}
          onPress={() => onChoose(value)}
          style={[
            styles.segment,
            { flexGrow: widthOf(options[value]) },
            value === chosen && styles.chosen,
          ]}
        >
          <AppText
            variant="small"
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

/** A label wraps between words, so its longest one decides the room it needs. */
const widthOf = (text: string) =>
  2 + Math.max(...text.split(' ').map(word => word.length));

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    borderRadius: corners.regular,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.row,
  },
  segment: {
    flexBasis: 0,
    margin: -1,
    paddingHorizontal: space.xs,
    paddingVertical: 2,
    borderRadius: corners.regular,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosen: { borderColor: palette.gold, backgroundColor: palette.goldWash },
});
