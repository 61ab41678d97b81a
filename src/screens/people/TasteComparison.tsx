import { useMemo } from 'react';
import { Section } from '../../components/Card';
import { FirstFewRows } from '../../components/FirstFewRows';
import { compareTastes, type Opinions } from '../../people/comparison';
import { ratingsOf } from '../../people/ratingsOf';
import { useCollections, useData, useResolver } from '../../stores/hooks';
import { TasteHeadline } from '../common/TasteHeadline';
import { OpinionRow } from './OpinionRow';
import { StarPlot } from './StarPlot';

const row = (opinions: Opinions) => (
  <OpinionRow key={opinions.movieId} {...opinions} />
);

export function TasteComparison({ peerId }: { peerId: string }) {
  const movies = useResolver();
  const mine = useCollections('ratings', 'diary', 'hidden');
  const theirs = useData(data => ratingsOf(data, peerId));
  const { tallies, favourites, disagreements, unseen } = useMemo(
    () => compareTastes(mine, theirs, id => movies.get(id).popularity ?? 0),
    [mine, theirs, movies],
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
      <FirstFewRows
        title="Their best that you haven't seen"
        items={unseen}
        renderItem={row}
      />
      <FirstFewRows
        title="Shared favourites"
        items={favourites}
        renderItem={row}
      />
      <FirstFewRows
        title="Biggest disagreements"
        items={disagreements}
        renderItem={row}
      />
    </>
  );
}
