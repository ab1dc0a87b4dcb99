import { useWindowDimensions } from "react-native";

const MIN_TABLET_SIDE = 600;
const MIN_SPLIT_VIEW_WIDTH = 1000;

/** isTablet holds in both orientations. isWide means that a list and its detail fit side by side. */
export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= MIN_TABLET_SIDE;
  return {
    width,
    height,
    fontScale,
    isTablet,
    isLandscape: width > height,
    isWide: isTablet && width >= MIN_SPLIT_VIEW_WIDTH,
  };
}
