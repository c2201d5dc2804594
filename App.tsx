import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { CrashBoundary } from './src/features/startup';
import { AppNavigator } from './src/navigation/AppNavigator';
import type { Services } from './src/services/services';
import { ServicesContext } from './src/services/ServicesContext';
import { FeedbackHost } from './src/shared/components/FeedbackHost';
import { LanguageProvider } from './src/shared/components/LanguageProvider';
import { ThemeProvider } from './src/shared/components/ThemeProvider';
import { PALETTES } from './src/shared/constants/tokens';
import { useOnForeground } from './src/shared/hooks/useOnForeground';
import type { AppStores } from './src/store/background/startApp';
import { StoresContext } from './src/store/hooks';

export default function App({
  services,
  stores,
}: {
  services: Services;
  /** From `startApp`, which an entry point calls before there is a window. */
  stores: AppStores;
}): ReactElement {
  useOnForeground(() => {
    stores.actions.returnToForeground();
    stores.voice.drain();
  });

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoresContext value={stores}>
            <LanguageProvider>
              <ThemeProvider>
                <CrashBoundary>
                  <FeedbackHost>
                    <AppNavigator />
                  </FeedbackHost>
                </CrashBoundary>
              </ThemeProvider>
            </LanguageProvider>
          </StoresContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  // The launch screen's colour, until storage has said which theme to use.
  root: { flex: 1, backgroundColor: PALETTES.dark.page },
});
