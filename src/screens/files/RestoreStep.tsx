import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { holdsAnything } from '../../files/backup/restore';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RowCard, Section } from '../../components/Card';
import { FactRow } from '../../components/CardRows';
import { Dialog } from '../../components/Dialog';
import { PixelAvatar } from '../../components/PixelAvatar';
import { Inline, Stack } from '../../components/Stack';
import { formatDayAndTime } from '../../lib/dates';
import { cleanText, counted, countedPeople, formatCount } from '../../lib/text';
import { diaryEntries } from '../../library/diary';
import { meetingsOf } from '../../people/meetings';
import { useData, useFoyer } from '../../stores/hooks';
import type { StepNamed } from '../../stores/files/importFlow';
import { Page } from '../common/Screen';
import { StepScreen } from './StepScreen';

export function RestoreStep({ snapshot }: StepNamed<'restorable'>) {
  const { imports } = useFoyer();
  const mine = useData(data => data);
  const [asking, setAsking] = useState(false);
  const { profile, identity } = snapshot;
  const restore = () => {
    setAsking(false);
    imports.restore();
  };

  return (
    <StepScreen
      title="Restore"
      buttons={
        <Button
          label="Restore"
          onPress={holdsAnything(mine) ? () => setAsking(true) : restore}
        />
      }
    >
      <Page>
        <Inline gap="m">
          <PixelAvatar peerId={profile.peerId} size={46} />
          <Stack fill>
            <AppText variant="title" numberOfLines={2}>
              {cleanText(profile.alias) || 'No alias'}
            </AppText>
            <AppText variant="small" tone="soft">
              Saved {formatDayAndTime(snapshot.exportedAt)}
            </AppText>
          </Stack>
        </Inline>
        <Section
          title={identity ? 'In this backup' : 'In this export'}
          note={
            identity
              ? "This phone takes over the backup's peer ID, so people will know you. Stop using Foyer on the old phone."
              : 'An export holds no secret key, so this phone keeps its own peer ID. Only an encrypted backup can move that.'
          }
        >
          <RowCard>
            <FactRow
              label="Your ratings"
              value={formatCount(snapshot.ratings.size)}
            />
            <FactRow
              label="Diary entries"
              value={formatCount(diaryEntries(snapshot.diary).size)}
            />
            <FactRow
              label="Watchlist"
              value={formatCount(snapshot.watchlist.size)}
            />
            <FactRow label="People" value={formatCount(snapshot.peers.size)} />
            <FactRow
              label="Meetings"
              value={formatCount(meetingsOf(snapshot).length)}
            />
          </RowCard>
        </Section>
      </Page>
      {asking && (
        <Dialog
          danger
          icon={TriangleAlert}
          title="Replace everything?"
          text={`This phone has ${counted(mine.ratings.size, 'rating')}, ${counted(mine.watchlist.size, 'saved movie')} and ${countedPeople(mine.peers.size)} you met. Whatever is not in the file is lost for good. Private ratings stay private.`}
          confirm={{ label: 'Replace', onPress: restore }}
          onDismiss={() => setAsking(false)}
          insistent
        />
      )}
    </StepScreen>
  );
}
