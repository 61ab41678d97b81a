import ScrollText from 'lucide-react-native/icons/scroll-text';
import Share from 'lucide-react-native/icons/share';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { List } from '../../components/List';
import { Stack } from '../../components/Stack';
import { newestFirst } from '../../model/diagnosticsLog';
import { formatDayAndTime } from '../../lib/dates';
import { useData, useFoyer } from '../../stores/hooks';
import { space } from '../../theme';
import { PushedScreen } from '../common/Screen';

export function DiagnosticsScreen() {
  const { share } = useFoyer().log;
  const log = useData(data => data.log);
  const entries = useMemo(() => newestFirst(log), [log]);
  return (
    <PushedScreen
      title="Diagnostics log"
      action={
        <IconButton
          icon={Share}
          label="Share the log"
          disabled={log.size === 0}
          onPress={share}
        />
      }
    >
      {log.size === 0 ? (
        <EmptyState
          icon={ScrollText}
          title="Nothing logged yet"
          text="Exchanges, imports and recommendations note how they went here."
        />
      ) : (
        <List
          tabIndex={0}
          data={entries}
          keyExtractor={entry => String(entry.serial)}
          renderItem={({ item }) => (
            <Stack style={styles.entry}>
              <AppText variant="tiny" tone="quiet">
                {formatDayAndTime(item.at)}
              </AppText>
              <AppText variant="small">{item.text}</AppText>
            </Stack>
          )}
        />
      )}
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  entry: { paddingHorizontal: space.l, paddingTop: space.m },
});
