import { useEffect } from 'react';
import { KeyboardAvoidingView, StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { AppNavigator } from './src/navigation/AppNavigator';
import { Notices } from './src/screens/common/Notices';
import { WatchedDialog } from './src/screens/library/WatchedDialog';
import type { Foyer } from './src/stores/foyer';
import { FoyerContext, useCollectedReady, useFoyer } from './src/stores/hooks';
import { palette } from './src/theme';
import { themeForPaper } from './src/theme/libraryThemes';

export function App({ foyer }: { foyer: Foyer }) {
  return (
    <FoyerContext value={foyer}>
      <GestureHandlerRootView style={styles.page}>
        <SafeAreaProvider>
          <StatusBar barStyle="light-content" />
          <KeyboardAvoidingView behavior="padding" style={styles.page}>
            <PaperProvider theme={themeForPaper}>
              <Opened />
              <Notices />
            </PaperProvider>
          </KeyboardAvoidingView>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </FoyerContext>
  );
}

function Opened() {
  const { data, movies } = useFoyer();
  const ready = useStore(data.state, state => state.data !== null);
  const settled = useCollectedReady();

  // Last of all, so that the catalogue never delays the first screen.
  useEffect(() => {
    const frame = requestAnimationFrame(
      () => settled && movies.loadCatalogue(),
    );
    return () => cancelAnimationFrame(frame);
  }, [settled, movies]);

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
