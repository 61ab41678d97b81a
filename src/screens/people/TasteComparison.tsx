import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Section } from '../../components/Card';
import { compareTastes, type Opinions } from '../../people/comparison';
import { ratingsOf } from '../../people/ratingsOf';
import { useData, useResolver } from '../../stores/hooks';
import { palette, space } from '../../theme';
import { TasteHeadline } from '../common/TasteHeadline';
import { OpinionRow } from './OpinionRow';
import { StarPlot } from './StarPlot';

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
      note="You hold none of their ratings. Swap with them to compare your tastes."
    />
  ) : (
    <>
      <TasteHeadline peerId={peerId}>
        {tallies.length > 0 && <StarPlot tallies={tallies} />}
      </TasteHeadline>
      <Shortlist title="Their best that you haven't seen" rows={unseen} />
      <Shortlist title="Shared favourites" rows={favourites} />
      <Shortlist title="Biggest disagreements" rows={disagreements} />
    </>
  );
}

function Shortlist({ title, rows }: { title: string; rows: Opinions[] }) {
  return (
    rows.length > 0 && (
      <Section title={title}>
        <View role="group" aria-label={title} style={styles.edgeToEdge}>
          {rows.map(row => (
            <OpinionRow key={row.movieId} {...row} />
          ))}
        </View>
      </Section>
    )
  );
}

const styles = StyleSheet.create({
  edgeToEdge: {
    marginHorizontal: -space.l,
    borderTopWidth: 1,
    borderColor: palette.line,
  },
});
