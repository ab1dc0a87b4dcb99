import NetInfo from "@react-native-community/netinfo";

// By default NetInfo polls a third-party URL.
NetInfo.configure({ reachabilityShouldRun: () => false });

// An unknown state (null) counts as connected, so that it never prevents a sync.
function hasConnection(state) {
  return state.isConnected !== false;
}

export const network = {
  // NetInfo.fetch returns a cached state, which can be stale after the app was in the background.
  checkConnection: async () => hasConnection(await NetInfo.refresh()),
  subscribe: (listener) => NetInfo.addEventListener((state) => listener(hasConnection(state))),
};
