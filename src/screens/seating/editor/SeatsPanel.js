import { ScrollView, StyleSheet } from "react-native";

import { countActiveSeats, resizeRoom } from "../../../domain/seating";
import { useTranslation } from "../../../i18n";
import { spacing } from "../../../theme";
import { formatCapacity } from "../planTexts";
import { RoomSizeFields } from "../RoomSizeFields";
import { PanelHeader } from "./PanelHeader";

// On an upright tablet, the full width would separate each label from its stepper.
const MAX_FIELDS_WIDTH = 440;

export function SeatsPanel({ room, students, onChangeRoom }) {
  const { t } = useTranslation();
  return (
    <>
      <PanelHeader title={formatCapacity(countActiveSeats(room), students.length, t)} hint={t("seating.seats.hint")} />
      <ScrollView contentContainerStyle={styles.fields}>
        <RoomSizeFields
          size={room}
          onChange={({ rows, cols }) => onChangeRoom((latestRoom) => resizeRoom(latestRoom, rows, cols))}
        />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { maxWidth: MAX_FIELDS_WIDTH, paddingHorizontal: spacing.lg },
});
