import { StyleSheet } from "react-native";

import { Button } from "../../../components";
import { useTranslation } from "../../../i18n";
import { spacing } from "../../../theme";
import { BackButtonHandler } from "../../courses/BackButtonHandler";
import { PanelHeader } from "./PanelHeader";
import { UnseatedStudents } from "./UnseatedStudents";

export function RollCallPanel({ room, students, rollCall, drag }) {
  const { t } = useTranslation();
  const { absentIds, recordedHoursById, toggleStudent, clearSelection, openAbsenceForm } = rollCall;
  const recordedCount = recordedHoursById.size;
  return (
    <>
      {absentIds.length > 0 && <BackButtonHandler onPress={clearSelection} />}
      <PanelHeader
        title={t("seating.rollCall.title")}
        hint={
          recordedCount > 0 ? t("seating.rollCall.recordedCount", { count: recordedCount }) : t("seating.rollCall.hint")
        }
      />
      <UnseatedStudents
        room={room}
        students={students}
        markedIds={absentIds}
        recordedHoursById={recordedHoursById}
        isRollCall
        drag={drag}
        onPress={toggleStudent}
      />
      <Button
        label={t("seating.rollCall.record", { count: absentIds.length })}
        disabled={absentIds.length === 0}
        onPress={openAbsenceForm}
        style={styles.button}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
});
