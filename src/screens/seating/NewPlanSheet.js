import { useState } from "react";

import { Field, SelectField } from "../../components";
import { createRoom, suggestRoomSize } from "../../domain/seating";
import { useTranslation } from "../../i18n";
import { openPlan } from "./navigation";
import { PlanNameSheet } from "./PlanNameSheet";
import { formatCapacity } from "./planTexts";
import { RoomSizeFields } from "./RoomSizeFields";

export function NewPlanSheet({ courses, onClose }) {
  const { t, formatCourseName } = useTranslation();
  const [chosenCourseId, setChosenCourseId] = useState(null);
  const [chosenSize, setChosenSize] = useState(null);
  const course = courses.find(({ id }) => id === chosenCourseId) ?? courses[0];
  const size = chosenSize ?? suggestRoomSize(course.studentCount);
  const plan = { ...createRoom(size.rows, size.cols), courseId: course.id, name: "", sharedFrom: null };

  function handleSaved(planId) {
    onClose();
    openPlan(planId);
  }

  return (
    <PlanNameSheet
      title={t("seating.newPlan")}
      submitLabel={t("seating.form.create")}
      plan={plan}
      onSaved={handleSaved}
      onClose={onClose}
    >
      <SelectField
        label={t("seating.form.course")}
        options={courses.map((option) => ({ value: option.id, label: formatCourseName(option) }))}
        value={course.id}
        onChange={setChosenCourseId}
      />
      <Field hint={formatCapacity(plan.seats.length, course.studentCount, t)}>
        <RoomSizeFields size={size} onResize={(transformSize) => setChosenSize(transformSize(size))} />
      </Field>
    </PlanNameSheet>
  );
}
