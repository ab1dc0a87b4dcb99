import { useLayout } from "../hooks/useLayout";
import { MAX_SIDE_BY_SIDE_FONT_SCALE } from "../theme";

const MIN_WINDOW_WIDTH = 740;

/** Whether a tab has room for two columns of cards. */
export function useHasTwoColumns() {
  const { width, fontScale } = useLayout();
  return width >= MIN_WINDOW_WIDTH && fontScale <= MAX_SIDE_BY_SIDE_FONT_SCALE;
}
