import { Banner, RowGroup, SelectField, TextField } from "../../components";
import { formatGrade, listGradeValues } from "../../domain/grades";
import { summarizeStudent } from "../../domain/gradeSummary";
import { MAX_WARNING_REASON_LENGTH } from "../../domain/limits";
import { useTranslation } from "../../i18n";
import { DateField } from "../courses/DateField";
import { RecordFormScreen } from "../courses/RecordFormScreen";
import { StudentRow } from "../students/StudentRow";
import { describeResults } from "./describeResults";
import { useWarningForm } from "./useWarningForm";

/** Worst first, because a warning is about a failing grade. */
function listGradeOptions(gradeScale) {
  return listGradeValues(gradeScale)
    .reverse()
    .map((value) => ({ value, label: formatGrade(value) }));
}

export function WarningForm({ openedGradebook, student, warning }) {
  const translation = useTranslation();
  const { t } = translation;
  const form = useWarningForm({ openedGradebook, student, warning });
  const { values, errors, updateValues, gradebook } = form;
  const { gradeScale } = gradebook.course;

  return (
    <RecordFormScreen
      title={t(warning ? "warnings.edit" : "warnings.create")}
      subtitle={warning && gradebook.course.name}
      fieldErrors={errors}
      onSave={form.saveForm}
      onDelete={warning && form.deleteRecord}
    >
      <RowGroup>
        <StudentRow
          student={student}
          subtitle={describeResults(summarizeStudent(gradebook, student.id), gradeScale, translation)}
        />
      </RowGroup>
      {!warning && (
        <SelectField
          label={t("warnings.fields.subject")}
          options={form.targets.map(({ course }) => ({ value: course.id, label: course.name }))}
          value={values.courseId}
          onChange={form.selectCourse}
        />
      )}
      <SelectField
        label={t(`warnings.fields.grade.${gradeScale}`)}
        options={listGradeOptions(gradeScale)}
        value={values.grade}
        onChange={(grade) => updateValues({ grade })}
        error={errors.grade && t("warnings.errors.grade")}
      />
      <DateField value={values.date} isInvalid={"date" in errors} onChange={(date) => updateValues({ date })} />
      <TextField
        label={t("warnings.fields.reason")}
        value={values.reason}
        onChangeText={(reason) => updateValues({ reason })}
        error={errors.reason && t("warnings.errors.reason", { maxLength: MAX_WARNING_REASON_LENGTH })}
        lengthLimit={MAX_WARNING_REASON_LENGTH}
        multiline
      />
      <Banner tone="neutral" message={t("warnings.formNote")} />
    </RecordFormScreen>
  );
}
