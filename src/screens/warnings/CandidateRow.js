import { Badge, Icon } from "../../components";
import { summarizeStudent } from "../../domain/gradeSummary";
import { formatFullName } from "../../domain/names";
import { canCreateWarning, isAtRisk } from "../../domain/warnings";
import { useTranslation } from "../../i18n";
import { openNewWarning } from "../courses/navigation";
import { StudentRow } from "../students/StudentRow";
import { describeResults } from "./describeResults";

/** A student's results. While the course accepts warnings, the row opens a new one. */
export function CandidateRow({ gradebook, student, hasWarning }) {
  const translation = useTranslation();
  const { t } = translation;
  const { course } = gradebook;
  const summary = summarizeStudent(gradebook, student.id);
  const subtitle = [describeResults(summary, course.gradeScale, translation), hasWarning && t("warnings.warned")]
    .filter(Boolean)
    .join(" · ");
  if (!canCreateWarning(course, student)) return <StudentRow student={student} subtitle={subtitle} />;

  const needsWarning = isAtRisk(summary, course.gradeScale) && !hasWarning;
  return (
    <StudentRow
      student={student}
      subtitle={subtitle}
      aria-label={`${t("warnings.createFor", { name: formatFullName(student) })}, ${subtitle}`}
      trailing={
        needsWarning ? (
          <Badge tone="error" label={t("warnings.warn")} />
        ) : (
          <Icon name="add-circle-outline" size={22} color="textSubtle" />
        )
      }
      hasChevron={false}
      onPress={() => openNewWarning(course.id, student.id)}
    />
  );
}
