import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { Database } from "node-sqlite3-wasm";

const WRITE_STATEMENT_PATTERN = /\b(INSERT|UPDATE|DELETE|REPLACE|CREATE)\b/i;
const disposeCallbacks = [];

/** Closes and deletes every database that the current test file created. */
export function disposeTestDatabases() {
  disposeCallbacks.splice(0).forEach((disposeDatabase) => disposeDatabase());
}

/** The database adapter on a real SQLite file. The file is not encrypted, but only its first key opens it. */
export function createTestDatabase() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "pultino-database-"));
  const filePath = path.join(directory, "pultino.db");
  const connections = new Set();
  const executedStatements = [];
  let storedKeyHex = null;
  let isStorageFull = false;

  function closeConnection(connection) {
    connections.delete(connection);
    connection.close();
  }

  function closeAllConnections() {
    connections.forEach(closeConnection);
  }

  function wrapMethod(connection, methodName) {
    return async (sql, parameters) => {
      if (isStorageFull && WRITE_STATEMENT_PATTERN.test(sql)) {
        throw new Error("database or disk is full");
      }
      executedStatements.push(sql);
      return connection[methodName](sql, parameters);
    };
  }

  disposeCallbacks.push(() => {
    closeAllConnections();
    fs.rmSync(directory, { recursive: true });
  });

  return {
    checkExists: async () => fs.existsSync(filePath),

    async open(keyHex) {
      if (fs.existsSync(filePath) && keyHex !== storedKeyHex) {
        throw new Error("file is not a database");
      }
      storedKeyHex = keyHex;
      const connection = new Database(filePath);
      // Otherwise, each transaction creates and deletes a lock and a journal, which takes longer than its statements.
      connection.exec("PRAGMA synchronous = OFF; PRAGMA locking_mode = EXCLUSIVE");
      connections.add(connection);
      return {
        execAsync: wrapMethod(connection, "exec"),
        runAsync: wrapMethod(connection, "run"),
        getAllAsync: wrapMethod(connection, "all"),
        getFirstAsync: wrapMethod(connection, "get"),
        closeAsync: async () => closeConnection(connection),
      };
    },

    async remove() {
      if (connections.size > 0) {
        throw new Error("Unable to delete a database that is currently open");
      }
      fs.rmSync(filePath, { force: true });
    },

    executedStatements,
    /** Has the effect of terminating the app: an open transaction is rolled back. */
    closeAllConnections,
    readFileText: () => (fs.existsSync(filePath) ? fs.readFileSync(filePath, "utf8") : ""),
    setStorageFull(isFull) {
      isStorageFull = isFull;
    },
  };
}
