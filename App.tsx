import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import headingFont from './src/assets/fonts/Fredoka-SemiBold.ttf';
import mathFont from './src/assets/fonts/Numpaw-Bold.ttf';
import bodyFont from './src/assets/fonts/Numpaw-Regular.ttf';
import { ICON_FONT_SOURCE } from './src/components/Icon';
import { ToastHost } from './src/components/ToastHost';
import { RootNavigator } from './src/navigation/RootNavigator';
import { SyncTriggers } from './src/screens/account/SyncTriggers';
import { SaveFailureBanner } from './src/screens/storage/SaveFailureBanner';
import { StorageProblemScreen } from './src/screens/storage/StorageProblemScreen';
import { ServicesContext } from './src/services/ServicesContext';
import type { Services } from './src/services/types';
import { createAppStore } from './src/store/createStore';
import { restoreFamily } from './src/store/familyThunks';
import { useAppSelector } from './src/store/hooks';
import { selectStorageProblem } from './src/store/selectors';
import { fonts } from './src/styles/theme';

void preventAutoHideAsync();

const FONT_SOURCES = {
  [fonts.heading]: headingFont,
  [fonts.body]: bodyFont,
  [fonts.math]: mathFont,
  ...ICON_FONT_SOURCE,
};

function AppContent(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isFamilyLoading = useAppSelector(({ family }) => family.loadStatus === 'loading');
  const storageProblem = useAppSelector(selectStorageProblem);
  const isReady = !isFamilyLoading && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return storageProblem ? <StorageProblemScreen reason={storageProblem} /> : <RootNavigator />;
}

export function App({ services }: { services: Services }): ReactNode {
  const [store] = useState(() => createAppStore(services));
  useEffect(() => void store.dispatch(restoreFamily()), [store]);
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <SafeAreaProvider>
          <StatusBar style="auto" />
          <AppContent />
          <SyncTriggers />
          <SaveFailureBanner />
          <ToastHost />
        </SafeAreaProvider>
      </Provider>
    </ServicesContext>
  );
}
