import { View } from "react-native";

import { Text } from "../../components";
import { useTranslation } from "../../i18n";
import { createThemedStyles, radii } from "../../theme";
import { MAX_SEAT_FONT_SCALE } from "./roomLayout";

export function FrontMarker() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.marker}>
      <Text variant="label" color="textSecondary" align="center" maxFontSizeMultiplier={MAX_SEAT_FONT_SCALE}>
        {t("seating.room.front")}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  marker: {
    width: "55%",
    maxWidth: 320,
    alignSelf: "center",
    paddingVertical: 6,
    borderRadius: radii.badge,
    backgroundColor: colors.border,
  },
}));
