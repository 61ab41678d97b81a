import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import FileUp from 'lucide-react-native/icons/file-up';
import FileX from 'lucide-react-native/icons/file-x';
import Film from 'lucide-react-native/icons/film';
import Sheet from 'lucide-react-native/icons/sheet';
import Star from 'lucide-react-native/icons/star';
import { useStore } from 'zustand';
import { useAnnouncement } from '../../components/Announced';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, Section } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Point } from '../../components/Point';
import { Stack } from '../../components/Stack';
import { IMPORT_LIMITS, MB } from '../../files/import/limits';
import { formatCount } from '../../lib/text';
import { useFoyer } from '../../stores/hooks';
import type { StepNamed } from '../../stores/importFlow';
import { Page } from '../common/Screen';
import { StepScreen } from './StepScreen';

export function StartStep({ problem }: StepNamed<'start'>) {
  const { imports } = useFoyer();
  const undoable = useStore(imports.state, state => state.receipt !== null);
  useAnnouncement(problem);
  return (
    <StepScreen
      buttons={
        <Button label="Choose a file" icon={FileUp} onPress={imports.pick} />
      }
    >
      {undoable && !problem && (
        <Banner
          text="You can still undo your last import."
          action={{ label: 'Undo', onPress: imports.undo }}
        />
      )}
      {problem ? (
        <Stack fill role="alert">
          <EmptyState
            icon={FileX}
            tone="danger"
            title="Nothing was changed"
            text={problem}
          />
        </Stack>
      ) : (
        <Sources />
      )}
    </StepScreen>
  );
}

function Sources() {
  return (
    <Page>
      <AppText tone="soft">
        The file is read on this phone, and you see what is in it before
        anything is saved.
      </AppText>
      <Section title="From Foyer">
        <Card>
          <Point
            icon={ArchiveRestore}
            title="A backup or a JSON export"
            text="Brings back your ratings, watchlist and peers."
          />
        </Card>
      </Section>
      <Section
        title="From somewhere else"
        note={`Up to ${IMPORT_LIMITS.fileBytes / MB} MB and ${formatCount(IMPORT_LIMITS.rows)} rows.`}
      >
        <Card>
          <Point
            icon={Clapperboard}
            title="Letterboxd"
            text="The zip of your exported data, or one CSV from it."
          />
          <Point
            icon={Star}
            title="IMDb"
            text="The CSV of your ratings or watchlist."
          />
          <Point
            icon={Film}
            title="MovieLens or Trakt"
            text="The CSV or JSON that they export."
          />
          <Point
            icon={Sheet}
            title="Your own spreadsheet"
            text="A CSV with Title, Year and Rating columns."
          />
        </Card>
      </Section>
    </Page>
  );
}
