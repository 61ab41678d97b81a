import { partition } from 'es-toolkit/array';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Announced } from '../../components/Announced';
import { Section } from '../../components/Card';
import { Loading } from '../../components/Loading';
import { Stack } from '../../components/Stack';
import { formatDayAndTime } from '../../lib/dates';
import type { RecommendationRun } from '../../model/runs';
import type { Movie } from '../../model/movie';
import { counted, dotted } from '../../lib/text';
import { ratesAllAlike } from '../../recommend/needs';
import { useData, useResolver } from '../../stores/hooks';
import {
  useCatalogueSettled,
  useOutOfDate,
} from '../../stores/recommendationHooks';
import { palette, space } from '../../theme';
import { NothingToSuggest } from './EmptyStates';
import { seenMovies } from '../../library/diary';
import { HideDialog, RateDialog } from './PickDialogs';
import { PickRow } from './PickRow';

/** A saved list, less the movies rated or hidden since. */
export function Picks({ run }: { run: RecommendationRun }) {
  const index = useResolver();
  const settled = useCatalogueSettled();
  const ratings = useData(data => data.ratings);
  const seen = useData(data => seenMovies(data.diary));
  const hidden = useData(data => data.hidden);
  const [rating, setRating] = useState<Movie | null>(null);
  const [hiding, setHiding] = useState<Movie | null>(null);

  if (!settled && run.items.some(({ movieId }) => !index.find(movieId))) {
    return <Loading text="Opening your last list…" />;
  }

  const picks = run.items.flatMap(item => {
    const movie = index.find(item.movieId);
    return movie &&
      !ratings.has(movie.id) &&
      !hidden.has(movie.id) &&
      !seen.has(movie.id)
      ? [{ item, movie }]
      : [];
  });
  const [scored, unscored] = partition(
    picks,
    ({ item }) => item.score !== null,
  );
  const rowsOf = (some: typeof picks) =>
    some.map((pick, at) => (
      <PickRow
        key={pick.movie.id}
        {...pick}
        algorithm={run.algorithm}
        place={at + 1}
        onRate={setRating}
        onHide={setHiding}
      />
    ));

  return (
    <Stack style={styles.picks}>
      <Status run={run} />
      {picks.length === 0 && <NothingToSuggest algorithm={run.algorithm} />}
      {rowsOf(scored)}
      {unscored.length > 0 && (
        <Stack style={styles.heading}>
          <Section
            title="Liked by people you met"
            note={
              ratesAllAlike(ratings)
                ? 'No predicted stars: all your ratings are the same, so nobody can be matched to you.'
                : 'No predicted stars: those who rated these have too few movies in common with you, or rate them differently.'
            }
          />
        </Stack>
      )}
      {rowsOf(unscored)}
      {rating && <RateDialog movie={rating} onClose={() => setRating(null)} />}
      {hiding && <HideDialog movie={hiding} onClose={() => setHiding(null)} />}
    </Stack>
  );
}

/** One line either way, so that the rows do not jump under a thumb. */
function Status({ run }: { run: RecommendationRun }) {
  const outOfDate = useOutOfDate(run);
  const peers = run.peerIds.length;
  return (
    <Announced
      variant="tiny"
      tone={outOfDate ? 'info' : 'quiet'}
      style={[styles.status, outOfDate && styles.outOfDate]}
    >
      {outOfDate
        ? 'Out of date. Tap Compute for a new list.'
        : dotted(
            `Computed ${formatDayAndTime(run.computedAt)}`,
            peers > 0 && counted(peers, 'peer'),
          )}
    </Announced>
  );
}

const styles = StyleSheet.create({
  // Lets the last row scroll clear of a notice.
  picks: { flexGrow: 1, paddingBottom: 88 },
  status: {
    paddingHorizontal: space.l,
    paddingVertical: 6,
    backgroundColor: palette.row,
  },
  outOfDate: { backgroundColor: palette.infoWash },
  heading: { padding: space.l, paddingBottom: space.xs },
});
