import { SwitchRow, TextField } from "../../components";
import { MAX_ABSENCE_NOTE_LENGTH } from "../../domain/limits";
import { useTranslation } from "../../i18n";
import { DateField } from "../courses/DateField";
import { RecordFormScreen } from "../courses/RecordFormScreen";
import { HoursField } from "./HoursField";
import { SameDayEntries } from "./SameDayEntries";
import { StudentChips } from "./StudentChips";
import { useAbsenceForm } from "./useAbsenceForm";

export function AbsenceForm({ course, students, absence }) {
  const { t, formatCourseName } = useTranslation();
  const { values, errors, updateValues, saveForm, deleteRecord } = useAbsenceForm({ course, students, absence });
  const isOfOtherCourse = absence !== undefined && absence.courseId !== course.id;

  return (
    <RecordFormScreen
      title={absence ? t("absences.edit") : t("absences.record", { count: students.length })}
      subtitle={isOfOtherCourse ? absence.courseName : formatCourseName(course)}
      fieldErrors={errors}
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
      <HoursField
        value={values.hoursText}
        isInvalid={"hours" in errors}
        onChange={(hoursText) => updateValues({ hoursText })}
      />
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
