import { playErrorHaptic } from "../../components";
import { FIRST_LOCKOUT_ATTEMPT, isLockedOut, WIPE_ATTEMPT } from "../../domain/lockout";
import { useClock } from "../../hooks/useClock";
import { useLockStore } from "../../hooks/useLockStore";
import { useTranslation } from "../../i18n";
import { PinEntry } from "./PinEntry";

function formatCountdown(durationMs) {
  const secondCount = Math.ceil(durationMs / 1000);
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, "0")}`;
}

function describeAttempts(t, failedAttempts) {
  if (failedAttempts === 0) return null;
  return failedAttempts < FIRST_LOCKOUT_ATTEMPT
    ? t("lock.attemptsBeforeLockout", { count: FIRST_LOCKOUT_ATTEMPT - failedAttempts })
    : t("lock.attemptsBeforeWipe", { count: WIPE_ATTEMPT - failedAttempts });
}

/** Takes the existing PIN, with the attempt counter and the lockout. checkPin resolves to whether it was correct. */
export function CurrentPinEntry({ title, subtitle, checkPin, footer }) {
  const { t } = useTranslation();
  const failedAttempts = useLockStore((state) => state.failedAttempts);
  const lockedUntil = useLockStore((state) => state.lockedUntil);
  const countdown = useClock((now) => (isLockedOut(lockedUntil, now) ? formatCountdown(lockedUntil - now) : null));

  async function submitPin(pin) {
    if (!(await checkPin(pin))) playErrorHaptic();
  }

  return (
    <PinEntry
      title={countdown ? t("lock.lockout.title") : title}
      subtitle={countdown ? t("lock.lockout.countdown", { countdown }) : subtitle}
      warning={describeAttempts(t, failedAttempts)}
      disabled={countdown !== null}
      onSubmit={submitPin}
      footer={footer}
    />
  );
}
