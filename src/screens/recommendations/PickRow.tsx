import EyeOff from 'lucide-react-native/icons/eye-off';
import Star from 'lucide-react-native/icons/star';
import { memo } from 'react';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import type { Algorithm } from '../../model/runs';
import type { Movie } from '../../model/movie';
import type { Suggestion } from '../../recommend/recommend';
import { matchPercent, shownStars } from '../../recommend/scores';
import { ScoredRow, type Score } from '../common/ScoredRow';

const present = (algorithm: Algorithm, score: number): Score =>
  algorithm === 'content'
    ? { value: `${matchPercent(score)}%`, caption: 'match' }
    : { value: shownStars(score).toFixed(1), caption: 'for you', stars: true };

export const PickRow = memo(function PickRowOf({
  item: { score, reason, raters },
  movie,
  algorithm,
  place,
  onRate,
  onHide,
}: {
  item: Suggestion;
  movie: Movie;
  algorithm: Algorithm;
  place: number;
  onRate: (movie: Movie) => void;
  onHide: (movie: Movie) => void;
}) {
  return (
    <ScoredRow
      movie={movie}
      rank={score === null ? null : { place, ...present(algorithm, score) }}
      raters={raters}
      shortcuts={
        <>
          <IconButton
            icon={Star}
            tone="quiet"
            label={`Rate ${movie.title}`}
            onPress={() => onRate(movie)}
          />
          <IconButton
            icon={EyeOff}
            tone="quiet"
            label={`Hide ${movie.title}`}
            onPress={() => onHide(movie)}
          />
        </>
      }
    >
      <AppText variant="small" tone="soft">
        {reason}
      </AppText>
    </ScoredRow>
  );
});
