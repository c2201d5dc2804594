import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './src/features/startup';
import { LanguageProvider } from './src/shared/components/LanguageProvider';
import { AppNavigator } from './src/navigation/AppNavigator';
import { FeedbackHost } from './src/shared/components/FeedbackHost';
import { ThemeProvider } from './src/shared/components/ThemeProvider';
import { PALETTES } from './src/shared/constants/tokens';
import { useOnForeground } from './src/shared/hooks/useOnForeground';
import type { Services } from './src/services/services';
import { ServicesContext } from './src/services/ServicesContext';
import { createStores } from './src/store/createStores';
import { StoresContext } from './src/store/hooks';

export default function App({
  services,
}: {
  services: Services;
}): ReactElement {
  const [stores] = useState(() => createStores(services));
  const { listen, start, returnToForeground } = stores.actions;
  useEffect(() => {
    void start();
    return listen();
  }, [listen, start]);
  useOnForeground(returnToForeground);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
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
