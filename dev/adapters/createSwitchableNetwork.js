/** The network adapter with a switch in place of the device's connection state. */
export function createSwitchableNetwork() {
  const listeners = new Set();
  let isConnected = true;
  return {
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
  };
}
