import { AppError, runStorageOperation } from "../domain/errors";
import { createTaskQueue } from "../domain/taskQueue";
import { MIGRATIONS } from "./migrations";

async function rollBackTransaction(transaction) {
  try {
    await transaction.runScript("ROLLBACK");
  } catch (error) {
    // SQLite has already rolled back by itself after some errors, such as a full disk.
    if (!error.message.includes("no transaction is active")) throw error;
  }
}

async function runInTransaction(connection, task) {
  const transaction = {
    runScript: (sql) => runStorageOperation(() => connection.execAsync(sql)),
    runStatement: (sql, parameters = []) => runStorageOperation(() => connection.runAsync(sql, parameters)),
    selectRows: (sql, parameters = []) => runStorageOperation(() => connection.getAllAsync(sql, parameters)),
  };
  await transaction.runScript("BEGIN");
  try {
    const result = await task(transaction);
    await transaction.runScript("COMMIT");
    return result;
  } catch (error) {
    await rollBackTransaction(transaction);
    throw error;
  }
}

async function migrateSchema(transaction, migrations) {
  const [{ user_version: schemaVersion }] = await transaction.selectRows("PRAGMA user_version");
  if (schemaVersion > migrations.length) {
    throw new AppError("storage_failed", {
      message: `schemaVersion ${schemaVersion} is newer than the supported version ${migrations.length}`,
    });
  }
  for (let version = schemaVersion; version < migrations.length; version += 1) {
    await transaction.runScript(migrations[version]);
    await transaction.runScript(`PRAGMA user_version = ${version + 1}`);
  }
}

/**
 * The one connection, with one queue for all access. expo-sqlite's own transaction helpers either interleave
 * statements or open a second connection without the key.
 */
export function createDatabase(databaseAdapter, migrations = MIGRATIONS) {
  const enqueueTask = createTaskQueue();
  let connection = null;

  async function closeConnection() {
    const closingConnection = connection;
    connection = null;
    await runStorageOperation(() => closingConnection?.closeAsync());
  }

  function checkExists() {
    return runStorageOperation(() => databaseAdapter.checkExists());
  }

  function openDatabase(keyHex) {
    return enqueueTask(async () => {
      await closeConnection();
      connection = await runStorageOperation(() => databaseAdapter.open(keyHex));
      await runStorageOperation(() => connection.execAsync("PRAGMA foreign_keys = ON"));
      await runInTransaction(connection, (transaction) => migrateSchema(transaction, migrations));
    });
  }

  function deleteDatabase() {
    return enqueueTask(async () => {
      await closeConnection();
      if (await checkExists()) await runStorageOperation(() => databaseAdapter.remove());
    });
  }

  /** Runs task(transaction) atomically. The task must not call runTransaction, which would wait for it forever. */
  function runTransaction(task) {
    return enqueueTask(() => {
      if (!connection) throw new AppError("storage_failed", { message: "the database is closed" });
      return runInTransaction(connection, task);
    });
  }

  return { checkExists, openDatabase, deleteDatabase, runTransaction };
}
