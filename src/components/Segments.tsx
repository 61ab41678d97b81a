import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { corners, palette, space, textStyles } from '../theme';
import { AppText } from './AppText';
import { Tappable } from './Tappable';
import { useMarkFirst } from './useMarkFirst';

const LETTER_WIDTH_EM = 0.6;
const MARGINS = 2 * space.s + space.xs;

/** One of a few choices, kept to a single row for as long as no word must be split. */
export function Segments<Value extends string>({
  label,
  options,
  chosen,
  onChoose,
  underHeader,
}: {
  label: string;
  /** Each value's label. */
  options: Readonly<Record<Value, string>>;
  chosen: NoInfer<Value>;
  onChoose: (value: NoInfer<Value>) => void;
  /** Drawn as part of the header, to switch between the views of one screen. */
  underHeader?: boolean;
}) {
  const { fontScale } = useWindowDimensions();
  const { tapped, choose } = useMarkFirst(onChoose);
  const marked = tapped ?? chosen;
  const look = underHeader ? underlined : boxed;
  const variant = underHeader ? 'strong' : 'small';
  const letter = textStyles[variant].fontSize * fontScale * LETTER_WIDTH_EM;

  return (
    <View role="radiogroup" aria-label={label} style={[styles.row, look.row]}>
      {(Object.keys(options) as Value[]).map(value => (
        <Tappable
          key={value}
          role="radio"
          label={options[value]}
          aria-checked={value === marked}
          onPress={() => choose(value)}
          style={[
            styles.segment,
            look.segment,
            { flexBasis: longestWord(options[value]) * letter + MARGINS },
            value === marked && look.chosen,
          ]}
        >
          <AppText
            variant={variant}
            tone={value === marked ? 'gold' : 'soft'}
            centered
          >
            {options[value]}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const longestWord = (text: string) =>
  Math.max(...text.split(' ').map(word => word.length));

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', borderColor: palette.line },
  segment: {
    flexGrow: 1,
    paddingHorizontal: space.s,
    paddingVertical: 2,
    borderColor: 'transparent',
  },
});

const boxed = StyleSheet.create({
  row: {
    borderRadius: corners.regular,
    borderWidth: 1,
    backgroundColor: palette.row,
  },
  segment: { margin: -1, borderRadius: corners.regular, borderWidth: 1 },
  chosen: { borderColor: palette.gold, backgroundColor: palette.goldWash },
});

const underlined = StyleSheet.create({
  row: { borderBottomWidth: 1, backgroundColor: palette.card },
  segment: { borderBottomWidth: 2 },
  chosen: { borderColor: palette.gold },
});
