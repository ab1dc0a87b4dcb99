import { StyleSheet, View } from "react-native";

import { Stepper } from "../../components";
import { MAX_ROOM_SIZE } from "../../domain/limits";
import { MIN_ROOM_SIZE } from "../../domain/seating";
import { useTranslation } from "../../i18n";
import { spacing } from "../../theme";

function addToSize({ rows, cols }, field, delta) {
  const size = { rows, cols };
  return { ...size, [field]: Math.min(Math.max(size[field] + delta, MIN_ROOM_SIZE), MAX_ROOM_SIZE) };
}

/** onResize receives a function from the latest size to the next, because the rendered `size` can be outdated. */
export function RoomSizeFields({ size, onResize, isSingleRow = false }) {
  const { t } = useTranslation();
  return (
    <View style={isSingleRow ? styles.row : styles.column}>
      {["rows", "cols"].map((field) => (
        <View key={field} style={isSingleRow && styles.rowField}>
          <Stepper
            label={t(`seating.seats.${field}`)}
            value={size[field]}
            min={MIN_ROOM_SIZE}
            max={MAX_ROOM_SIZE}
            onChange={(value) => onResize((latestSize) => addToSize(latestSize, field, value - size[field]))}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  row: { flexDirection: "row", gap: 2 * spacing.xl },
  rowField: { width: 224 },
});
