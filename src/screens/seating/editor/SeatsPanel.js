import { ScrollView, StyleSheet } from "react-native";

import { useHasTwoColumns } from "../../../components";
import { countActiveSeats, resizeRoom } from "../../../domain/seating";
import { useLayout } from "../../../hooks/useLayout";
import { useTranslation } from "../../../i18n";
import { spacing } from "../../../theme";
import { formatCapacity } from "../planTexts";
import { RoomSizeFields } from "../RoomSizeFields";
import { PanelHeader } from "./PanelHeader";

export function SeatsPanel({ room, students, onChangeRoom }) {
  const { t } = useTranslation();
  const { isLandscape } = useLayout();
  const isSingleRow = useHasTwoColumns() && !isLandscape;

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
        <RoomSizeFields size={room} onResize={handleResize} isSingleRow={isSingleRow} />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { paddingHorizontal: spacing.lg },
});
