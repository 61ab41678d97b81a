import { useCallback } from 'react';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { Poster } from '../../components/poster/Poster';
import { FirstFewRows } from '../../components/FirstFewRows';
import { Inline } from '../../components/Stack';
import { Stars } from '../../components/Stars';
import { counted, countedPeople, spokenStars } from '../../lib/text';
import { differencesFrom } from '../../library/differences';
import type { Taste } from '../../library/taste';
import { useData, useTask } from '../../stores/hooks';
import { MovieLink } from '../common/MovieLink';
import { useGroupLink } from './useGroupLink';

export function FavouriteDirectors({ taste }: { taste: Taste }) {
  const linkTo = useGroupLink(taste);
  return (
    <FirstFewRows
      title="Favourite directors"
      items={taste.directors}
      whenEmpty="Rate two movies by one director above your average, and they show here."
      renderItem={director => (
        <ListRow
          key={director.name}
          picture={<Poster movie={director.movies[0]!.movie} width={44} />}
          title={director.name}
          detail={counted(director.movies.length, 'movie')}
          spoken={`${spokenStars(director.mean)} on average`}
          onPress={linkTo(director).onPress}
        >
          <Stars stars={director.mean} />
        </ListRow>
      )}
    />
  );
}

export function Differences({ taste }: { taste: Taste }) {
  const peerRatings = useData(data => data.peerRatings);
  const differences = useTask(
    useCallback(
      () => differencesFrom(peerRatings, taste.all.movies),
      [peerRatings, taste],
    ),
  );
  if (!differences) {
    return null;
  }
  return (
    <FirstFewRows
      title="Where you differ most"
      items={differences}
      whenEmpty={
        peerRatings.size > 0
          ? 'On none of these are you a star or more from the people you met.'
          : 'Exchange ratings with someone to see where you disagree.'
      }
      renderItem={({ movie, stars, theirMean, people }) => {
        const they = countedPeople(people);
        return (
          <MovieLink
            key={movie.id}
            movie={movie}
            spoken={`you gave ${spokenStars(stars)}, ${they} gave ${spokenStars(theirMean)}`}
          >
            <Verdict stars={stars} from="you" />
            <Verdict stars={theirMean} from={they} />
          </MovieLink>
        );
      }}
    />
  );
}

function Verdict({ stars, from }: { stars: number; from: string }) {
  return (
    <Inline wrap>
      <Stars stars={stars} />
      <AppText variant="small" tone="soft">
        from {from}
      </AppText>
    </Inline>
  );
}
