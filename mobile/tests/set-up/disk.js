/** The phone's storage. It hangs on `globalThis`, so that it outlives a relaunch of the modules. */
const disk = (globalThis.phoneDisk ??= { secrets: new Map(), stores: new Map() });

const secureStore = {
  getItem: (name) => disk.secrets.get(name) ?? null,
  setItem: (name, value) => void disk.secrets.set(name, value),
};

const mmkv = {
  createMMKV({ id, encryptionKey }) {
    if (!disk.stores.has(id)) disk.stores.set(id, { encryptionKey, values: new Map() });
    const { values, encryptionKey: key } = disk.stores.get(id);
    if (key !== undefined && key !== encryptionKey) throw new Error(`Wrong key for ${id}`);
    return {
      contains: (name) => values.has(name),
      getString: (name) => values.get(name),
      getNumber: (name) => values.get(name),
      getAllKeys: () => [...values.keys()],
      set: (name, value) => void values.set(name, value),
      remove: (name) => values.delete(name),
      clearAll: () => values.clear(),
      trim: () => {},
    };
  },
};

module.exports = { disk, secureStore, mmkv };
