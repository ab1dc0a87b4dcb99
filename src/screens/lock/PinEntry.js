import { useState } from "react";
import { View } from "react-native";

import { BrandMark, playLightHaptic, Screen, ScrollContent, Text } from "../../components";
import { PIN_LENGTH } from "../../domain/lockout";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useLayout } from "../../hooks/useLayout";
import { useTranslation } from "../../i18n";
import { createThemedStyles, radii, spacing } from "../../theme";
import { PinPad } from "./PinPad";

const MIN_REGULAR_HEIGHT = 800;

function PinDots({ digitCount }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t("lock.digitCount", { digitCount, pinLength: PIN_LENGTH })}
      style={styles.dots}
    >
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <View key={index} style={[styles.dot, index < digitCount && styles.filledDot]} />
      ))}
    </View>
  );
}

/** A screen that takes one PIN and passes it to the async onSubmit with the last digit. */
export function PinEntry({ title, subtitle, warning, disabled = false, onSubmit, footer }) {
  const { formatError } = useTranslation();
  const { height, isLandscape, isTablet } = useLayout();
  const styles = useStyles();
  const [pin, setPin] = useState("");
  const submission = useAsyncAction(onSubmit);
  const alertText = submission.error ? formatError(submission.error) : warning;
  const isCompact = height < MIN_REGULAR_HEIGHT;
  useAnnouncement(alertText);

  async function appendDigit(digit) {
    if (submission.isRunning) return;
    playLightHaptic();
    const enteredPin = pin + digit;
    setPin(enteredPin);
    if (enteredPin.length < PIN_LENGTH) return;
    await submission.runAction(enteredPin);
    setPin("");
  }

  return (
    <Screen>
      <ScrollContent contentStyle={[styles.content, isLandscape && !isTablet && styles.landscapeContent]}>
        <View style={styles.prompt}>
          <BrandMark size={isCompact ? 48 : 64} />
          <View style={styles.titles}>
            <Text role="heading" variant="title" align="center">
              {title}
            </Text>
            <Text color="textSecondary" align="center" isTabular={disabled}>
              {subtitle}
            </Text>
          </View>
          <PinDots digitCount={pin.length} />
          <View style={styles.alertSlot}>
            {alertText && (
              <Text role="alert" variant="metadata" weight="semibold" color="error" align="center" style={styles.alert}>
                {alertText}
              </Text>
            )}
          </View>
        </View>
        <View style={styles.controls}>
          <PinPad
            isCompact={isCompact}
            disabled={disabled}
            onDigit={appendDigit}
            onDelete={() => setPin(pin.slice(0, -1))}
          />
          <View style={styles.footer}>{footer}</View>
        </View>
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { alignItems: "center", justifyContent: "center", paddingTop: spacing.md, paddingBottom: spacing.sm },
  landscapeContent: { flexDirection: "row", justifyContent: "space-around" },
  prompt: { width: "100%", maxWidth: 328, alignItems: "center", gap: spacing.lg },
  titles: { gap: spacing.xs },
  dots: { flexDirection: "row", gap: spacing.lg, marginTop: spacing.sm },
  dot: { width: 14, height: 14, borderWidth: 1.5, borderColor: colors.borderStrong, borderRadius: radii.round },
  filledDot: { borderColor: colors.primary, backgroundColor: colors.primary },
  // The two slots keep their height when empty, so that the keys do not move during entry.
  alertSlot: { minHeight: 44, justifyContent: "center" },
  footer: { minHeight: 44 },
  alert: {
    overflow: "hidden",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: colors.errorTint,
  },
  controls: { alignItems: "center", gap: spacing.md },
}));
