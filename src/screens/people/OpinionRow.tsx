import { memo } from 'react';
import { AppText } from '../../components/AppText';
import { MovieRow } from '../../components/ListRow';
import { Inline } from '../../components/Stack';
import { Stars } from '../../components/Stars';
import { spokenStars } from '../../lib/text';
import { useAppNavigation } from '../../navigation/routes';
import type { Opinions } from '../../people/comparison';
import { useResolver } from '../../stores/hooks';

/** A peer's stars for a movie, with the owner's beside them. */
export const OpinionRow = memo(function OpinionRowOf({
  movieId,
  theirs,
  mine,
}: Opinions) {
  const navigation = useAppNavigation();
  const movie = useResolver().get(movieId);
  return (
    <MovieRow
      movie={movie}
      spoken={
        spokenStars(theirs) + (mine ? `, you gave ${spokenStars(mine)}` : '')
      }
      onPress={() => navigation.navigate('MovieDetail', { movieId })}
    >
      <Inline wrap>
        <Stars stars={theirs} />
        {!!mine && (
          <AppText variant="small" tone="soft">
            · you {mine.toFixed(1)}
          </AppText>
        )}
      </Inline>
    </MovieRow>
  );
});
