import { Directory, File, Paths } from "expo-file-system";
import { openDatabaseAsync } from "expo-sqlite";
import { database } from "../../src/adapters/database";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

const KEY_HEX = "ab".repeat(32);

function mockConnection({ cipherVersionRow = { cipher_version: "4.7.0" }, readError } = {}) {
  const statements = [];
  const connection = {
    statements,
    execAsync: async (sql) => statements.push(sql),
    async getFirstAsync(sql) {
      statements.push(sql);
      if (sql === "PRAGMA cipher_version") {
        return cipherVersionRow;
      }
      return readError ? Promise.reject(readError) : {};
    },
    closeAsync: jest.fn(),
  };
  openDatabaseAsync.mockResolvedValue(connection);
  return connection;
}

function createDatabaseFile(name) {
  new Directory(Paths.document, "SQLite").create({ idempotent: true });
  const file = new File(Paths.document, "SQLite", name);
  file.write("content");
  return file;
}

afterEach(() => database.remove());

test("the key is the connection's first statement", async () => {
  const connection = mockConnection();

  expect(await database.open(KEY_HEX)).toBe(connection);
  expect(connection.statements[0]).toBe(`PRAGMA key = "x'${KEY_HEX}'"`);
});

test.each([
  ["a build without SQLCipher", { cipherVersionRow: null }, "no SQLCipher"],
  ["a wrong key", { readError: new Error("file is not a database") }, "not a database"],
])("%s is refused and leaves no open connection", async (description, behaviour, expectedMessage) => {
  const connection = mockConnection(behaviour);

  await expect(database.open(KEY_HEX)).rejects.toThrow(expectedMessage);
  expect(connection.closeAsync).toHaveBeenCalled();
});

test("a missing key is not taken as a passphrase", async () => {
  await expect(database.open(null)).rejects.toThrow("keyHex");
});

test("the database exists once its file does", async () => {
  expect(await database.checkExists()).toBe(false);

  createDatabaseFile("pultino.db");

  expect(await database.checkExists()).toBe(true);
});

test("removing the database deletes its journal too", async () => {
  const files = ["pultino.db", "pultino.db-wal"].map(createDatabaseFile);

  await database.remove();

  expect(files.map((file) => file.exists)).toEqual([false, false]);
});
