import { useContext } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { ViewStoreContext } from "../store/FreezeViewOnBlur";
import { useStores } from "./useStores";

/** Selects from the view. A result keeps its identity, and causes no render, while its members are the same. */
export function useView(selector) {
  const { dataStore } = useStores();
  const viewStore = useContext(ViewStoreContext) ?? dataStore;
  return useStore(
    viewStore,
    useShallow((state) => selector(state.view)),
  );
}
