import { useDeferredValue, useMemo } from "react";

import { Banner, Screen, ScrollContent, StackHeader } from "../../components";
import { useCourse } from "../../hooks/useCourse";
import { useCourseStudents } from "../../hooks/useCourseStudents";
import { usePlan } from "../../hooks/usePlan";
import { useTranslation } from "../../i18n";
import { PlanEditor } from "./editor/PlanEditor";
import { useRoomHistory } from "./editor/useRoomHistory";
import { MissingPlanScreen } from "./MissingPlanScreen";
import { RoomPreview } from "./RoomPreview";
import { listSeatableStudents } from "./seatNames";

/** A change is saved during the tap or drop. Its render is deferred, so that input can interrupt it. */
function EditablePlan({ plan, courseName, students }) {
  const { changeRoom, undoChange, canUndo } = useRoomHistory(plan, students);
  const deferredPlan = useDeferredValue(plan);
  const deferredCanUndo = useDeferredValue(canUndo);
  return (
    <PlanEditor
      plan={deferredPlan}
      courseName={courseName}
      students={students}
      canUndo={deferredCanUndo}
      changeRoom={changeRoom}
      undoChange={undoChange}
    />
  );
}

function CoursePlan({ plan }) {
  const { t, formatCourseName } = useTranslation();
  const course = useCourse(plan.courseId);
  const courseStudents = useCourseStudents(plan.courseId);
  const students = useMemo(() => listSeatableStudents(courseStudents), [courseStudents]);
  const courseName = formatCourseName(course);
  if (!course.isFlagged) return <EditablePlan key={plan.id} plan={plan} courseName={courseName} students={students} />;

  return (
    <Screen>
      <StackHeader title={plan.name} subtitle={courseName} />
      <ScrollContent>
        <Banner tone="neutral" icon="lock-closed-outline" message={t("seating.readOnly")} />
        <RoomPreview room={plan} students={students} />
      </ScrollContent>
    </Screen>
  );
}

export function PlanScreen({ planId }) {
  const plan = usePlan(planId);
  return plan ? <CoursePlan plan={plan} /> : <MissingPlanScreen />;
}
