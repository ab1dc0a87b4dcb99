import { useMemo } from "react";

import { Banner, Screen, ScrollContent, StackHeader } from "../../components";
import { useCourse } from "../../hooks/useCourse";
import { useCourseStudents } from "../../hooks/useCourseStudents";
import { usePlan } from "../../hooks/usePlan";
import { useTranslation } from "../../i18n";
import { PlanEditor } from "./editor/PlanEditor";
import { MissingPlanScreen } from "./MissingPlanScreen";
import { RoomPreview } from "./RoomPreview";
import { listSeatableStudents } from "./seatNames";

function CoursePlan({ plan }) {
  const { t, formatCourseName } = useTranslation();
  const course = useCourse(plan.courseId);
  const courseStudents = useCourseStudents(plan.courseId);
  const students = useMemo(() => listSeatableStudents(courseStudents), [courseStudents]);
  if (!course.isFlagged) return <PlanEditor key={plan.id} plan={plan} course={course} students={students} />;

  return (
    <Screen>
      <StackHeader title={plan.name} subtitle={formatCourseName(course)} />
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
