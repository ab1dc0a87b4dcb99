import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

// Nothing here is encrypted: the browser has neither SQLCipher nor a keychain.

const DATABASE_NAME = "pultino.db";
const DATABASE_KEY_ITEM = "databaseKey";
const PHOTO_CACHE_NAME = "photos";

export const secureStore = {
  getItem: async (key) => localStorage.getItem(`secureStore.${key}`),
  setItem: async (key, text) => localStorage.setItem(`secureStore.${key}`, text),
  deleteItem: async (key) => localStorage.removeItem(`secureStore.${key}`),
};

export const database = {
  checkExists: async () => localStorage.getItem(DATABASE_KEY_ITEM) !== null,

  async open(keyHex) {
    const storedKeyHex = localStorage.getItem(DATABASE_KEY_ITEM);
    if (storedKeyHex === null) {
      // Clearing localStorage is a fresh install, but leaves the file behind.
      await deleteDatabaseAsync(DATABASE_NAME);
    } else if (storedKeyHex !== keyHex) {
      throw new Error("file is not a database");
    }
    localStorage.setItem(DATABASE_KEY_ITEM, keyHex);
    return openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
  },

  async remove() {
    await deleteDatabaseAsync(DATABASE_NAME);
    localStorage.removeItem(DATABASE_KEY_ITEM);
  },
};

export const photoFiles = {
  async writePhoto(name, bytes) {
    const base64 = btoa(Array.from(new Uint8Array(bytes), (byte) => String.fromCharCode(byte)).join(""));
    const cache = await caches.open(PHOTO_CACHE_NAME);
    await cache.put(`/${name}`, new Response(base64));
  },

  async readPhoto(name) {
    const response = await caches.match(`/${name}`, { cacheName: PHOTO_CACHE_NAME });
    if (!response) {
      throw new Error(`Photo ${name} does not exist`);
    }
    return response.text();
  },

  async deletePhoto(name) {
    const cache = await caches.open(PHOTO_CACHE_NAME);
    await cache.delete(`/${name}`);
  },

  async deleteAllPhotos() {
    await caches.delete(PHOTO_CACHE_NAME);
  },
};
