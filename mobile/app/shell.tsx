import { PortalHost } from '@rn-primitives/portal';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ServicesContext } from '@/context/services';
import { queryClient } from '@/shared/api/query-client';
import { Chores } from './chores';
import { Navigation } from './navigation';
import { fetchOfflineCopies } from './offline-copies';
import { services } from './services';
import { Toasts } from './toasts';

fetchOfflineCopies();

/** Everything but the first sight of Today. */
export function Shell(): ReactElement {
  return (
    <GestureHandlerRootView testID="shell" style={{ flex: 1 }}>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ServicesContext value={services}>
            <Chores />
            <Navigation />
            <PortalHost />
            <Toasts />
          </ServicesContext>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
