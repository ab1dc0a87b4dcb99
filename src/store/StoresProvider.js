import { createContext, useEffect, useState } from "react";
import { AppState } from "react-native";

import { createStores } from "./createStores";

export const StoresContext = createContext(null);

export function StoresProvider({ adapters, children }) {
  const [stores] = useState(() => createStores(adapters));

  useEffect(() => {
    const { startApp, handleAppState } = stores.lockStore.getState();
    const stopWatchingConnection = stores.syncStore.getState().watchConnection();
    const appStateSubscription = AppState.addEventListener("change", handleAppState);
    startApp();
    return () => {
      stopWatchingConnection();
      appStateSubscription.remove();
    };
  }, [stores]);

  return <StoresContext value={stores}>{children}</StoresContext>;
}
