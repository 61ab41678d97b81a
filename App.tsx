import { useEffect } from 'react';
import { KeyboardAvoidingView, StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { DialogHost } from './src/components/DialogHost';
import { AppNavigator } from './src/navigation/AppNavigator';
import { loadLaterScreens } from './src/navigation/later';
import { ErrorNotice } from './src/screens/common/Notices';
import { WatchedDialog } from './src/screens/library/WatchedDialog';
import { CrashGuard } from './src/screens/recovery/CrashGuard';
import { RecoveryScreen } from './src/screens/recovery/RecoveryScreen';
import type { Foyer } from './src/stores/foyer';
import { FoyerContext, useCollectedReady, useFoyer } from './src/stores/hooks';
import { palette } from './src/theme';
import { themeForPaper } from './src/theme/libraryThemes';

export function App({ foyer }: { foyer: Foyer }) {
  function onCrash(error: Error) {
    // The recovery screen has no Stop button.
    foyer.exchange.stop();
    // Not the message, which could quote the owner's data.
    foyer.log.note(`Screen crashed: ${error.name}`);
  }
  return (
    <FoyerContext value={foyer}>
      <GestureHandlerRootView style={styles.page}>
        <SafeAreaProvider>
          <StatusBar barStyle="light-content" />
          <KeyboardAvoidingView behavior="padding" style={styles.page}>
            <PaperProvider theme={themeForPaper}>
              <DialogHost>
                <CrashGuard onCrash={onCrash}>
                  <Opened />
                </CrashGuard>
              </DialogHost>
            </PaperProvider>
            <ErrorNotice />
          </KeyboardAvoidingView>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </FoyerContext>
  );
}

function Opened() {
  const { data, recommendations } = useFoyer();
  const ready = useStore(data.state, state => state.data !== null);
  const trouble = useStore(data.state, state => state.trouble);
  const settled = useCollectedReady();

  // Last of all, so that the other screens and the catalogue never delay the first.
  useEffect(() => {
    const frame = requestAnimationFrame(
      () => settled && loadLaterScreens().then(recommendations.warmUp),
    );
    return () => cancelAnimationFrame(frame);
  }, [settled, recommendations]);

  if (trouble) {
    return <RecoveryScreen cause={trouble} onRetry={data.reopen} />;
  }
  return (
    ready && (
      <>
        <AppNavigator />
        <WatchedDialog />
      </>
    )
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
});
