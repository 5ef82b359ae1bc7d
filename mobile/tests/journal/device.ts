// What holds no state of the app is loaded once, however often a device relaunches.
const SHARED = ['@legendapp/state', '@legendapp/state/react', 'uuid', '@/lib/ids'];
for (const name of SHARED) {
  const loaded = require(name);
  jest.doMock(name, () => loaded);
}

export const ANA = '0a0a0a0a-0000-4000-8000-000000000001';
export const BEN = '0b0b0b0b-0000-4000-8000-000000000002';

/** A phone with a disk of its own, which can fill up or die part-way through its writes. */
export function newDevice(userId = ANA) {
  const stores = new Map();
  const write = (action) => {
    if (device.writesLeft <= 0) throw new Error('The write did not happen');
    device.writesLeft -= 1;
    action();
  };
  const openStorage = (id) => {
    if (!stores.has(id)) stores.set(id, new Map());
    const values = stores.get(id);
    return {
      contains: (key) => values.has(key),
      getString: (key) => {
        device.reads.push(key);
        return values.get(key);
      },
      set: (key, value) => write(() => values.set(key, value)),
      remove: (key) => write(() => values.delete(key)),
      clearAll: () => write(() => values.clear()),
      trim: () => {},
    };
  };

  const device = {
    writesLeft: Infinity,
    reads: [],
    onDisk: () => JSON.stringify([...stores.values()].map((values) => [...values])),
    /** Starts the app's modules afresh on what the disk holds. */
    launch() {
      device.writesLeft = Infinity;
      jest.doMock('@/database/vault', () => ({ openStorage }));
      jest.resetModules();
      return Object.assign(
        device,
        require('@/database/account/state'),
        require('@/database/personal/state'),
        require('@/database/journal/state'),
        require('@/database/journal/edits'),
        require('@/database/journal/filing'),
        require('@/database/journal/listing'),
        require('@/database/journal/lookup'),
        require('@/database/journal/queue'),
        require('@/shared/sync/sync-journal'),
        require('@/shared/api/failure'),
      );
    },
    signIn: (id) => device.session$.account.set(id && { user: { id } }),
    entries: (terms) => device.newestWhile(() => true, terms),
    texts: () => device.entries().map(({ text }) => text),
    unsent: () => Object.values(device.queue$.peek()),
  };
  device.launch().signIn(userId);
  return device;
}
