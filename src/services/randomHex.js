import { bytesToHex } from "@noble/hashes/utils.js";

const SECRET_BYTE_COUNT = 32;

/** 256 random bits as 64 hexadecimal digits. */
export async function generateRandomHex(random) {
  return bytesToHex(await random.getRandomBytes(SECRET_BYTE_COUNT));
}
