export async function readMetadata(transaction) {
  const rows = await transaction.selectRows("SELECT key, value FROM metadata");
  return Object.fromEntries(rows.map((row) => [row.key, JSON.parse(row.value)]));
}

/** Stores each property of values under its name. */
export async function writeMetadata(transaction, values) {
  await transaction.runStatement(
    "INSERT OR REPLACE INTO metadata (key, value) SELECT value ->> 0, value -> 1 FROM json_each(?)",
    [JSON.stringify(Object.entries(values))],
  );
}
