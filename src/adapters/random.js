import { getRandomBytesAsync, randomUUID } from "expo-crypto";

// The synchronous getRandomBytes can fall back to Math.random in development builds.
export const random = { getRandomBytes: getRandomBytesAsync, createUuid: randomUUID };
