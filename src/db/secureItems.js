import { runStorageOperation } from "../domain/errors";

/** The JSON items of the secure store. A missing item reads as null. */
export function createSecureItems(secureStore) {
  const createItem = (key) => ({
    readValue: () => runStorageOperation(async () => JSON.parse((await secureStore.getItem(key)) ?? "null")),
    writeValue: (value) => runStorageOperation(() => secureStore.setItem(key, JSON.stringify(value))),
    deleteValue: () => runStorageOperation(() => secureStore.deleteItem(key)),
  });

  return {
    /** { databaseKey, photoKey } */
    encryptionKeys: createItem("encryptionKeys"),
    /** { pinHash, salt, failedAttempts, lockedUntil } */
    appLock: createItem("appLock"),
    /** { id, secret, serverUrl, status, pairedAt, teacherName }, with pairingCode until the server has answered */
    device: createItem("device"),
    /** See DEFAULT_SETTINGS. */
    settings: createItem("settings"),
    /** { notice, isComplete }, from the start of a wipe until its notice is dismissed */
    wipeMarker: createItem("wipeMarker"),
  };
}
