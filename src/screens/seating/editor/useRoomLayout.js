import { useMemo, useState } from "react";

import { useSnackbar } from "../../../components";
import { useLayout } from "../../../hooks/useLayout";
import { useSettingsStore } from "../../../hooks/useSettingsStore";
import { useStableCallback } from "../../../hooks/useStableCallback";
import { useViewSize } from "../../../hooks/useViewSize";
import { getSeatShape } from "../roomCoordinates";
import { calculateRoomLayout, listAisleCols } from "../roomLayout";

/** The room's geometry in the measured viewport, with the teacher's choice of flip and zoom. */
export function useRoomLayout(room, mode) {
  const { rows, cols } = room;
  const windowLayout = useLayout();
  const [measuredSize, onViewportLayout] = useViewSize();
  const isFlipped = useSettingsStore((state) => state.showsTeacherView);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const { showError } = useSnackbar();
  const [prefersOverview, setPrefersOverview] = useState(false);
  const { width, height } = measuredSize ?? windowLayout;
  const { fontScale } = windowLayout;
  // An aisle keeps its full width while its seats can be switched on. The JSON text is stable between renders.
  const aisleColsJson = JSON.stringify(mode === "seats" ? [] : listAisleCols(room));

  const { layout, canZoom } = useMemo(() => {
    const options = { viewport: { width, height }, aisleCols: JSON.parse(aisleColsJson), fontScale, isFlipped };
    const calculateLayout = (isOverview) => calculateRoomLayout({ rows, cols }, { ...options, isOverview });
    const { maxScrollX, maxScrollY } = calculateLayout(false);
    const overflows = maxScrollX + maxScrollY > 0;
    return { layout: calculateLayout(overflows && prefersOverview), canZoom: overflows };
  }, [rows, cols, aisleColsJson, width, height, fontScale, isFlipped, prefersOverview]);

  // The panel's height changes the layout, but mostly not the seats' shape, so the seats do not render again.
  const { seatWidth, seatHeight, seatRadius } = layout;
  const seatShape = useMemo(
    () => getSeatShape({ seatWidth, seatHeight, seatRadius }),
    [seatWidth, seatHeight, seatRadius],
  );

  const toggleFlip = useStableCallback(() => updateSettings({ showsTeacherView: !isFlipped }).catch(showError));
  const toggleZoom = useStableCallback(() => setPrefersOverview(!prefersOverview));

  return { layout, seatShape, canZoom, isMeasured: measuredSize !== null, onViewportLayout, toggleFlip, toggleZoom };
}
