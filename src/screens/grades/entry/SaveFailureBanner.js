import { Banner } from "../../../components";
import { formatFullName } from "../../../domain/names";
import { useTranslation } from "../../../i18n";
import { SegmentToolbar } from "../../courses/SegmentToolbar";

export function SaveFailureBanner({ failures, students, onRetry }) {
  const { t, formatError } = useTranslation();
  if (failures.length === 0) return null;
  const names = students
    .filter((student) => failures.some(({ edit }) => edit.studentId === student.id))
    .map(formatFullName)
    .join(", ");
  return (
    <SegmentToolbar>
      <Banner
        tone="error"
        message={`${t("grades.notSaved", { names })}\n${formatError(failures[0].error)}`}
        actionLabel={t("grades.retrySave")}
        onAction={onRetry}
      />
    </SegmentToolbar>
  );
}
