import { StyleSheet, View } from "react-native";

import { Stepper } from "../../components";
import { MAX_ROOM_SIZE } from "../../domain/limits";
import { MIN_ROOM_SIZE } from "../../domain/seating";
import { useTranslation } from "../../i18n";
import { spacing } from "../../theme";

const MIN_FIELD_WIDTH = 260;

export function RoomSizeFields({ size, onChange }) {
  const { t } = useTranslation();
  return (
    <View style={styles.fields}>
      {["rows", "cols"].map((field) => (
        <View key={field} style={styles.field}>
          <Stepper
            label={t(`seating.seats.${field}`)}
            value={size[field]}
            min={MIN_ROOM_SIZE}
            max={MAX_ROOM_SIZE}
            onChange={(value) => onChange({ rows: size.rows, cols: size.cols, [field]: value })}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.sm, columnGap: 2 * spacing.xl },
  field: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH },
});
