import { useContext } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { FrozenViewContext } from "../store/FreezeViewOnBlur";
import { useStores } from "./useStores";

/** Selects from the view. A result keeps its identity, and causes no render, while its members are the same. */
export function useView(selector) {
  const frozenView = useContext(FrozenViewContext);
  return useStore(
    useStores().dataStore,
    useShallow((state) => selector(frozenView ?? state.view)),
  );
}
