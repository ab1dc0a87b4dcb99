import { initialSchema } from "./001-initial-schema";

/** SQL scripts in order. The script at index n takes the schema from version n to version n + 1. */
export const MIGRATIONS = [initialSchema];
