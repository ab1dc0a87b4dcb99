import { Directory, File, Paths } from "expo-file-system";
import { openDatabaseAsync } from "expo-sqlite";
import { deleteIfExists } from "./deleteIfExists";

const DATABASE_NAME = "pultino.db";

/** The directory in which expo-sqlite keeps its databases on both platforms. */
function getDatabaseDirectory() {
  return new Directory(Paths.document, "SQLite");
}

async function applyKey(connection, keyHex) {
  await connection.execAsync(`PRAGMA key = "x'${keyHex}'"`);
  // Plain SQLite, as in Expo Go, accepts PRAGMA key and encrypts nothing.
  if (!(await connection.getFirstAsync("PRAGMA cipher_version"))) {
    throw new Error("This build has no SQLCipher, so the database cannot be encrypted");
  }
  // SQLCipher reports a wrong key only at the first read.
  await connection.getFirstAsync("SELECT count(*) FROM sqlite_master");
}

export const database = {
  async checkExists() {
    return new File(getDatabaseDirectory(), DATABASE_NAME).exists;
  },

  async open(keyHex) {
    // SQLCipher takes any other text as a passphrase, including "null".
    if (!/^[0-9a-f]{64}$/.test(keyHex)) {
      throw new Error("keyHex must be 64 hexadecimal digits");
    }
    const connection = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
    try {
      await applyKey(connection, keyHex);
    } catch (error) {
      await connection.closeAsync();
      throw error;
    }
    return connection;
  },

  // deleteDatabaseAsync leaves the journal files behind on iOS.
  async remove() {
    deleteIfExists(getDatabaseDirectory());
  },
};
