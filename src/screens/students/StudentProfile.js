import { StyleSheet, View } from "react-native";

import { Avatar, Badge, Text } from "../../components";
import { formatFullName } from "../../domain/names";
import { useExposure } from "../../hooks/useExposure";
import { useTranslation } from "../../i18n";
import { spacing } from "../../theme";
import { LeftCourseBadge } from "./LeftCourseBadge";

export function StudentProfile({ student }) {
  const { t, formatDate } = useTranslation();
  const exposure = useExposure();
  const facts = [
    student.classLabel && t("common.className", { name: student.classLabel }),
    student.dateOfBirth && t("students.born", { date: formatDate(student.dateOfBirth) }),
  ];

  return (
    <View testID="student-profile" style={styles.profile}>
      <Avatar student={student} size={88} />
      <View>
        <Text role="heading" variant="title" align="center">
          {formatFullName(student)}
        </Text>
        <Text variant="metadata" color="textSecondary" align="center">
          {facts.filter(Boolean).join(" · ")}
        </Text>
      </View>
      {student.isFlagged && <LeftCourseBadge />}
      {!exposure.photos && (
        <Badge icon="eye-off-outline" label={`${t("students.photo")}: ${t("students.notShared")}`} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  profile: { alignItems: "center", gap: spacing.sm, marginBottom: spacing.xs },
});
