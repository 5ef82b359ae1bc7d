import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { onOwnerChange } from '@/database/account/state';
import { failureOf, type FailureCode } from './failure';

const PASSING: readonly FailureCode[] = ['offline', 'timeout', 'unavailable'];

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: (count, error) => count < 2 && PASSING.includes(failureOf(error).code) },
    // Something a person asks for fails in front of them; it is never sent later, unasked.
    mutations: { networkMode: 'always' },
  },
});

// NetInfo's own reachability check would call a third party; the link's state is enough.
NetInfo.configure({ reachabilityShouldRun: () => false });
NetInfo.addEventListener((state) => onlineManager.setOnline(state.isConnected !== false));
AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
onOwnerChange(() =>
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'service' }),
);

const subscribe = (listener: () => void): (() => void) => onlineManager.subscribe(listener);

export function useOnline(): boolean {
  return useSyncExternalStore(subscribe, () => onlineManager.isOnline());
}
