import { useConfirmation, useSnackbar } from "../../components";
import { getTodayDate } from "../../domain/dates";
import { summarizeStudent } from "../../domain/gradeSummary";
import { formatFullName } from "../../domain/names";
import { listWarningTargets, suggestWarningGrade, validateWarning } from "../../domain/warnings";
import { useEditActions } from "../../hooks/useEditActions";
import { useGradebooks } from "../../hooks/useGradebooks";
import { useWarnings } from "../../hooks/useWarnings";
import { useTranslation } from "../../i18n";
import { useRecordForm } from "../courses/useRecordForm";

function getSubjectValues(gradebook, studentId) {
  const { id: courseId, gradeScale } = gradebook.course;
  return { courseId, grade: suggestWarningGrade(summarizeStudent(gradebook, studentId), gradeScale) };
}

function parseValues(values) {
  return { ...values, reason: values.reason.trim() };
}

/** Edits `warning`, or without one creates a warning. `openedGradebook` is that of the course it was opened from. */
export function useWarningForm({ openedGradebook, student, warning }) {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  const requestConfirmation = useConfirmation();
  const { saveWarning, deleteWarning } = useEditActions();
  const gradebooks = useGradebooks();
  const findGradebook = (courseId) => gradebooks.find(({ course }) => course.id === courseId) ?? openedGradebook;
  const form = useRecordForm(
    warning ?? {
      ...getSubjectValues(openedGradebook, student.id),
      studentId: student.id,
      date: getTodayDate(),
      reason: "",
    },
    (values) => validateWarning(parseValues(values), findGradebook(values.courseId).course.gradeScale),
  );
  const gradebook = findGradebook(form.values.courseId);
  const hasWarning = useWarnings(form.values.courseId).some(({ studentId }) => studentId === student.id);
  const restoreWarning = () => saveWarning(warning);

  function confirmSecondWarning() {
    return requestConfirmation({
      title: t("warnings.second.title"),
      message: t("warnings.second.message", { name: formatFullName(student), courseName: gradebook.course.name }),
      confirmLabel: t("warnings.second.confirm"),
    });
  }

  async function saveForm() {
    if (!form.checkValidity()) return;
    if (!warning && hasWarning && !(await confirmSecondWarning())) return;
    const id = await saveWarning(parseValues(form.values));
    showSnackbar({ message: t("warnings.saved"), onUndo: warning ? restoreWarning : () => deleteWarning(id) });
    form.leaveScreen();
  }

  async function deleteRecord() {
    await deleteWarning(warning.id);
    showSnackbar({ message: t("warnings.deleted"), onUndo: restoreWarning });
    form.leaveScreen();
  }

  return {
    ...form,
    gradebook,
    targets: listWarningTargets(gradebooks, gradebook.course.termId, student.id),
    selectCourse: (courseId) => form.updateValues(getSubjectValues(findGradebook(courseId), student.id)),
    saveForm,
    deleteRecord,
  };
}
