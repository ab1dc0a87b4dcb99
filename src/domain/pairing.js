import { AppError } from "./errors";

function parseUrl(text) {
  try {
    return new URL(text);
  } catch (error) {
    throw new AppError("address_invalid", { address: text }, error);
  }
}

/** The https base URL of a typed address, without a trailing slash. The path keeps its case. */
export function normalizeServerAddress(text) {
  const address = text.trim();
  if (address === "") throw new AppError("address_required");
  if (/^http:/i.test(address)) throw new AppError("address_not_https", { address });
  const url = parseUrl(/^https:|:\/\//i.test(address) ? address : `https://${address}`);
  // A user name is refused, because "school.example@other.example" reads as the school's address.
  const hasExtraPart = [url.username, url.password, url.search, url.hash].some(Boolean);
  if (url.protocol !== "https:" || hasExtraPart || /\s/.test(address)) {
    throw new AppError("address_invalid", { address });
  }
  return `${url.origin}${url.pathname.replace(/\/+$/, "")}`;
}

/** The code without separators, with look-alike letters read as digits. */
export function normalizePairingCode(text) {
  const pairingCode = text
    .toUpperCase()
    .replace(/[\s\u2010-\u2015\u2212-]/g, "")
    .replace(/O/g, "0")
    .replace(/[IL]/g, "1");
  if (pairingCode === "") throw new AppError("pairing_code_required");
  return pairingCode;
}
