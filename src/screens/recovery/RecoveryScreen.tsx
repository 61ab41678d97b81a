import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { counted, countedPeople } from '../../lib/text';
import { useFoyer } from '../../stores/hooks';
import type { Trouble } from '../../stores/core/storedData';
import { ExportProgressDialog } from '../common/ExportProgressDialog';

const WORDING: Record<Trouble | 'crashed', { title: string; text: string }> = {
  unreadable: {
    title: 'Your data could not be opened',
    text: 'Nothing has been changed. Free some space or restart your phone, then try again.',
  },
  damaged: {
    title: 'Some of your data is damaged',
    text: 'Nothing has been changed. If you carry on, the damaged part is set aside and the rest is kept.',
  },
  newerFormat: {
    title: 'Update Foyer',
    text: 'Your data was saved by a newer version, and has been left as it is.',
  },
  crashed: {
    title: 'Something went wrong',
    text: 'Foyer could not show that screen. Everything you saved is still here.',
  },
};

export function RecoveryScreen({
  cause,
  onRetry,
}: {
  cause: keyof typeof WORDING;
  onRetry: () => void;
}) {
  const { data, backup } = useFoyer();
  const readable = useStore(data.state, state => state.data);
  return (
    <SafeAreaView style={styles.screen}>
      <EmptyState icon={TriangleAlert} tone="danger" {...WORDING[cause]}>
        <Button label="Try again" onPress={onRetry} />
        {cause === 'damaged' && (
          <Button
            label="Carry on with the rest"
            variant="outlined"
            onPress={data.carryOn}
          />
        )}
        {readable && (
          <>
            <Button
              label="Export what can be read"
              variant="outlined"
              onPress={backup.exportJson}
            />
            <AppText variant="small" tone="quiet" centered>
              That is {counted(readable.ratings.size, 'rating')},{' '}
              {counted(readable.watchlist.size, 'saved movie')} and{' '}
              {countedPeople(readable.peers.size)} met.
            </AppText>
          </>
        )}
      </EmptyState>
      <ExportProgressDialog />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
