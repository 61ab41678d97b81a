import Film from 'lucide-react-native/icons/film';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Segments } from '../../components/Segments';
import { useAppNavigation } from '../../navigation/routes';
import { useData } from '../../stores/hooks';
import { TabScreen } from '../common/Screen';
import { Diary } from '../diary/Diary';
import { SeenMovies } from '../diary/SeenMovies';
import { BackupReminder } from '../files/LastBackup';
import { UnansweredBanner } from '../files/UnansweredBanner';
import { FindMovieButton } from './FindMovieButton';
import { Ratings } from './Ratings';

const VIEWS = { rated: 'Rated', diary: 'Diary', seen: 'Seen' };

export function LibraryScreen() {
  const hasRatings = useData(data => data.ratings.size > 0);
  const isEmpty = useData(data => data.ratings.size + data.diary.size === 0);
  const [chosen, choose] = useState<keyof typeof VIEWS>('rated');
  const Body = {
    rated: hasRatings ? Ratings : NoRatings,
    diary: Diary,
    seen: SeenMovies,
  }[isEmpty ? 'rated' : chosen];
  return (
    <TabScreen
      title="Library"
      action={Body !== NoRatings && <FindMovieButton />}
    >
      {!isEmpty && (
        <Segments
          label="View"
          underHeader
          options={VIEWS}
          chosen={chosen}
          onChoose={choose}
        />
      )}
      <BackupReminder otherwise={<UnansweredBanner />} />
      <Body />
    </TabScreen>
  );
}

function NoRatings() {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon={Film}
      title="Rate your first movie"
      text="Five ratings are enough for your first recommendations."
    >
      <Button
        label="Search"
        icon={Search}
        onPress={() => navigation.navigate('MovieSearch')}
      />
      <Button
        label="Import or restore"
        variant="plain"
        onPress={() => navigation.navigate('Import')}
      />
    </EmptyState>
  );
}
