import { useState } from "react";

import { useSnackbar } from "../../../components";
import { rankTargetCourses, retainStudents } from "../../../domain/seating";
import { useEditActions } from "../../../hooks/useEditActions";
import { useGradebooks } from "../../../hooks/useGradebooks";
import { useTerms } from "../../../hooks/useTerms";
import { useTranslation } from "../../../i18n";
import { createPlanPayload } from "../planPayload";

/**
 * `targets` are the selected term's courses for which `share` can be accepted. `target` is the chosen one, by default
 * the one with most students in common. onAccept runs before the share is removed.
 */
export function useShareAcceptance(share, onAccept) {
  const { t, formatCourseName } = useTranslation();
  const { selectedTerm } = useTerms();
  const { acceptShare } = useEditActions();
  const { showSnackbar, showError } = useSnackbar();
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
    onAccept();
    acceptShare(share.id, createPlanPayload({ ...room, courseId: course.id, sharedFrom: share.fromTeacherName })).then(
      () => showSnackbar({ message }),
      showError,
    );
  }

  return { targets, target, chooseCourse, acceptPlan };
}
