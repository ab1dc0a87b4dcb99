import { useIsFocused } from "expo-router";
import { createContext, useLayoutEffect, useState } from "react";
import { createStore } from "zustand/vanilla";

import { useStores } from "../hooks/useStores";

export const ViewStoreContext = createContext(null);

/**
 * While another route covers this one, useView gives `children` the view from when it was covered, so that edits do not
 * render them. The stack's freezeOnBlur option skips the route directly below the top one.
 */
export function FreezeViewOnBlur({ children }) {
  const { dataStore } = useStores();
  const isFocused = useIsFocused();
  // A copy of dataStore with a constant identity, because a new context value would render every user of the view.
  const [viewStore] = useState(() => createStore(dataStore.getState));

  useLayoutEffect(() => {
    if (!isFocused) return undefined;
    const copyState = () => viewStore.setState(dataStore.getState(), true);
    copyState();
    return dataStore.subscribe(copyState);
  }, [dataStore, viewStore, isFocused]);

  return <ViewStoreContext value={viewStore}>{children}</ViewStoreContext>;
}
