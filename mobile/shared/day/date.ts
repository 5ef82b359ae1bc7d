import { localDateKey } from '@daily-wisdom/core/daily-word';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const MINUTE_MS = 60_000;

export function todayKey(): string {
  return localDateKey(new Date());
}

/** Looks again on each whole minute, midnight among them, and whenever the app comes back. */
function subscribe(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const wait = (): void => {
    timer = setTimeout(
      () => {
        listener();
        wait();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  };
  wait();
  const returning = AppState.addEventListener('change', listener);
  return () => {
    clearTimeout(timer);
    returning.remove();
  };
}

/** The local date, which turns at midnight with no restart. */
export function useTodayKey(): string {
  return useSyncExternalStore(subscribe, todayKey);
}
