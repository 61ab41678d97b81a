import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { compareTastes, type Opinions } from '../../people/comparison';
import { ratingsOf } from '../../people/ratingsOf';
import { useData, useResolver } from '../../stores/hooks';
import { palette, space } from '../../theme';
import { TasteHeadline } from '../common/TasteHeadline';
import { OpinionRow } from './OpinionRow';
import { StarPlot } from './StarPlot';

const AT_FIRST = 5;
const AT_A_TIME = 20;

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
  const [shown, setShown] = useState(AT_FIRST);
  const more = `Show ${Math.min(rows.length - shown, AT_A_TIME)} more`;
  return (
    rows.length > 0 && (
      <Section title={title}>
        <View role="group" aria-label={title} style={styles.edgeToEdge}>
          {rows.slice(0, shown).map(row => (
            <OpinionRow key={row.movieId} {...row} />
          ))}
        </View>
        {rows.length > shown && (
          <Button
            label={more}
            spoken={`${more}: ${title}`}
            variant="plain"
            compact
            onPress={() => setShown(shown + AT_A_TIME)}
          />
        )}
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
