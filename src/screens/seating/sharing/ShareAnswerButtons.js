import { StyleSheet, View } from "react-native";

import { Button } from "../../../components";
import { useTranslation } from "../../../i18n";
import { spacing } from "../../../theme";

export function ShareAnswerButtons({ acceptLabel, canAccept = true, onAccept, onDecline, style }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.buttons, style]}>
      <Button variant="secondary" label={t("seating.incoming.decline")} onPress={onDecline} style={styles.button} />
      <Button label={acceptLabel} disabled={!canAccept} onPress={onAccept} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { minWidth: "40%", flexGrow: 1 },
});
