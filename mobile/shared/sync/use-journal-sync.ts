import { useValue } from '@legendapp/state/react';
import { useQuery } from '@tanstack/react-query';
import { syncRequests$ } from '@/database/journal/queue';
import { useAccount } from '../account/session';
import { syncJournal, type JournalApi } from './sync-journal';

const INTERVAL_MS = 60_000;
const LONGEST_WAIT_MS = 5 * 60_000;

function waitAfter(failures: number): number {
  return failures === 0 ? INTERVAL_MS : Math.min(1000 * 2 ** failures, LONGEST_WAIT_MS);
}

/**
 * Keeps the journal in step: at launch, on return, on reconnecting, when asked, and now and then.
 * The query's value is the number of failures in a row. Its own retries are not used, since a
 * return or a reconnection could not cut their wait short.
 */
export function useJournalSync(api: JournalApi): void {
  const userId = useAccount()?.user.id;
  const requests = useValue(syncRequests$);
  useQuery({
    queryKey: ['journal', userId, requests],
    queryFn: async ({ client, queryKey }): Promise<number> =>
      (await syncJournal(api)) ? 0 : (client.getQueryData<number>(queryKey) ?? 0) + 1,
    refetchInterval: ({ state }) => waitAfter(state.data ?? 0),
    enabled: userId !== undefined,
    gcTime: 0,
  });
}
