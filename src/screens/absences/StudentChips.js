import { View } from "react-native";

import { Avatar, Text } from "../../components";
import { formatFullName } from "../../domain/names";
import { createThemedStyles, spacing } from "../../theme";

export function StudentChips({ students }) {
  const styles = useStyles();
  return (
    <View style={styles.chips}>
      {students.map((student) => (
        <View key={student.id} style={styles.chip}>
          <Avatar student={student} size={32} />
          <Text variant="rowTitle" style={styles.name}>
            {formatFullName(student)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  chip: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.xs,
    paddingRight: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: spacing.xl,
    backgroundColor: colors.surface,
  },
  name: { flexShrink: 1 },
}));
