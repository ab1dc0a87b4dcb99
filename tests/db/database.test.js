import { createDatabase } from "../../src/db/database";
import { createTestDatabase } from "../support/adapters/createTestDatabase";

const KEY_HEX = "ab".repeat(32);
const CREATE_NOTES = "CREATE TABLE notes (text TEXT)";
const INSERT_NOTE = "INSERT INTO notes VALUES ('first')";

async function openDatabase(adapter, migrations) {
  adapter.closeAllConnections();
  const database = createDatabase(adapter, migrations);
  await database.openDatabase(KEY_HEX);
  return database;
}

function listNotes(database) {
  return database.runTransaction((transaction) => transaction.selectRows("SELECT text FROM notes"));
}

test("each migration runs once, also when a later release adds it", async () => {
  const adapter = createTestDatabase();
  await openDatabase(adapter, [CREATE_NOTES]);
  await openDatabase(adapter, [CREATE_NOTES, INSERT_NOTE]);

  const database = await openDatabase(adapter, [CREATE_NOTES, INSERT_NOTE]);

  expect(await listNotes(database)).toEqual([{ text: "first" }]);
});

test("a failed migration leaves the previous schema version and its data", async () => {
  const adapter = createTestDatabase();
  await openDatabase(adapter, [CREATE_NOTES]);

  await expect(openDatabase(adapter, [CREATE_NOTES, `${INSERT_NOTE}; INVALID`])).rejects.toThrow("storage_failed");

  expect(await listNotes(await openDatabase(adapter, [CREATE_NOTES]))).toEqual([]);
});

test("the database of a newer release is refused", async () => {
  const adapter = createTestDatabase();
  await openDatabase(adapter, [CREATE_NOTES, INSERT_NOTE]);

  await expect(openDatabase(adapter, [CREATE_NOTES])).rejects.toThrow("schemaVersion 2 is newer");
});

test("a failed transaction rolls back only itself when another one overlaps it", async () => {
  const database = await openDatabase(createTestDatabase(), [CREATE_NOTES]);

  const outcomes = await Promise.allSettled([
    database.runTransaction((transaction) => transaction.runScript(`${INSERT_NOTE}; INVALID`)),
    database.runTransaction((transaction) => transaction.runStatement("INSERT INTO notes VALUES (?)", ["second"])),
  ]);

  expect(outcomes.map(({ status }) => status)).toEqual(["rejected", "fulfilled"]);
  expect(await listNotes(database)).toEqual([{ text: "second" }]);
});

test("SQLite's own full error is reported as storage_full and leaves the database usable", async () => {
  const database = await openDatabase(createTestDatabase(), [CREATE_NOTES, "PRAGMA max_page_count = 3"]);

  const largeWrite = database.runTransaction((transaction) =>
    transaction.runStatement("INSERT INTO notes VALUES (?)", ["x".repeat(100_000)]),
  );

  await expect(largeWrite).rejects.toMatchObject({ code: "storage_full" });
  expect(await listNotes(database)).toEqual([]);
});
