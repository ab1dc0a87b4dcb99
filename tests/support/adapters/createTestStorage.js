function createEntryStore() {
  const entries = new Map();
  let isStorageFull = false;
  return {
    entries,
    setEntry(key, value) {
      if (isStorageFull) {
        throw new Error(`No space left on device for key ${key}`);
      }
      entries.set(key, value);
    },
    async deleteEntry(key) {
      entries.delete(key);
    },
    setStorageFull(isFull) {
      isStorageFull = isFull;
    },
  };
}

export function createTestSecureStore() {
  const { entries, setEntry, deleteEntry, setStorageFull } = createEntryStore();
  return {
    getItem: async (key) => entries.get(key) ?? null,
    async setItem(key, text) {
      if (!/^[\w.-]+$/.test(key) || typeof text !== "string") {
        throw new Error(`expo-secure-store refuses key ${key} with a value of type ${typeof text}`);
      }
      setEntry(key, text);
    },
    deleteItem: deleteEntry,
    entries,
    setStorageFull,
  };
}

export function createTestPhotoFiles() {
  const { entries, setEntry, deleteEntry, setStorageFull } = createEntryStore();
  return {
    writePhoto: async (name, bytes, keyHex) =>
      setEntry(name, { base64: Buffer.from(bytes).toString("base64"), keyHex }),
    async readPhoto(name, keyHex) {
      if (entries.get(name)?.keyHex !== keyHex) {
        throw new Error(`Photo ${name} does not exist or was written with another keyHex`);
      }
      return entries.get(name).base64;
    },
    deletePhoto: deleteEntry,
    deleteAllPhotos: async () => entries.clear(),
    entries,
    setStorageFull,
  };
}
