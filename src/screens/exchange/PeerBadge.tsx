import { AppText } from '../../components/AppText';
import { PixelAvatar } from '../../components/PixelAvatar';
import { Inline, Stack } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { aliasCaution } from '../../exchange/encounters';
import type { Sender } from '../../exchange/payload';
import { formatDay } from '../../lib/dates';
import { useData } from '../../stores/hooks';

export function PeerBadge({ peer }: { peer: Sender }) {
  const known = useData(data => data.peers.get(peer.peerId));
  const caution = useData(data => aliasCaution(peer, data.peers));
  return (
    <Stack gap="m">
      <Inline gap="m">
        <PixelAvatar peerId={peer.peerId} size={56} />
        <Stack fill gap="xs">
          <AppText variant="heading" numberOfLines={3}>
            {peer.alias}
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
