import { useSnackbar } from "../../components";
import { parseHours, validateAbsence } from "../../domain/absences";
import { getTodayDate } from "../../domain/dates";
import { useEditActions } from "../../hooks/useEditActions";
import { useTranslation } from "../../i18n";
import { useRecordForm } from "../courses/useRecordForm";

function getDefaultValues(absence) {
  const { date, hours, excused, note } = absence ?? { date: getTodayDate(), hours: 1, excused: false, note: "" };
  return { date, hoursText: String(hours), excused, note };
}

function parseValues({ date, hoursText, excused, note }) {
  return { date, hours: parseHours(hoursText), excused, note: note.trim() };
}

/** Edits `absence`, or without one records an absence for each of `students`. */
export function useAbsenceForm({ course, students, absence }) {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  const { saveAbsences, deleteAbsences } = useEditActions();
  const form = useRecordForm(getDefaultValues(absence), (values) => validateAbsence(parseValues(values)));
  const restoreAbsence = () => saveAbsences([absence]);

  async function createAbsences(fields) {
    const ids = await saveAbsences(students.map(({ id }) => ({ ...fields, courseId: course.id, studentId: id })));
    showSnackbar({ message: t("absences.recorded", { count: ids.length }), onUndo: () => deleteAbsences(ids) });
  }

  async function updateAbsence(fields) {
    await saveAbsences([{ ...absence, ...fields, original: absence }]);
    showSnackbar({ message: t("absences.updated"), onUndo: restoreAbsence });
  }

  async function saveForm() {
    if (!form.checkValidity()) return;
    const fields = parseValues(form.values);
    await (absence ? updateAbsence(fields) : createAbsences(fields));
    form.leaveScreen();
  }

  async function deleteRecord() {
    await deleteAbsences([absence.id]);
    showSnackbar({ message: t("absences.deleted"), onUndo: restoreAbsence });
    form.leaveScreen();
  }

  return { ...form, saveForm, deleteRecord };
}
