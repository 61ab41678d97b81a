import { compact } from 'es-toolkit/array';
import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { List } from '../../components/List';
import { Stack } from '../../components/Stack';
import { formatDayAndTime } from '../../lib/dates';
import { countedPeople, dotted } from '../../lib/text';
import type { Movie } from '../../model/movie';
import type { RecommendationRun } from '../../model/runs';
import { ALGORITHMS } from '../../recommend/algorithms';
import { LIST_LENGTH } from '../../recommend/ranking/shortlist';
import { useData, useResolver } from '../../stores/hooks';
import { useHasSeen } from '../common/useHasSeen';
import { NothingToSuggest, UnscoredHeading } from './EmptyStates';
import { LovedByPeers } from './LovedByPeers';
import { HideDialog, RateDialog } from './PickDialogs';
import { PickRow } from './PickRow';

const PICKS_ABOVE_STRIP = 3;

/** A computed list, less the movies rated, seen or hidden since. */
export function Picks({
  run,
  header,
}: {
  run: RecommendationRun;
  header: ReactElement;
}) {
  const findOpen = useOpenMovies();
  const [length, setLength] = useState(LIST_LENGTH);
  const [rating, setRating] = useState<Movie | null>(null);
  const [hiding, setHiding] = useState<Movie | null>(null);

  const picks = run.items.flatMap(item => {
    const movie = findOpen(item.movieId);
    return movie ? { item, movie } : [];
  });
  const loved = compact((run.lovedIds ?? []).map(findOpen));
  const firstUnscored = picks.findIndex(({ item }) => item.score === null);
  const more = Math.min(LIST_LENGTH, picks.length - length);
  const peers = run.peerIds.length;

  return (
    <>
      <List
        data={picks.slice(0, length)}
        keyExtractor={({ movie }) => movie.id}
        ListHeaderComponent={header}
        ListEmptyComponent={<NothingToSuggest run={run} />}
        renderItem={({ item: pick, index }) => (
          <>
            {index === firstUnscored && <UnscoredHeading run={run} />}
            <PickRow
              {...pick}
              unit={ALGORITHMS[run.algorithm].unit}
              place={index + 1}
              onRate={setRating}
              onHide={setHiding}
            />
            {loved.length > 0 &&
              index + 1 === Math.min(PICKS_ABOVE_STRIP, picks.length) && (
                <LovedByPeers movies={loved} />
              )}
          </>
        )}
        ListFooterComponent={
          <Stack gap="m" padded>
            {more > 0 && (
              <Button
                label={`Show ${more} more`}
                variant="outlined"
                onPress={() => setLength(length + more)}
              />
            )}
            <AppText variant="tiny" tone="quiet" centered>
              {dotted(
                `Computed ${formatDayAndTime(run.computedAt)}`,
                peers > 0 && countedPeople(peers),
              )}
            </AppText>
          </Stack>
        }
      />
      {rating && <RateDialog movie={rating} onClose={() => setRating(null)} />}
      {hiding && <HideDialog movie={hiding} onClose={() => setHiding(null)} />}
    </>
  );
}

function useOpenMovies() {
  const resolver = useResolver();
  const hidden = useData(data => data.hidden);
  const hasSeen = useHasSeen();
  return (movieId: string) => {
    const movie = resolver.find(movieId);
    return movie && !hidden.has(movie.id) && !hasSeen(movie)
      ? movie
      : undefined;
  };
}
