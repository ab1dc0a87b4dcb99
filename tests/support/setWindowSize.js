import { Dimensions } from "react-native";

export const PHONE_SIZE = { width: 390, height: 844 };
export const TABLET_SIZE = { width: 1180, height: 820 };

/** Call it before rendering. Every test starts with PHONE_SIZE. */
export function setWindowSize({ width, height, fontScale = 1 }) {
  const metrics = { width, height, fontScale, scale: 2 };
  Dimensions.set({ window: metrics, screen: metrics });
}
