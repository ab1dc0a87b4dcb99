import { useState } from "react";
import { StyleSheet } from "react-native";

import { SegmentedControl } from "../../components";
import { useTranslation } from "../../i18n";
import { MAX_FORM_WIDTH } from "../../theme";
import { SegmentToolbar } from "../courses/SegmentToolbar";
import { AbsencesByDate } from "./AbsencesByDate";
import { AbsencesByStudent } from "./AbsencesByStudent";

const GROUPINGS = ["student", "date"];

export function AbsencesSegment({ gradebook: { course, students } }) {
  const { t } = useTranslation();
  const [grouping, setGrouping] = useState("student");

  return (
    <>
      <SegmentToolbar>
        <SegmentedControl
          label={t("courses.segments.absences")}
          options={GROUPINGS.map((value) => ({ value, label: t(`absences.groupBy.${value}`) }))}
          value={grouping}
          onChange={setGrouping}
          style={styles.grouping}
        />
      </SegmentToolbar>
      {grouping === "student" ? (
        <AbsencesByStudent course={course} students={students} />
      ) : (
        <AbsencesByDate course={course} students={students} onSelectStudents={() => setGrouping("student")} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grouping: { maxWidth: MAX_FORM_WIDTH },
});
