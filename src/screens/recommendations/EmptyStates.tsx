import SearchX from 'lucide-react-native/icons/search-x';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Stack } from '../../components/Stack';
import { counted, sentences } from '../../lib/text';
import type { Algorithm, RecommendationRun } from '../../model/runs';
import { isFiltering, NO_FILTER } from '../../movies/filter';
import { useAppNavigation } from '../../navigation/routes';
import { ALGORITHMS } from '../../recommend/algorithms';
import {
  MIN_RATINGS,
  ratesAllAlike,
  type Shortfall,
} from '../../recommend/needs';
import { useData, useFoyer } from '../../stores/hooks';
import { useRecommendations } from '../../stores/recommendationHooks';
import { GoToExchange } from '../common/GoToExchange';

export function NotEnough({
  algorithm,
  shortfall: { ratings, peer },
}: {
  algorithm: Algorithm;
  shortfall: Shortfall;
}) {
  const navigation = useAppNavigation();
  const steps = [
    ratings > 0 &&
      `Rate ${counted(ratings, ratings < MIN_RATINGS ? 'more movie' : 'movie')}.`,
    peer && 'Exchange ratings with someone nearby.',
    peer && 'For you works without anyone else.',
  ];
  return (
    <EmptyState
      icon={Sparkles}
      title={`Need at least ${MIN_RATINGS} of your ratings${ALGORITHMS[algorithm].needsPeer ? ' and 1 peer' : ''}`}
      text={sentences(...steps)}
    >
      {ratings > 0 ? (
        <Button
          label="Find a movie to rate"
          onPress={() => navigation.navigate('MovieSearch')}
        />
      ) : (
        <>
          <GoToExchange />
          <ForYouButton />
        </>
      )}
    </EmptyState>
  );
}

export function NotComputed({ algorithm }: { algorithm: Algorithm }) {
  return (
    <EmptyState
      icon={Sparkles}
      title="Tap Compute for your top 20"
      text={ALGORITHMS[algorithm].summary}
    />
  );
}

export function NothingToSuggest({ run }: { run: RecommendationRun }) {
  const { setFilter } = useFoyer().recommendations;
  const { filter } = useRecommendations();
  if (run.items.length > 0) {
    return (
      <EmptyState
        icon={Sparkles}
        title="You have been through this list"
        text="Tap Compute for more."
      />
    );
  }
  if (isFiltering(filter)) {
    return (
      <EmptyState icon={SearchX} title="Nothing fits those filters">
        <Button
          label="Show every pick"
          variant="outlined"
          onPress={() => setFilter(NO_FILTER)}
        />
      </EmptyState>
    );
  }
  const { needsPeer } = ALGORITHMS[run.algorithm];
  return (
    <EmptyState
      icon={SearchX}
      title="Nothing to suggest"
      text={
        needsPeer
          ? 'These picks come from movies that people you met liked and you have not rated. Meet more people, then compute again.'
          : 'Foyer knows of no movie that you have not seen or hidden.'
      }
    >
      {needsPeer && <ForYouButton />}
    </EmptyState>
  );
}

/** Stands above the picks that the algorithm could not score, and says why. */
export function UnscoredHeading({ run }: { run: RecommendationRun }) {
  const allAlike = useData(data => ratesAllAlike(data.ratings));
  const cause = (otherwise: string) =>
    allAlike ? 'all your ratings are the same' : otherwise;
  return (
    <Stack padded>
      {ALGORITHMS[run.algorithm].fallback === 'likedByPeers' ? (
        <Section
          title="Liked by people you met"
          note={`No predicted stars: ${cause('those who rated these have too few movies in common with you, or rate them differently')}.`}
        />
      ) : (
        <Section
          title={ALGORITHMS.forYou.name}
          note={`No match percentage: ${cause('nothing known of these can be matched to your likes and dislikes')}.`}
        />
      )}
    </Stack>
  );
}

function ForYouButton() {
  const { choose } = useFoyer().recommendations;
  return (
    <Button
      label="Use For you"
      variant="plain"
      onPress={() => choose({ algorithm: 'forYou' })}
    />
  );
}
