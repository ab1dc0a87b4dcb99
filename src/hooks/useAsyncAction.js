import { useState } from "react";

/** Tracks an async action for a screen. runAction never rejects: the screen shows the error instead. */
export function useAsyncAction(action) {
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState(null);

  async function runAction(...parameters) {
    setIsRunning(true);
    setError(null);
    await action(...parameters).catch(setError);
    setIsRunning(false);
  }

  return { runAction, isRunning, error, clearError: () => setError(null) };
}
