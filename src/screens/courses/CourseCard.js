import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { Badge, Icon, IconSquare, PendingBadge, ProgressBar, RefusedBadge, Text, Touchable } from "../../components";
import { useTranslation } from "../../i18n";
import { radii, spacing, useTheme } from "../../theme";
import { getSubjectAppearance } from "./subjectAppearance";
import { useRefusedCount } from "./useRefusedCount";

/** In a list beside its detail, isSelected is a boolean. Elsewhere it is undefined, and the card has a chevron. */
export const CourseCard = memo(function CourseCard({ course, isSelected, onOpen }) {
  const { t, formatCourseName } = useTranslation();
  const { icon, accent } = getSubjectAppearance(useTheme(), course.subject);
  const { studentCount, reportGradeCount, pendingCount } = course;
  const refusedCount = useRefusedCount([course]);
  const isPane = isSelected !== undefined;
  const isClass = course.subject === null;
  const facts = [
    isClass && !isPane && t("courses.yourClass"),
    t("courses.studentCount", { count: studentCount }),
    !isClass && course.gradeScale === "points0to15" && t("courses.points"),
  ].filter(Boolean);
  const hasProgress = !isClass && !course.isFlagged && studentCount > 0;
  const progressText = t("courses.reportGradeProgress", { reportGradeCount, count: studentCount });
  const labelParts = [
    formatCourseName(course),
    ...(course.isFlagged ? [t("courses.flagged.badge")] : facts),
    pendingCount > 0 && t("common.pendingCount", { count: pendingCount }),
    refusedCount > 0 && t("common.refusedCount", { count: refusedCount }),
    hasProgress && progressText,
  ];
  const accentStyle = {
    backgroundColor: accent.tint,
    borderColor: isSelected ? accent.solid : accent.border,
    borderTopColor: accent.solid,
    boxShadow: isSelected ? `0 0 0 1px ${accent.solid}` : undefined,
  };

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(", ")}
      aria-expanded={isSelected}
      onPress={() => onOpen(course.id)}
      style={[styles.card, accentStyle]}
    >
      <View style={styles.row}>
        <IconSquare icon={icon} solidColor={accent.solid} />
        <View style={[styles.wrappingRow, styles.details]}>
          <View style={styles.titles}>
            <Text variant="headerTitle" weight="semibold" numberOfLines={4}>
              {formatCourseName(course)}
            </Text>
            {!course.isFlagged && (
              <Text variant="metadata" color="textSecondary">
                {facts.join(" · ")}
              </Text>
            )}
          </View>
          {pendingCount + refusedCount > 0 && (
            <View style={styles.badges}>
              <PendingBadge count={pendingCount} />
              <RefusedBadge count={refusedCount} />
            </View>
          )}
        </View>
        {!isPane && <Icon name="chevron-forward" size={18} color="textSecondary" />}
      </View>
      {course.isFlagged && (
        <Badge tone="error" icon="flag-outline" label={t("courses.flagged.badge")} style={styles.flag} />
      )}
      {hasProgress && (
        <View aria-hidden style={styles.wrappingRow}>
          <ProgressBar
            label={progressText}
            progress={reportGradeCount / studentCount}
            color={accent.text}
            trackColor={accent.border}
            style={styles.progressBar}
          />
          <View style={styles.progressLabel}>
            {reportGradeCount === studentCount && <Icon name="checkmark-circle" size={16} color="success" />}
            <Text variant="label" weight="regular" color="textSecondary" style={styles.progressText}>
              {progressText}
            </Text>
          </View>
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: "space-between",
    gap: spacing.md,
    padding: 14,
    borderWidth: 1,
    borderTopWidth: 3,
    borderRadius: radii.card,
  },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  wrappingRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  details: { flex: 1 },
  titles: { flexGrow: 1, flexShrink: 1 },
  badges: { flexShrink: 1, flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
  flag: { alignSelf: "flex-start" },
  progressLabel: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: spacing.xs },
  progressText: { flexShrink: 1 },
  progressBar: { flexGrow: 1, flexBasis: 40 },
});
