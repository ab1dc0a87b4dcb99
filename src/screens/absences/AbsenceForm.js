import { StyleSheet, View } from "react-native";

import { SegmentedControl, SwitchRow, TextField } from "../../components";
import { MAX_ABSENCE_HOURS, MAX_ABSENCE_NOTE_LENGTH } from "../../domain/limits";
import { useTranslation } from "../../i18n";
import { spacing } from "../../theme";
import { DateField } from "../courses/DateField";
import { RecordFormScreen } from "../courses/RecordFormScreen";
import { SameDayEntries } from "./SameDayEntries";
import { StudentChips } from "./StudentChips";
import { useAbsenceForm } from "./useAbsenceForm";

const COMMON_HOURS = ["1", "2", "4", "6"];

export function AbsenceForm({ course, students, absence }) {
  const { t, formatCourseName } = useTranslation();
  const { values, errors, updateValues, saveForm, deleteRecord } = useAbsenceForm({ course, students, absence });
  const isOfOtherCourse = absence !== undefined && absence.courseId !== course.id;

  return (
    <RecordFormScreen
      title={absence ? t("absences.edit") : t("absences.record", { count: students.length })}
      subtitle={isOfOtherCourse ? absence.courseName : formatCourseName(course)}
      onSave={saveForm}
      onDelete={absence && deleteRecord}
    >
      <StudentChips students={students} />
      <DateField value={values.date} isInvalid={"date" in errors} onChange={(date) => updateValues({ date })} />
      {students.map((student) => (
        <SameDayEntries
          key={student.id}
          termId={course.termId}
          student={student}
          date={values.date}
          editedAbsenceId={absence?.id}
        />
      ))}
      <View style={styles.hours}>
        <TextField
          label={t("absences.fields.hours")}
          value={values.hoursText}
          onChangeText={(hoursText) => updateValues({ hoursText })}
          error={errors.hours && t("absences.errors.hours", { maxHours: MAX_ABSENCE_HOURS })}
          inputMode="numeric"
          selectTextOnFocus
        />
        <SegmentedControl
          label={t("absences.fields.commonHours")}
          options={COMMON_HOURS.map((hours) => ({ value: hours, label: t("absences.hours", { hours }) }))}
          value={values.hoursText}
          onChange={(hoursText) => updateValues({ hoursText })}
        />
      </View>
      <SwitchRow
        label={t("absences.excused")}
        value={values.excused}
        onValueChange={(excused) => updateValues({ excused })}
      />
      <TextField
        label={t("absences.fields.note")}
        value={values.note}
        onChangeText={(note) => updateValues({ note })}
        error={errors.note && t("absences.errors.note", { maxLength: MAX_ABSENCE_NOTE_LENGTH })}
        hint={t("absences.fields.noteHint")}
        lengthLimit={MAX_ABSENCE_NOTE_LENGTH}
        multiline
      />
    </RecordFormScreen>
  );
}

const styles = StyleSheet.create({
  hours: { gap: spacing.sm },
});
