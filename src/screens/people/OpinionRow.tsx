import { memo } from 'react';
import { AppText } from '../../components/AppText';
import { MovieRow } from '../../components/ListRow';
import { Inline } from '../../components/Stack';
import { Stars } from '../../components/Stars';
import { dotted, spokenStars } from '../../lib/text';
import { useAppNavigation } from '../../navigation/routes';
import type { NewsItem } from '../../people/news';
import { useResolver } from '../../stores/hooks';

/** A peer's stars for a movie, with the owner's beside them. */
export const OpinionRow = memo(function OpinionRowOf({
  movieId,
  theirs,
  mine,
  was,
  by,
}: NewsItem & { by?: string }) {
  const navigation = useAppNavigation();
  const movie = useResolver().get(movieId);
  return (
    <MovieRow
      movie={movie}
      detail={dotted(movie.year, by ? `from ${by}` : movie.director)}
      spoken={
        spokenStars(theirs) +
        (was ? `, was ${was}` : '') +
        (mine ? `, you gave ${spokenStars(mine)}` : '')
      }
      onPress={() => navigation.navigate('MovieDetail', { movieId })}
    >
      <Inline wrap>
        <Stars stars={theirs} />
        {!!(was || mine) && (
          <AppText variant="small" tone="soft">
            {dotted(
              was && `was ${was.toFixed(1)}`,
              mine && `you ${mine.toFixed(1)}`,
            )}
          </AppText>
        )}
      </Inline>
    </MovieRow>
  );
});
