import { StyleSheet, View } from "react-native";

import { Stepper } from "../../components";
import { MAX_ROOM_SIZE } from "../../domain/limits";
import { MIN_ROOM_SIZE } from "../../domain/seating";
import { useTranslation } from "../../i18n";
import { spacing } from "../../theme";

export function RoomSizeFields({ size, onChange }) {
  const { t } = useTranslation();
  return (
    <View style={styles.fields}>
      {["rows", "cols"].map((field) => (
        <Stepper
          key={field}
          label={t(`seating.seats.${field}`)}
          value={size[field]}
          min={MIN_ROOM_SIZE}
          max={MAX_ROOM_SIZE}
          onChange={(value) => onChange({ rows: size.rows, cols: size.cols, [field]: value })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
});
