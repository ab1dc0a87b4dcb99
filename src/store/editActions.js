import { AppError } from "../domain/errors";
import {
  createAbsenceEdit,
  createDeleteEdit,
  createGradeEdit,
  createOfferEdit,
  createPlanEdit,
  createReapplyEdit,
  createShareAnswerEdit,
  createWarningEdit,
} from "../domain/sync/edits";
import { listRefusedChanges } from "../domain/view/queueItems";

/** Each action shows at once, is stored in one transaction, and rejects with an AppError if it is refused. */
export function createEditActions({ dataStore, random }) {
  const { saveEdits, discardChanges, restoreChange } = dataStore.getState();
  const getView = () => dataStore.getState().view;
  const assignId = (input) => ({ ...input, id: input.id ?? random.createUuid() });
  const findLateConflict = (changeId) => getView().lateConflicts.find(({ id }) => id === changeId);

  /** Resolves to the record IDs of the edits that createEdits(view) returns. */
  async function submitEdits(createEdits) {
    const createdAt = new Date().toISOString();
    const edits = createEdits(getView()).map((edit) => ({ ...edit, id: random.createUuid(), createdAt }));
    await saveEdits(edits);
    return edits.map((edit) => edit.recordId);
  }

  async function submitEdit(createEdit) {
    const [recordId] = await submitEdits((view) => [createEdit(view)]);
    return recordId;
  }

  async function reapplyChanges(changeIds) {
    // A second tap finds its changes already resolved.
    const refusedChanges = listRefusedChanges(getView()).filter(({ id }) => changeIds.includes(id));
    if (refusedChanges.length === 0) return;
    await submitEdits((view) =>
      refusedChanges.flatMap((change) => [
        createReapplyEdit(view, change),
        ...(change.isLate ? [createDeleteEdit(view, "lateConflict", change.id)] : []),
      ]),
    );
  }

  return {
    reapplyChanges,
    reapplyChange: (changeId) => reapplyChanges([changeId]),
    setPartialGrade: ({ columnId, studentId, value }) =>
      submitEdit((view) => createGradeEdit(view, "partialGrade", { parentId: columnId, studentId, value })),
    setReportGrades: (courseId, grades) =>
      submitEdits((view) =>
        grades.map((grade) => createGradeEdit(view, "reportGrade", { ...grade, parentId: courseId })),
      ),
    saveAbsences: (absences) =>
      submitEdits((view) => absences.map((absence) => createAbsenceEdit(view, assignId(absence)))),
    deleteAbsences: (ids) => submitEdits((view) => ids.map((id) => createDeleteEdit(view, "absence", id))),
    saveWarning: (warning) => submitEdit((view) => createWarningEdit(view, assignId(warning))),
    deleteWarning: (id) => submitEdit((view) => createDeleteEdit(view, "warning", id)),
    savePlan: (plan) => submitEdit((view) => createPlanEdit(view, assignId(plan))),
    sharePlan: (offer) => submitEdit((view) => createOfferEdit(view, { ...offer, shareId: random.createUuid() })),
    declineShare: (shareId) => submitEdit((view) => createShareAnswerEdit(view, shareId, "declined")),

    async acceptShare(shareId, planPayload) {
      const [planId] = await submitEdits((view) => [
        createPlanEdit(view, { ...planPayload, id: random.createUuid() }),
        createShareAnswerEdit(view, shareId, "accepted"),
      ]);
      return planId;
    },

    async deletePlan(planId) {
      await submitEdit((view) => createDeleteEdit(view, "seatingPlan", planId));
      const offers = getView().changes.filter(({ payload, state }) => payload?.planId === planId && state !== "sent");
      if (offers.length > 0) await discardChanges(offers.map((offer) => offer.id));
    },

    async discardChange(changeId) {
      if (findLateConflict(changeId)) await submitEdit((view) => createDeleteEdit(view, "lateConflict", changeId));
      else await discardChanges([changeId]);
    },

    /** Undoes discardChange for an item of the queue. */
    async restoreChange({ change }) {
      if (!change.isLate) return restoreChange(change);
      const resolution = getView().changes.find(({ recordId }) => recordId === change.id);
      if (!resolution) throw new AppError("change_in_flight", { changeId: change.id });
      return discardChanges([resolution.id]);
    },
  };
}
