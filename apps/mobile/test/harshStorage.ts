const MB = 1024 * 1024;
const bytes = (text) => Buffer.byteLength(text);
const never = new Promise(() => {});

/** AsyncStorage at its worst on either system. `disk` outlives the app, as a phone's does. */
export function harshStorage(disk = new Map()) {
  const storage = {
    disk,
    capacity: 6 * MB,
    /** The app dies instead of making any further write. */
    writesUntilKilled: Infinity,
    unreadableKeys: new Set(),
    writtenKeys: [],

    async getItem(key) {
      const value = disk.get(key) ?? null;
      if (storage.unreadableKeys.has(key)) throw new Error('disk I/O error');
      if (value && bytes(value) > 2 * MB) throw new Error('Row too big to fit into CursorWindow');
      return value;
    },

    getAllKeys: async () => [...disk.keys()],

    async setItem(key, value) {
      await surviveToWrite();
      const used = [...disk].reduce(
        (sum, [other, text]) => sum + (other === key ? 0 : bytes(text)),
        0,
      );
      if (used + bytes(value) > storage.capacity) throw new Error('database or disk is full');
      // Native storage holds UTF-8, in which half an emoji does not survive.
      disk.set(key, Buffer.from(value).toString());
      storage.writtenKeys.push(key);
    },

    async multiRemove(keys) {
      for (const key of keys) {
        await surviveToWrite();
        disk.delete(key);
      }
    },
  };

  let kill;
  storage.killed = new Promise((resolve) => (kill = resolve));
  function surviveToWrite() {
    if (storage.writesUntilKilled-- > 0) return;
    kill('killed');
    return never;
  }
  return storage;
}
