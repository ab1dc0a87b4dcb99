import { ScrollView, StyleSheet } from "react-native";

import { countActiveSeats, resizeRoom } from "../../../domain/seating";
import { useTranslation } from "../../../i18n";
import { spacing } from "../../../theme";
import { formatCapacity } from "../planTexts";
import { RoomSizeFields } from "../RoomSizeFields";
import { PanelHeader } from "./PanelHeader";

// On a tablet in portrait, the full width would separate each label from its stepper.
const MAX_FIELDS_WIDTH = 440;

export function SeatsPanel({ room, students, onChangeRoom }) {
  const { t } = useTranslation();

  function handleResize(transformSize) {
    onChangeRoom((latestRoom) => {
      const { rows, cols } = transformSize(latestRoom);
      return resizeRoom(latestRoom, rows, cols);
    });
  }

  return (
    <>
      <PanelHeader title={formatCapacity(countActiveSeats(room), students.length, t)} hint={t("seating.seats.hint")} />
      <ScrollView contentContainerStyle={styles.fields}>
        <RoomSizeFields size={room} onResize={handleResize} />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { maxWidth: MAX_FIELDS_WIDTH, paddingHorizontal: spacing.lg },
});
