import { useCallback } from 'react';
import { AppText } from '../../components/AppText';
import { RowCard, Section } from '../../components/Card';
import { PressRow } from '../../components/CardRows';
import { RowSection } from '../../components/RowSection';
import { dotted } from '../../lib/text';
import type { Club } from '../../model/people';
import { useAppNavigation } from '../../navigation/routes';
import { clubTaste, meanOf, type ClubOpinion } from '../../people/clubTaste';
import {
  useCollections,
  useData,
  useFoyer,
  useResolver,
  useTask,
} from '../../stores/hooks';
import { MovieLink } from '../common/MovieLink';
import { Page } from '../common/Screen';

const mean = (opinion: ClubOpinion) => `Average ${meanOf(opinion).toFixed(1)}`;
const range = ({ lowest, highest }: ClubOpinion) =>
  `${lowest.toFixed(1)} to ${highest.toFixed(1)}`;

const rowsOf = (opinions: ClubOpinion[], describe: typeof mean) =>
  opinions.map(opinion => (
    <ClubMovieRow
      key={opinion.movieId}
      {...opinion}
      stars={describe(opinion)}
    />
  ));

export function ClubMovies({ club: { memberIds } }: { club: Club }) {
  const navigation = useAppNavigation();
  const { together } = useFoyer();
  const data = useCollections('ratings', 'diary', 'peerRatings');
  const result = useTask(
    useCallback(() => clubTaste(data, memberIds), [data, memberIds]),
  );
  const { members, favourites = [], divisive = [], missed = [] } = result ?? {};

  return (
    <Page>
      <RowCard>
        <PressRow
          label="Watch together"
          detail="Find a movie for the whole club"
          onPress={() => {
            together.plan({ guests: memberIds });
            navigation.navigate('WatchTogether');
          }}
        />
      </RowCard>
      <RowSection title="Favourites" rows={rowsOf(favourites, mean)} />
      <RowSection title="Most divisive" rows={rowsOf(divisive, range)} />
      <RowSection
        title={
          missed[0]?.raters === members
            ? 'Everyone but you has seen'
            : 'Most have seen, but not you'
        }
        rows={rowsOf(missed, mean)}
      />
      {result && [favourites, divisive, missed].flat().length === 0 && (
        <Section
          title="Nothing in common yet"
          note="Once some of you have rated the same movies, the club's favourites and quarrels show here."
        />
      )}
    </Page>
  );
}

function ClubMovieRow({
  movieId,
  raters,
  stars,
}: ClubOpinion & { stars: string }) {
  const movie = useResolver().get(movieId);
  const mine = useData(data => data.ratings.get(movieId)?.stars);
  const verdict = dotted(stars, mine && `you ${mine.toFixed(1)}`);
  return (
    <MovieLink
      movie={movie}
      detail={dotted(movie.year, `rated by ${raters}`)}
      spoken={verdict}
    >
      <AppText variant="small" tone="gold">
        {verdict}
      </AppText>
    </MovieLink>
  );
}
