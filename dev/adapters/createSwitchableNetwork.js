import { createTransportError } from "../fake-server/transportErrors";

/** Returns the network and httpAdapter adapters. After network.setConnected(false), no request reaches sendRequest. */
export function createSwitchableNetwork(sendRequest) {
  const listeners = new Set();
  let isConnected = true;
  return {
    network: {
      checkConnection: async () => isConnected,
      subscribe(listener) {
        listeners.add(listener);
        return () => {
          listeners.delete(listener);
        };
      },
      setConnected(nextIsConnected) {
        isConnected = nextIsConnected;
        listeners.forEach((listener) => listener(isConnected));
      },
    },

    async httpAdapter(config) {
      if (!isConnected) {
        throw createTransportError("offline", config);
      }
      return sendRequest(config);
    },
  };
}
