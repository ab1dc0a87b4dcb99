import { useState } from "react";
import { StyleSheet } from "react-native";

import { BottomSheet, Divider, SwitchRow } from "../../../components";
import {
  clearSeats,
  countFreeSeats,
  fillSeats,
  listSeatedStudentIds,
  shuffleStudentIds,
} from "../../../domain/seating";
import { useTranslation } from "../../../i18n";
import { spacing } from "../../../theme";
import { MenuRow } from "../MenuRow";

export function FillSheet({ room, students, onChangeRoom, onClose }) {
  const { t } = useTranslation();
  const [keepsSeated, setKeepsSeated] = useState(true);
  const studentIds = students.map((student) => student.id);
  const seatedCount = listSeatedStudentIds(room).length;
  const isPartlyFilled = seatedCount > 0 && seatedCount < students.length && countFreeSeats(room) > 0;

  function applyChange(transformRoom) {
    onChangeRoom(transformRoom);
    onClose();
  }

  function fillInOrder(orderedIds) {
    applyChange((latestRoom) =>
      fillSeats(isPartlyFilled && keepsSeated ? latestRoom : clearSeats(latestRoom), orderedIds),
    );
  }

  return (
    <BottomSheet
      title={t(seatedCount < students.length ? "seating.fill.title" : "seating.fill.rearrange")}
      isPadded={false}
      onClose={onClose}
    >
      {isPartlyFilled && (
        <>
          <SwitchRow
            label={t("seating.fill.keepSeated")}
            value={keepsSeated}
            onValueChange={setKeepsSeated}
            style={styles.switchRow}
          />
          <Divider />
        </>
      )}
      <MenuRow
        icon="text-outline"
        title={t("seating.fill.alphabetical")}
        subtitle={t("seating.fill.alphabeticalHint")}
        onPress={() => fillInOrder(studentIds)}
      />
      <MenuRow
        icon="shuffle-outline"
        title={t("seating.fill.random")}
        subtitle={t("seating.fill.randomHint")}
        onPress={() => fillInOrder(shuffleStudentIds(studentIds, Math.random))}
      />
      {seatedCount > 0 && (
        <MenuRow
          icon="remove-circle-outline"
          title={t("seating.fill.clear")}
          subtitle={t("seating.fill.clearHint")}
          onPress={() => applyChange(clearSeats)}
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  switchRow: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
