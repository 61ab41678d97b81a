import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Inline, Stack } from '../../components/Stack';
import { counted } from '../../lib/text';
import { ratingsOf } from '../../people/ratingsOf';
import {
  FEWEST_IN_COMMON,
  tasteMatch,
  verdictOn,
  type TasteMatch,
} from '../../people/tasteMatch';
import { useData } from '../../stores/hooks';
import { MatchRing } from './MatchRing';

/** How well a peer's taste matches the owner's. Children go under it, in the same card. */
export function TasteHeadline({
  peerId,
  children,
}: {
  peerId: string;
  children?: ReactNode;
}) {
  const match = useData(data =>
    tasteMatch(data.ratings, ratingsOf(data, peerId)),
  );
  return (
    <Card>
      <Inline gap="l">
        <MatchRing match={match} large />
        <Stack fill>
          <AppText variant="small" tone="gold">
            Taste match
          </AppText>
          <AppText variant="title">{verdictOn(match)}</AppText>
          <AppText variant="small" tone="soft">
            {grounds(match)}
          </AppText>
        </Stack>
      </Inline>
      {children}
    </Card>
  );
}

function grounds({ kind, inCommon }: TasteMatch) {
  const movies = counted(inCommon, 'movie');
  return {
    scored: `${movies} in common`,
    tooFew: `A match needs ${FEWEST_IN_COMMON} movies that you both rated. You have ${inCommon || 'none'}.`,
    flat: `One of you gave all ${movies} in common the same stars.`,
  }[kind];
}
