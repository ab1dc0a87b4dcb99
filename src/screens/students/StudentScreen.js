import { useState } from "react";

import { Screen, ScrollContent, StackHeader } from "../../components";
import { formatFullName } from "../../domain/names";
import { useGradebook } from "../../hooks/useGradebook";
import { useLayout } from "../../hooks/useLayout";
import { MissingRecord } from "../courses/MissingRecord";
import { StudentDetails } from "./StudentDetails";

// The scroll offset at which the name below the photo has left the screen.
const NAME_HIDDEN_OFFSET = 120;
const MAX_TWO_COLUMN_WIDTH = 1120;

export function StudentScreen({ courseId, studentId }) {
  const { isWide } = useLayout();
  const gradebook = useGradebook(courseId);
  const [isNameHidden, setIsNameHidden] = useState(false);
  const student = gradebook?.students.find(({ id }) => id === studentId);
  if (!student) return <MissingRecord />;

  return (
    <Screen>
      <StackHeader title={isNameHidden && formatFullName(student)} />
      <ScrollContent
        maxWidth={isWide ? MAX_TWO_COLUMN_WIDTH : undefined}
        scrollEventThrottle={16}
        onScroll={(event) => setIsNameHidden(event.nativeEvent.contentOffset.y > NAME_HIDDEN_OFFSET)}
      >
        <StudentDetails gradebook={gradebook} student={student} hasTwoColumns={isWide} />
      </ScrollContent>
    </Screen>
  );
}
