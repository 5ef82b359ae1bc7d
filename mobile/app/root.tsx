import { useValue } from '@legendapp/state/react';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { TabBar } from '@/components/molecules/tab-bar';
import { device$ } from '@/database/device/state';
import { TodayScreen } from '@/features/today/view/today-screen';
import { WelcomeScreen } from '@/features/welcome/view/welcome-screen';
import { goToTab } from '@/shared/navigation/navigator';
import { CrashBoundary } from './crash-boundary';
import { loadFirstSight } from './first-sight';

void SplashScreen.preventAutoHideAsync();

const NO_INSETS = {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

/**
 * Launch has two steps. Today needs only one language and one guide, so it is drawn first, by
 * itself. Navigation, animation and the network load behind it, and then take its place unseen.
 */
function Launch(): ReactElement {
  const welcomed = useValue(device$.welcomed);
  const [Shell, setShell] = useState<ComponentType>();

  useEffect(() => {
    SplashScreen.hide();
    const afterPaint = requestAnimationFrame(() =>
      setTimeout(() => void import('./shell').then((loaded) => setShell(() => loaded.Shell))),
    );
    return () => cancelAnimationFrame(afterPaint);
  }, []);

  if (!welcomed) return <WelcomeScreen />;
  if (Shell) return <Shell />;
  return (
    <>
      <TodayScreen focused />
      <TabBar current="Today" onSelect={goToTab} />
    </>
  );
}

export function Root(): ReactElement {
  const [ready, setReady] = useState(false);
  useEffect(() => void loadFirstSight().then(() => setReady(true)), []);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics ?? NO_INSETS}>
      <StatusBar style="auto" />
      <View className="flex-1 bg-background">
        <CrashBoundary>{ready && <Launch />}</CrashBoundary>
      </View>
    </SafeAreaProvider>
  );
}
