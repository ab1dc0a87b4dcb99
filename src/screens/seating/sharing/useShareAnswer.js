import { useState } from "react";

import { useConfirmation, useSnackbar } from "../../../components";
import { rankTargetCourses, retainStudents } from "../../../domain/seating";
import { useEditActions } from "../../../hooks/useEditActions";
import { useGradebooks } from "../../../hooks/useGradebooks";
import { useTerms } from "../../../hooks/useTerms";
import { useTranslation } from "../../../i18n";
import { createPlanPayload } from "../planPayload";

/**
 * The teacher's answer to a share. `targets` are the selected term's courses, and `target` is the chosen one, at first
 * the one with most students in common. onAnswer runs before the share disappears.
 */
export function useShareAnswer(share, onAnswer) {
  const { t, formatCourseName } = useTranslation();
  const { selectedTerm } = useTerms();
  const { acceptShare, declineShare } = useEditActions();
  const { showSnackbar, showError } = useSnackbar();
  const requestConfirmation = useConfirmation();
  const [chosenCourseId, chooseCourse] = useState(null);
  const rosters = useGradebooks()
    .filter(({ course }) => course.termId === selectedTerm?.id && !course.isFlagged)
    .map(({ course, students }) => ({ course, students: students.filter((student) => !student.isFlagged) }));
  const targets = rankTargetCourses(share, rosters);
  const target = targets.find(({ course }) => course.id === chosenCourseId) ?? targets[0];

  function acceptPlan() {
    const { course, students } = target;
    const room = retainStudents(
      share,
      students.map((student) => student.id),
    );
    const message = t("seating.incoming.accepted", { name: share.name, courseName: formatCourseName(course) });
    onAnswer?.();
    acceptShare(share.id, createPlanPayload({ ...room, courseId: course.id, sharedFrom: share.fromTeacherName })).then(
      () => showSnackbar({ message }),
      showError,
    );
  }

  async function declinePlan() {
    const isConfirmed = await requestConfirmation({
      title: t("seating.incoming.declineTitle", { name: share.name }),
      message: t("seating.incoming.declineMessage", { name: share.fromTeacherName }),
      confirmLabel: t("seating.incoming.declineConfirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onAnswer?.();
    declineShare(share.id).catch(showError);
  }

  return { targets, target, chooseCourse, acceptPlan, declinePlan };
}
