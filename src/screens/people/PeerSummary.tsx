import { AppText } from '../../components/AppText';
import { PixelAvatar } from '../../components/PixelAvatar';
import { Inline, Stack } from '../../components/Stack';
import { formatDay } from '../../lib/dates';
import type { ExchangeSession, Peer } from '../../model/people';
import { counted, dotted } from '../../lib/text';
import { ratingsOf } from '../../people/ratingsOf';
import { useData } from '../../stores/hooks';

export function PeerSummary({
  peer,
  sessions,
}: {
  peer: Peer;
  sessions: readonly ExchangeSession[];
}) {
  const ratings = useData(data => ratingsOf(data, peer.peerId).size);
  const meetings = sessions.filter(({ state }) => state === 'done').length;
  const [first, last] = [formatDay(peer.firstSeen), formatDay(peer.lastSeen)];
  return (
    <Inline gap="l">
      <PixelAvatar peerId={peer.peerId} size={56} />
      <Stack fill>
        <AppText variant="strong">
          {dotted(counted(ratings, 'rating'), counted(meetings, 'meeting'))}
        </AppText>
        <AppText variant="small" tone="soft">
          {!!peer.nickname && `Goes by ${peer.alias}\n`}
          {first === last
            ? `Met ${last}`
            : `First met ${first}\nLast met ${last}`}
        </AppText>
      </Stack>
    </Inline>
  );
}
