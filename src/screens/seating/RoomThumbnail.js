import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";

// In units of the view box.
const SEAT_PITCH = { x: 10, y: 9 };
const SEAT_SIZE = { width: 8, height: 7 };
const SEAT_RADIUS = 2;
const FRONT_HEIGHT = 6;
const MIN_VIEW_BOX = { width: 50, height: 40 };

/** One path for all seats, because each SVG element is a native view and a room has up to 144 seats. */
function createSeatsPath(seats) {
  const width = SEAT_SIZE.width - 2 * SEAT_RADIUS;
  const height = SEAT_SIZE.height - 2 * SEAT_RADIUS;
  const createCorner = (signX, signY) =>
    `a${SEAT_RADIUS} ${SEAT_RADIUS} 0 0 1 ${signX * SEAT_RADIUS} ${signY * SEAT_RADIUS}`;
  const outline = [
    `h${width}${createCorner(1, 1)}`,
    `v${height}${createCorner(-1, 1)}`,
    `h${-width}${createCorner(-1, -1)}`,
    `v${-height}${createCorner(1, -1)}`,
  ].join("");
  return seats
    .map(({ row, col }) => `M${col * SEAT_PITCH.x + SEAT_RADIUS} ${FRONT_HEIGHT + row * SEAT_PITCH.y}${outline}z`)
    .join("");
}

/** A decorative miniature of the room that fills its container. */
export function RoomThumbnail({ room, accent, style }) {
  const roomWidth = (room.cols - 1) * SEAT_PITCH.x + SEAT_SIZE.width;
  const roomHeight = FRONT_HEIGHT + (room.rows - 1) * SEAT_PITCH.y + SEAT_SIZE.height;
  const width = Math.max(roomWidth, MIN_VIEW_BOX.width);
  const height = Math.max(roomHeight, MIN_VIEW_BOX.height);
  const freeSeats = room.seats.filter((seat) => seat.active && seat.studentId === null);
  const occupiedSeats = room.seats.filter((seat) => seat.studentId !== null);
  return (
    <View aria-hidden style={[{ backgroundColor: accent.tint }, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${(roomWidth - width) / 2} ${(roomHeight - height) / 2} ${width} ${height}`}
      >
        <Rect x={roomWidth / 4} width={roomWidth / 2} height={2} rx={1} fill={accent.text} opacity={0.4} />
        <Path d={createSeatsPath(freeSeats)} fill={accent.text} opacity={0.16} />
        <Path d={createSeatsPath(occupiedSeats)} fill={accent.text} opacity={0.8} />
      </Svg>
    </View>
  );
}
