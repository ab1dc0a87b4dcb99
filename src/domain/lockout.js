import { MINUTE_MS } from "./dates";

export const PIN_LENGTH = 6;
export const FIRST_LOCKOUT_ATTEMPT = 5;
export const WIPE_ATTEMPT = 10;
export const DEFAULT_AUTO_LOCK_MINUTES = 5;

const FIRST_LOCKOUT_MINUTES = 5;

export function isValidPin(pin) {
  return pin.length === PIN_LENGTH && /^\d+$/.test(pin);
}

/** The time in ms until which PIN entry is locked after failedAttempts wrong PINs, or null. */
export function calculateLockedUntil(failedAttempts, now) {
  if (failedAttempts < FIRST_LOCKOUT_ATTEMPT) return null;
  return now + FIRST_LOCKOUT_MINUTES * 2 ** (failedAttempts - FIRST_LOCKOUT_ATTEMPT) * MINUTE_MS;
}

export function isLockedOut(lockedUntil, now) {
  return lockedUntil !== null && now < lockedUntil;
}

/** Whether the app locks on its return to the foreground. A clock that moved backwards hides the real duration. */
export function shouldAutoLock({ backgroundedAt, now, autoLockMinutes }) {
  return now < backgroundedAt || now - backgroundedAt >= autoLockMinutes * MINUTE_MS;
}
