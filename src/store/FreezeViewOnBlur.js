import { useIsFocused } from "expo-router";
import { createContext, useMemo } from "react";

import { useStores } from "../hooks/useStores";

export const FrozenViewContext = createContext(null);

/**
 * While another route covers this one, useView gives `children` the view from when it was covered, so that edits do not
 * render them. The stack's freezeOnBlur option skips the route directly below the top one.
 */
export function FreezeViewOnBlur({ children }) {
  const { dataStore } = useStores();
  const isFocused = useIsFocused();
  const frozenView = useMemo(() => (isFocused ? null : dataStore.getState().view), [dataStore, isFocused]);
  return <FrozenViewContext value={frozenView}>{children}</FrozenViewContext>;
}
