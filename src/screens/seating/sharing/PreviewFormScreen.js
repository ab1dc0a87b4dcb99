import { ScrollView, View } from "react-native";

import { FormScreen, Screen } from "../../../components";
import { useLayout } from "../../../hooks/useLayout";
import { createThemedStyles, spacing } from "../../../theme";
import { RoomPreview } from "../RoomPreview";

const FORM_WIDTH = 380;

/** A form with a preview of `room`: below the fields in `children`, or beside them in a wide window. */
export function PreviewFormScreen({ header, footer, room, students, children }) {
  const { isWide } = useLayout();
  const styles = useStyles();
  const preview = <RoomPreview room={room} students={students} />;

  if (!isWide) {
    return (
      <FormScreen header={header} footer={footer}>
        {children}
        {preview}
      </FormScreen>
    );
  }
  return (
    <Screen background="surface">
      {header}
      <View style={styles.columns}>
        <ScrollView style={styles.preview} contentContainerStyle={styles.content}>
          {preview}
        </ScrollView>
        <View style={styles.form}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
            {footer}
          </ScrollView>
        </View>
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  columns: { flex: 1, flexDirection: "row", borderTopWidth: 1, borderColor: colors.border },
  preview: { flex: 1, backgroundColor: colors.page },
  form: { width: FORM_WIDTH, borderLeftWidth: 1, borderColor: colors.border },
  content: { gap: spacing.lg, padding: spacing.lg },
}));
