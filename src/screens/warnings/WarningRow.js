import { Badge, ListRow, Text } from "../../components";
import { formatGrade } from "../../domain/grades";
import { useTranslation } from "../../i18n";
import { BadgeRow } from "../courses/BadgeRow";
import { openWarning } from "../courses/navigation";
import { StatusBadge } from "../courses/StatusBadge";

/** The row shows the whole notice, so one that is read-only opens nothing. Without `title` its facts are the title. */
export function WarningRow({ warning, gradeScale, title, leading }) {
  const { t, formatDate } = useTranslation();
  const facts = [
    warning.grade === null
      ? t("warnings.setBySchool")
      : t(`warnings.gradeText.${gradeScale}`, { grade: formatGrade(warning.grade) }),
    warning.date && formatDate(warning.date),
  ];
  const factsText = facts.filter(Boolean).join(" · ");

  return (
    <ListRow
      title={title ?? factsText}
      subtitle={title && factsText}
      leading={leading}
      onPress={warning.isEditable ? () => openWarning(warning.courseId, warning.id) : undefined}
    >
      {warning.reason !== "" && (
        <Text variant="metadata" color="textSecondary">
          {warning.reason}
        </Text>
      )}
      <BadgeRow>
        {warning.status === "draft" && <StatusBadge status="pending" />}
        {warning.status === "synced" && <Badge icon="lock-closed-outline" label={t("warnings.synced")} />}
        {warning.issuedOn !== null && (
          <Badge
            tone="success"
            icon="mail-outline"
            label={t("warnings.issued", { date: formatDate(warning.issuedOn) })}
          />
        )}
        {!warning.isTransferable && <StatusBadge status="notTransferable" />}
      </BadgeRow>
    </ListRow>
  );
}
