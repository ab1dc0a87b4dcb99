import { useState } from "react";
import { StyleSheet } from "react-native";

import { SegmentedControl, Text } from "../../components";
import { useTranslation } from "../../i18n";
import { MAX_FORM_WIDTH } from "../../theme";
import { SegmentToolbar } from "../courses/SegmentToolbar";
import { SplitSegment, useIsSplit } from "../courses/SplitSegment";
import { AbsencesByDate } from "./AbsencesByDate";
import { AbsencesByStudent } from "./AbsencesByStudent";
import { useAbsentSelection } from "./useAbsentSelection";

const GROUPINGS = ["student", "date"];

function GroupingPane({ grouping, children }) {
  const { t } = useTranslation();
  return (
    <>
      <SegmentToolbar>
        <Text role="heading" aria-level={2} variant="rowTitle">
          {t(`absences.groupBy.${grouping}`)}
        </Text>
      </SegmentToolbar>
      {children}
    </>
  );
}

export function AbsencesSegment({ gradebook: { course, students }, width }) {
  const { t } = useTranslation();
  const isSplit = useIsSplit(width);
  const [grouping, setGrouping] = useState("student");
  // It is kept here, so that it survives a change of the grouping and a rotation into or out of the two panes.
  const selection = useAbsentSelection(course.id);

  if (isSplit) {
    return (
      <SplitSegment
        left={
          <GroupingPane grouping="student">
            <AbsencesByStudent course={course} students={students} selection={selection} isPane />
          </GroupingPane>
        }
        right={
          <GroupingPane grouping="date">
            <AbsencesByDate course={course} students={students} isPane />
          </GroupingPane>
        }
      />
    );
  }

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
        <AbsencesByStudent course={course} students={students} selection={selection} />
      ) : (
        <AbsencesByDate course={course} students={students} onSelectStudents={() => setGrouping("student")} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grouping: { maxWidth: MAX_FORM_WIDTH },
});
