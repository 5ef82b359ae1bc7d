import {
  CommonActions,
  createNavigationContainerRef,
  DefaultTheme,
  NavigationContainer,
  StackActions,
  type LinkingOptions,
} from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { usePalette } from '@/lib/palette';
import { attachNavigator, type Navigator } from '@/shared/navigation/navigator';
import type { Routes } from '@/shared/navigation/routes';
import { Stack } from './stack';

const container = createNavigationContainerRef<Routes>();

const navigator: Navigator = {
  open: (name, params) => container.dispatch(CommonActions.navigate(name, params)),
  openTab: (screen) => container.dispatch(StackActions.popTo('Tabs', { screen })),
  back: () => container.canGoBack() && container.goBack(),
  currentScreen: () => container.getCurrentRoute()?.name,
};

/** A browser's Back button works, but the address and its history say nothing of the person. */
const browserHistory: LinkingOptions<Routes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState: () => '/',
  getStateFromPath: () => undefined,
};

export function Navigation(): ReactElement {
  const background = usePalette()('background');
  useEffect(() => () => attachNavigator(null), []);
  return (
    <NavigationContainer
      ref={container}
      linking={browserHistory}
      documentTitle={{ enabled: false }}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
      onReady={() => attachNavigator(navigator)}
    >
      <Stack />
    </NavigationContainer>
  );
}
