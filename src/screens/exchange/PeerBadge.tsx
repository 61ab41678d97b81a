import { AppText } from '../../components/AppText';
import { Inline, Stack } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { aliasCaution } from '../../exchange/nearby';
import type { Person } from '../../exchange/hello';
import { formatDay } from '../../lib/dates';
import { useData } from '../../stores/hooks';
import { PeerFace } from './PeerFace';

export function PeerBadge({ peer }: { peer: Person }) {
  const known = useData(data => data.peers.get(peer.peerId ?? ''));
  const caution = useData(data => aliasCaution(peer, data.peers));
  return (
    <Stack gap="m">
      <Inline gap="m">
        <PeerFace peerId={peer.peerId} size={56} />
        <Stack fill gap="xs">
          <AppText variant="heading" numberOfLines={3}>
            {known?.nickname ?? peer.alias}
          </AppText>
          <Inline wrap>
            <Tag
              text={known ? 'Met before' : 'New'}
              tone={known ? 'good' : 'info'}
            />
            {known && (
              <AppText variant="small" tone="soft">
                {formatDay(known.lastSeen)}
              </AppText>
            )}
          </Inline>
        </Stack>
      </Inline>
      {!!caution && (
        <AppText variant="small" tone="info">
          {caution}
        </AppText>
      )}
    </Stack>
  );
}
