import { useSyncExternalStore } from "react";

const TICK_INTERVAL_MS = 1000;

function subscribeToClock(onTick) {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns selectValue(now), a primitive, and renders the component again when time changes that value. */
export function useClock(selectValue) {
  return useSyncExternalStore(subscribeToClock, () => selectValue(Date.now()));
}
