import type { Entry } from '@daily-wisdom/core/contracts/journal';
import { observable } from '@legendapp/state';
import { currentUserId, onOwnerChange } from '@/database/account/state';
import { fileEntries } from '@/database/journal/filing';
import { filedEntry, readCursor } from '@/database/journal/pages';
import { enqueue, justAfter, setChange, storedQueue } from '@/database/journal/queue';
import type { Api } from '../api/api';
import { Failure, failureOf, type FailureCode } from '../api/failure';

export type JournalApi = Pick<Api, 'journal' | 'putEntry' | 'deleteEntry'>;

/** The server read the entry and said no. */
const REFUSALS: FailureCode[] = [
  'invalid_request',
  'too_short',
  'too_long',
  'forbidden',
  'not_found',
];
/** Every other request would fail in the same way. */
const STOPS: FailureCode[] = ['offline', 'unauthorized', 'rate_limited'];

/** Why the latest sync did not finish. Whatever is not the server's failure is the device's. */
export const syncProblem$ = observable<FailureCode | 'storage' | null>(null);

/** One owner's time on the device. Their syncs take turns, so replies are filed in order. */
let stay = { lastSync: Promise.resolve(true) };
onOwnerChange(() => {
  stay = { lastSync: Promise.resolve(true) };
  syncProblem$.set(null);
});

function asFailure(error: unknown): never {
  throw failureOf(error);
}

function send(api: JournalApi, entry: Entry): Promise<Entry> {
  const { id, deleted, answer: _answer, ...input } = entry;
  if (!deleted) return api.putEntry(id, input);
  return api.deleteEntry(id, input.updatedAt, input.answerId ?? undefined);
}

function isStillQueued({ id, updatedAt }: Entry): boolean {
  return storedQueue()[id]?.entry.updatedAt === updatedAt;
}

/** Files the version that won, and only then lets go of the one that was sent. */
function settle(sent: Entry, winner: Entry): void {
  // The server's clock has not passed the version that was edited, so the edit could not count yet.
  if (winner.updatedAt < sent.updatedAt && winner.updatedAt === filedEntry(sent.id)?.updatedAt) {
    throw new Failure('unavailable');
  }
  fileEntries([winner]);
  if (!isStillQueued(sent)) return;
  const keptAgain = winner.deleted && !sent.deleted && winner.updatedAt < sent.createdAt;
  if (keptAgain) enqueue({ ...sent, updatedAt: justAfter(winner.updatedAt) });
  else setChange(sent.id, null);
}

/** Offers every queued change. One that fails stays, and the first such error is returned. */
async function push(api: JournalApi, checkOwner: () => void): Promise<unknown> {
  let firstError: unknown;
  for (const { entry, refused } of Object.values(storedQueue())) {
    if (!isStillQueued(entry)) continue;
    try {
      const winner = await send(api, entry).catch(asFailure);
      checkOwner();
      settle(entry, winner);
    } catch (error) {
      checkOwner();
      const { code } = failureOf(error);
      if (STOPS.includes(code)) throw error;
      if (!REFUSALS.includes(code)) firstError ??= error;
      else if (!refused && isStillQueued(entry)) setChange(entry.id, { entry, refused: true });
    }
  }
  return firstError;
}

async function pull(api: JournalApi, checkOwner: () => void): Promise<void> {
  for (let more = true; more;) {
    const page = await api.journal(readCursor()).catch(asFailure);
    checkOwner();
    fileEntries(page.entries, page.cursor);
    more = page.more;
  }
}

/** Sends what changed here and files what changed elsewhere. False if it needs another try. */
export function syncJournal(api: JournalApi): Promise<boolean> {
  const mine = stay;
  // Runs after every wait: the token and the store are always those of whoever is signed in now.
  const checkOwner = (): void => {
    if (stay !== mine || !currentUserId()) throw new Failure('unauthorized');
  };
  mine.lastSync = mine.lastSync.then(async () => {
    try {
      checkOwner();
      const unsent = await push(api, checkOwner);
      checkOwner();
      await pull(api, checkOwner);
      if (unsent) throw unsent;
      if (stay === mine) syncProblem$.set(null);
      return true;
    } catch (error) {
      if (stay === mine) syncProblem$.set(error instanceof Failure ? error.code : 'storage');
      return false;
    }
  });
  return mine.lastSync;
}
