import type { PlatformServices } from '@/platform/services';

import { Settings } from 'luxon';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ErrorBoundary, FeedbackProvider, ThemeProvider } from '@/components/organisms';
import { useAppSelector } from '@/hooks/store';
import { AppNavigator } from '@/navigation/AppNavigator';
import { ServicesContext } from '@/platform/ServicesContext';
import { StartupGate } from '@/screens/Startup/StartupGate';
import { createAppStore, selectThemePreference } from '@/store';

function ThemedApp() {
  const themePreference = useAppSelector(selectThemePreference);
  return (
    <ThemeProvider preference={themePreference}>
      <FeedbackProvider>
        <StartupGate>
          <ErrorBoundary>
            <AppNavigator />
          </ErrorBoundary>
        </StartupGate>
      </FeedbackProvider>
    </ThemeProvider>
  );
}

export function App({ services }: { services: PlatformServices }) {
  const [store] = useState(() => {
    Settings.defaultLocale = services.localization.getLocale();
    return createAppStore(services);
  });

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <ThemedApp />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  );
}
