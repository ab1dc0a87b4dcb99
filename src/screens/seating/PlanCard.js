import { StyleSheet, View } from "react-native";

import { Badge, Card, IconButton, Text, Touchable } from "../../components";
import { useCourse } from "../../hooks/useCourse";
import { useCourseStudents } from "../../hooks/useCourseStudents";
import { useLayout } from "../../hooks/useLayout";
import { useTranslation } from "../../i18n";
import { MIN_TOUCH_SIZE, spacing, useTheme } from "../../theme";
import { getSubjectAppearance } from "../courses/subjectAppearance";
import { openPlan } from "./navigation";
import { formatSeatedCount } from "./planTexts";
import { RoomThumbnail } from "./RoomThumbnail";

const THUMBNAIL_HEIGHT = { phone: 116, tablet: 168 };

export function PlanCard({ plan, onOpenMenu }) {
  const { t, formatCourseName } = useTranslation();
  const course = useCourse(plan.courseId);
  const thumbnailHeight = THUMBNAIL_HEIGHT[useLayout().isTablet ? "tablet" : "phone"];
  const { accent } = getSubjectAppearance(useTheme(), course.subject);
  const students = useCourseStudents(plan.courseId).filter((student) => !student.isFlagged);
  const details = [
    formatCourseName(course),
    formatSeatedCount(plan, students, t),
    plan.sharedFrom && t("seating.incoming.from", { name: plan.sharedFrom }),
  ].filter(Boolean);
  const pendingLabel = plan.dirty && t("seating.notSynced");

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={[plan.name, ...details, pendingLabel].filter(Boolean).join(", ")}
        onPress={() => openPlan(plan.id)}
        style={styles.link}
      >
        <RoomThumbnail room={plan} accent={accent} style={[styles.thumbnail, { height: thumbnailHeight }]} />
        <View style={styles.texts}>
          <Text variant="rowTitle" numberOfLines={2} style={styles.name}>
            {plan.name}
          </Text>
          {details.map((detail) => (
            <Text key={detail} variant="metadata" color="textSubtle" numberOfLines={1}>
              {detail}
            </Text>
          ))}
          {pendingLabel && (
            <Badge tone="pending" icon="cloud-upload-outline" label={pendingLabel} style={styles.badge} />
          )}
        </View>
      </Touchable>
      {!course.isFlagged && (
        <IconButton
          icon="ellipsis-horizontal"
          size={18}
          color="textSecondary"
          label={t("seating.menu.open", { name: plan.name })}
          onPress={() => onOpenMenu(plan.id)}
          style={[styles.menuButton, { top: thumbnailHeight }]}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, padding: 0 },
  link: { flexGrow: 1 },
  thumbnail: { padding: spacing.lg },
  texts: { padding: spacing.md },
  name: { marginRight: MIN_TOUCH_SIZE - spacing.lg, marginBottom: 2 },
  badge: { alignSelf: "flex-start", marginTop: spacing.sm },
  menuButton: { position: "absolute", right: 0 },
});
