import Star from 'lucide-react-native/icons/star';
import { AppText } from '../../components/AppText';
import { Inline } from '../../components/Stack';
import { shownStars } from '../../recommend/algorithms';
import { palette } from '../../theme';

export interface Score {
  value: string;
  caption: string;
  inStars?: boolean;
}

export const starScore = (stars: number, caption: string): Score => ({
  value: shownStars(stars).toFixed(1),
  caption,
  inStars: true,
});

export const spokenScore = ({ value, caption, inStars }: Score) =>
  `${value}${inStars ? ' stars' : ''} ${caption}`;

/** A prediction, in gold. */
export function ScoreMark({ value, caption, inStars }: Score) {
  return (
    <Inline wrap gap="xs" testID="score">
      {inStars && (
        <Star aria-hidden size={13} color={palette.gold} fill={palette.gold} />
      )}
      <AppText variant="strong" tone="gold">
        {value}
      </AppText>
      <AppText variant="tiny" tone="gold">
        {caption}
      </AppText>
    </Inline>
  );
}
