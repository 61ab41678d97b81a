import { useMemo } from 'react';
import { Section } from '../../components/Card';
import { Shortlist } from '../../components/Shortlist';
import { compareTastes, type Opinions } from '../../people/comparison';
import { ratingsOf } from '../../people/ratingsOf';
import { useData, useResolver } from '../../stores/hooks';
import { TasteHeadline } from '../common/TasteHeadline';
import { OpinionRow } from './OpinionRow';
import { StarPlot } from './StarPlot';

const row = (opinions: Opinions) => (
  <OpinionRow key={opinions.movieId} {...opinions} />
);

export function TasteComparison({ peerId }: { peerId: string }) {
  const index = useResolver();
  const ratings = useData(data => data.ratings);
  const diary = useData(data => data.diary);
  const hidden = useData(data => data.hidden);
  const theirs = useData(data => ratingsOf(data, peerId));
  const { tallies, favourites, disagreements, unseen } = useMemo(
    () =>
      compareTastes(
        { ratings, hidden, diary },
        theirs,
        id => index.get(id).popularity ?? 0,
      ),
    [ratings, hidden, diary, theirs, index],
  );

  return theirs.size === 0 ? (
    <Section
      title="Taste match"
      note="You hold none of their ratings. Exchange with them to compare your tastes."
    />
  ) : (
    <>
      <TasteHeadline peerId={peerId}>
        {tallies.length > 0 && <StarPlot tallies={tallies} />}
      </TasteHeadline>
      <Shortlist
        title="Their best that you haven't seen"
        items={unseen}
        renderItem={row}
      />
      <Shortlist
        title="Shared favourites"
        items={favourites}
        renderItem={row}
      />
      <Shortlist
        title="Biggest disagreements"
        items={disagreements}
        renderItem={row}
      />
    </>
  );
}
