import FileJson from 'lucide-react-native/icons/file-braces';
import KeyRound from 'lucide-react-native/icons/key-round';
import Sheet from 'lucide-react-native/icons/sheet';
import { useState } from 'react';
import { RowCard, Section } from '../../components/Card';
import { PressRow } from '../../components/CardRows';
import { Dialog } from '../../components/Dialog';
import { useAppNavigation } from '../../navigation/routes';
import { useData, useFoyer } from '../../stores/hooks';
import { ExportProgressDialog } from '../common/ExportProgressDialog';
import { LastBackupRow } from './LastBackup';
import { NewPassphraseDialog } from './NewPassphraseDialog';

/** The part of Settings that moves data in and out as files. */
export function FileSections({ opensOn }: { opensOn?: 'backup' }) {
  const navigation = useAppNavigation();
  const { backup } = useFoyer();
  const isEmpty = useData(data => data.ratings.size + data.diary.size === 0);
  const [asking, setAsking] = useState<'backup' | 'json' | 'csv' | null>(
    opensOn ?? null,
  );
  const close = () => setAsking(null);
  const start = (makeFile: () => void) => {
    close();
    makeFile();
  };

  return (
    <>
      <Section
        title="Backup"
        note="Foyer has no cloud. If you lose this phone, a backup kept somewhere else is the only way back."
      >
        <RowCard>
          <LastBackupRow />
          <PressRow
            label="Encrypted backup"
            icon={KeyRound}
            onPress={() => setAsking('backup')}
          />
          <PressRow
            label="Import or restore"
            onPress={() => navigation.navigate('Import')}
          />
        </RowCard>
      </Section>
      <Section
        title="Export"
        note="Exports are not encrypted, and they include your private ratings and notes."
      >
        <RowCard>
          <PressRow
            label="Export local data as JSON"
            icon={FileJson}
            onPress={() => setAsking('json')}
          />
          <PressRow
            label="Export ratings for Letterboxd"
            detail={isEmpty ? 'Rate a movie first' : undefined}
            disabled={isEmpty}
            icon={Sheet}
            onPress={() => setAsking('csv')}
          />
        </RowCard>
      </Section>

      {asking === 'backup' && (
        <NewPassphraseDialog
          onChosen={passphrase =>
            start(() => backup.exportEncrypted(passphrase))
          }
          onDismiss={close}
        />
      )}
      {asking === 'json' && (
        <Dialog
          icon={FileJson}
          title="Export as JSON"
          text="Anyone with this file can read all your ratings, other people's ratings, and where you met. It leaves out your secret key, so it can't move your identity to a new phone."
          confirm={{ label: 'Export', onPress: () => start(backup.exportJson) }}
          onDismiss={close}
        />
      )}
      {asking === 'csv' && (
        <Dialog
          icon={Sheet}
          title="Export for Letterboxd"
          text="A CSV of all your ratings, shared or private, and your diary. Your notes go as reviews, which Letterboxd shows to others. It also opens in any spreadsheet."
          confirm={{
            label: 'Export',
            onPress: () => start(backup.exportForLetterboxd),
          }}
          onDismiss={close}
        />
      )}
      <ExportProgressDialog />
    </>
  );
}
