import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { spacing } from "../../theme";

// In units of the view box.
const SEAT_PITCH = { x: 10, y: 9 };
const SEAT_SIZE = { width: 8, height: 7, rx: 2 };
const FRONT_HEIGHT = 6;
const MIN_VIEW_BOX = { width: 50, height: 40 };

/** A decorative miniature of the room that fills its container. */
export function RoomThumbnail({ room, accent, style }) {
  const roomWidth = (room.cols - 1) * SEAT_PITCH.x + SEAT_SIZE.width;
  const roomHeight = FRONT_HEIGHT + (room.rows - 1) * SEAT_PITCH.y + SEAT_SIZE.height;
  const width = Math.max(roomWidth, MIN_VIEW_BOX.width);
  const height = Math.max(roomHeight, MIN_VIEW_BOX.height);
  return (
    <View aria-hidden style={[styles.thumbnail, { backgroundColor: accent.tint }, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${(roomWidth - width) / 2} ${(roomHeight - height) / 2} ${width} ${height}`}
      >
        <Rect x={roomWidth / 4} width={roomWidth / 2} height={2} rx={1} fill={accent.text} opacity={0.4} />
        {room.seats
          .filter((seat) => seat.active)
          .map(({ row, col, studentId }) => (
            <Rect
              key={`${row}:${col}`}
              x={col * SEAT_PITCH.x}
              y={FRONT_HEIGHT + row * SEAT_PITCH.y}
              {...SEAT_SIZE}
              fill={accent.text}
              opacity={studentId === null ? 0.16 : 0.8}
            />
          ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { padding: spacing.md },
});
