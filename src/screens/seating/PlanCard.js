import { StyleSheet, View } from "react-native";

import { Card, IconButton, IconSquare, Text, Touchable } from "../../components";
import { useCourse } from "../../hooks/useCourse";
import { useCourseStudents } from "../../hooks/useCourseStudents";
import { useTranslation } from "../../i18n";
import { MIN_TOUCH_SIZE, spacing, useTheme } from "../../theme";
import { getSubjectAppearance } from "../courses/subjectAppearance";
import { openPlan } from "./navigation";
import { formatSeatedCount } from "./planTexts";
import { RoomThumbnail } from "./RoomThumbnail";

const THUMBNAIL_HEIGHT = 116;

export function PlanCard({ plan, onOpenMenu }) {
  const { t, formatCourseName } = useTranslation();
  const course = useCourse(plan.courseId);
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
        <RoomThumbnail room={plan} accent={accent} style={styles.thumbnail} />
        <View style={styles.texts}>
          <Text variant="rowTitle" numberOfLines={2} style={styles.name}>
            {plan.name}
          </Text>
          {details.map((detail) => (
            <Text key={detail} variant="metadata" color="textSubtle" numberOfLines={1}>
              {detail}
            </Text>
          ))}
        </View>
        {plan.dirty && (
          <View style={styles.pendingMark}>
            <IconSquare icon="cloud-upload-outline" tone="pending" size={26} />
          </View>
        )}
      </Touchable>
      {!course.isFlagged && (
        <IconButton
          icon="ellipsis-horizontal"
          size={18}
          color="textSecondary"
          label={t("seating.menu.open", { name: plan.name })}
          onPress={() => onOpenMenu(plan)}
          style={styles.menuButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, padding: 0 },
  link: { flexGrow: 1 },
  thumbnail: { height: THUMBNAIL_HEIGHT, padding: spacing.lg },
  texts: { padding: spacing.md },
  name: { marginRight: MIN_TOUCH_SIZE - spacing.lg, marginBottom: 2 },
  pendingMark: { position: "absolute", top: spacing.sm, right: spacing.sm },
  menuButton: { position: "absolute", top: THUMBNAIL_HEIGHT, right: 0 },
});
