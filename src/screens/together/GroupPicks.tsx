import { pick } from 'es-toolkit/object';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Loading } from '../../components/Loading';
import { Inline } from '../../components/Stack';
import { counted } from '../../lib/text';
import type { Sources } from '../../recommend/inputs';
import { LIST_LENGTH } from '../../recommend/ranking/shortlist';
import { watchTogether } from '../../recommend/together';
import { MIN_SHORTLIST } from '../../recommend/vote';
import { useFoyer } from '../../stores/hooks';
import { useRecommender } from '../../stores/recommendationHooks';
import { PushedScreen } from '../common/Screen';
import { GroupPickRow } from './GroupPickRow';
import { Wishes } from './Wishes';

export function GroupPicks({
  onChangeGuests,
  onVote,
}: {
  onChangeGuests: () => void;
  onVote: () => void;
}) {
  const { state, liftVetoes } = useFoyer().together;
  const vetoed = useStore(state, now => now.vetoed);
  const { picks, failed } = useGroupPicks();
  return (
    <PushedScreen
      title="Watch together"
      footer={<ShortlistBar onVote={onVote} />}
    >
      <List
        data={
          picks
            ?.filter(({ movie }) => !vetoed.includes(movie.id))
            .slice(0, LIST_LENGTH) ?? []
        }
        keyExtractor={({ movie }) => movie.id}
        renderItem={({ item }) => <GroupPickRow {...item} />}
        ListHeaderComponent={<Wishes onChangeGuests={onChangeGuests} />}
        ListEmptyComponent={
          picks || failed ? (
            <NoPicks failed={failed} />
          ) : (
            <Loading text="Weighing everyone's taste…">
              <Button
                label="Cancel"
                variant="neutral"
                onPress={onChangeGuests}
              />
            </Loading>
          )
        }
        ListFooterComponent={
          vetoed.length > 0 ? (
            <Button
              label={`Lift ${counted(vetoed.length, 'veto', 'vetoes')}`}
              variant="plain"
              onPress={liftVetoes}
            />
          ) : null
        }
      />
    </PushedScreen>
  );
}

/** New wishes clear the list. New ratings refresh it in place. */
function useGroupPicks() {
  const evening = useStore(
    useFoyer().together.state,
    useShallow(now => pick(now, ['guests', 'aim', 'maxSeen', 'filter'])),
  );
  const { result, failed, isCurrent } = useRecommender(
    useCallback(
      function* (sources: Sources) {
        return { evening, picks: yield* watchTogether(sources, evening) };
      },
      [evening],
    ),
  );
  return {
    picks: result?.evening === evening ? result.picks : undefined,
    failed: failed && isCurrent,
  };
}

function ShortlistBar({ onVote }: { onVote: () => void }) {
  const { state, clearShortlist } = useFoyer().together;
  const count = useStore(state, ({ shortlist }) => shortlist.length);
  return (
    <Inline wrap>
      <Button
        label="Clear"
        spoken="Clear the shortlist"
        variant="neutral"
        disabled={count === 0}
        onPress={clearShortlist}
      />
      {count < MIN_SHORTLIST ? (
        <AppText variant="small" tone="soft" fill>
          Shortlist two or more, then pass the phone to vote.
        </AppText>
      ) : (
        <Button label={`Vote on ${count} movies`} grow onPress={onVote} />
      )}
    </Inline>
  );
}

function NoPicks({ failed }: { failed: boolean }) {
  return failed ? (
    <EmptyState
      icon={TriangleAlert}
      tone="danger"
      title="The list could not be computed"
      text="Go back and try again."
    />
  ) : (
    <EmptyState
      icon={SearchX}
      title="Nothing fits"
      text="Loosen a filter, or let more of you have seen it."
    />
  );
}
