import { useDeviceStore } from "./useDeviceStore";

export function useIsDeviceUnknown() {
  return useDeviceStore((state) => state.statusCheckError?.code === "device_unknown");
}
