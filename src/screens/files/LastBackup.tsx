import KeyRound from 'lucide-react-native/icons/key-round';
import { useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { FactRow } from '../../components/CardRows';
import { Dialog } from '../../components/Dialog';
import {
  isMuchToLose,
  isTooSoonToRemind,
  sinceBackup,
} from '../../files/backup/reminder';
import { formatDay } from '../../lib/dates';
import { useAppNavigation } from '../../navigation/routes';
import { useCollections, useData, useFoyer } from '../../stores/hooks';

export function LastBackupRow() {
  const { last } = useFoyer().backup;
  const backedUpAt = useData(data => data.profile.backedUpAt);
  const { unconfirmedAt } = useStore(last.state);
  return (
    <>
      <FactRow
        label="Last backup"
        value={backedUpAt === undefined ? 'Never' : formatDay(backedUpAt)}
      />
      {unconfirmedAt !== null && (
        <Dialog
          insistent
          icon={KeyRound}
          title="Did you save the backup?"
          text="This phone doesn't tell Foyer. A backup counts once it is somewhere other than here."
          confirm={{
            label: 'I saved it',
            onPress: () => last.record('shared', unconfirmedAt),
          }}
          dismissLabel="No"
          onDismiss={() => last.record('cancelled', unconfirmedAt)}
        />
      )}
    </>
  );
}

interface ReminderProps {
  /** Another banner, which waits its turn. */
  otherwise: ReactNode;
}

export function BackupReminder({ otherwise }: ReminderProps) {
  const { clock } = useFoyer().ports;
  const isTooSoon = useData(data =>
    isTooSoonToRemind(data.profile, clock.now()),
  );
  return isTooSoon ? otherwise : <UnsavedBanner otherwise={otherwise} />;
}

function UnsavedBanner({ otherwise }: ReminderProps) {
  const navigation = useAppNavigation();
  const { last } = useFoyer().backup;
  const data = useCollections('profile', 'ratings', 'sessions');
  const unsaved = useMemo(() => sinceBackup(data), [data]);
  const { backedUpAt } = data.profile;
  return isMuchToLose(unsaved) ? (
    <Banner
      icon={KeyRound}
      text={
        backedUpAt === undefined
          ? 'Your data is only on this phone.'
          : `Your last backup was on ${formatDay(backedUpAt)}.`
      }
      action={{
        label: 'Back up',
        onPress: () => navigation.navigate('Settings', { opensOn: 'backup' }),
      }}
      close={{ label: 'Remind me later', onPress: last.postponeReminder }}
    />
  ) : (
    otherwise
  );
}
