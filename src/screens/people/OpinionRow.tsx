import { memo } from 'react';
import { AppText } from '../../components/AppText';
import { Inline } from '../../components/Stack';
import { Stars } from '../../components/Stars';
import { dotted, spokenList, spokenStars } from '../../lib/text';
import type { NewsItem } from '../../people/news';
import { useResolver } from '../../stores/hooks';
import { MovieLink } from '../common/MovieLink';

/** A peer's stars for a movie, with the owner's beside them. */
export const OpinionRow = memo(function OpinionRowOf({
  movieId,
  theirs,
  mine,
  was,
  by,
}: NewsItem & { by?: string }) {
  const movie = useResolver().get(movieId);
  return (
    <MovieLink
      movie={movie}
      detail={dotted(movie.year, by ? `from ${by}` : movie.director)}
      spoken={spokenList(
        spokenStars(theirs),
        was && `was ${was}`,
        mine && `you gave ${spokenStars(mine)}`,
      )}
    >
      <Inline wrap>
        <Stars stars={theirs} />
        {!!(was || mine) && (
          <AppText variant="small" tone="soft">
            {dotted(
              was && `was ${was.toFixed(1)}`,
              mine && `you gave ${mine.toFixed(1)}`,
            )}
          </AppText>
        )}
      </Inline>
    </MovieLink>
  );
});
