import { useLayoutEffect, useState } from "react";

import { useLockStore } from "../../hooks/useLockStore";
import { useSyncStore } from "../../hooks/useSyncStore";
import { SignInForm } from "./SignInForm";
import { SyncProgress } from "./SyncProgress";
import { SyncSummary } from "./SyncSummary";

export function SignInScreen() {
  const isUnlocked = useLockStore((state) => state.status === "unlocked");
  const step = useSyncStore((state) => state.step);
  const summary = useSyncStore((state) => state.summary);
  const result = useSyncStore((state) => state.summary ?? state.error);
  const resetSync = useSyncStore((state) => state.resetSync);
  const clearCredentials = useSyncStore((state) => state.clearCredentials);
  const [previousResult] = useState(result);
  const [username, setUsername] = useState("");

  // A layout effect, so that the form is in the first frame. Leaving the screen cancels the retry.
  useLayoutEffect(() => {
    resetSync();
    return clearCredentials;
  }, [resetSync, clearCredentials]);

  // Rendering the previous sync's result before its reset would announce it to screen readers again.
  if (result !== null && result === previousResult) return null;
  if (step !== null) return <SyncProgress runningStep={step} />;
  if (summary !== null) return <SyncSummary summary={summary} />;
  return isUnlocked && <SignInForm username={username} onChangeUsername={setUsername} />;
}
