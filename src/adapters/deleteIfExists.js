/** @param {import("expo-file-system").File | import("expo-file-system").Directory} entry */
export function deleteIfExists(entry) {
  if (entry.exists) {
    entry.delete();
  }
}
