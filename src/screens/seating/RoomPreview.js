import { StyleSheet, View } from "react-native";

import { formatFullName } from "../../domain/names";
import { useLayout } from "../../hooks/useLayout";
import { useViewSize } from "../../hooks/useViewSize";
import { useTranslation } from "../../i18n";
import { spacing } from "../../theme";
import { FrontMarker } from "./FrontMarker";
import { getSeatOrigin, getSeatShape } from "./roomCoordinates";
import { calculateRoomLayout, listAisleCols } from "./roomLayout";
import { SeatFace } from "./SeatFace";

const COMPACT_HEIGHTS = { row: 72, max: 440 };
const TALL_HEIGHTS = { row: 96, max: 760 };
const WIDE_HEIGHTS = { row: 128, max: 700 };

function getHeights({ isTablet, isLandscape, isWide }) {
  if (isWide) return WIDE_HEIGHTS;
  return isTablet && !isLandscape ? TALL_HEIGHTS : COMPACT_HEIGHTS;
}

/** The whole room, read-only. The seat of anyone who is not in `students` is drawn free. */
export function RoomPreview({ room, students }) {
  const { t } = useTranslation();
  const heights = getHeights(useLayout());
  const [viewport, handleLayout] = useViewSize();
  const occupants = room.seats.map((seat) => students.find((student) => student.id === seat.studentId));
  const names = occupants.filter(Boolean).map(formatFullName).join(", ");
  const layout = viewport && calculateRoomLayout(room, { viewport, aisleCols: listAisleCols(room), isOverview: true });

  function renderSeat(seat, seatIndex) {
    if (!seat.active) return null;
    const { x, y } = getSeatOrigin(layout, seatIndex);
    const student = occupants[seatIndex];
    return (
      <SeatFace
        key={seatIndex}
        appearance={student ? "occupied" : "free"}
        student={student}
        shape={getSeatShape(layout)}
        style={[styles.seat, { left: x, top: y }]}
      />
    );
  }

  return (
    <View accessible role="figure" aria-label={t("seating.room.preview", { names })} style={styles.preview}>
      <FrontMarker />
      <View onLayout={handleLayout} style={{ height: Math.min(room.rows * heights.row + spacing.lg, heights.max) }}>
        {layout && room.seats.map(renderSeat)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // calculateRoomLayout already includes the screen's horizontal padding.
  preview: { gap: spacing.xs, marginHorizontal: -spacing.lg },
  seat: { position: "absolute" },
});
