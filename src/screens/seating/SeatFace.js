import { View } from "react-native";

import { Avatar, Icon, Text } from "../../components";
import { getInitials } from "../../domain/names";
import { createThemedStyles, radii, spacing } from "../../theme";
import { MAX_SEAT_FONT_SCALE } from "./roomLayout";

const MIN_SIZE_WITH_NAME = { width: 44, height: 54 };
const MIN_WIDTH_WITH_LAST_NAME = 100;
const NAME_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_SEAT_FONT_SCALE };

function Occupant({ student, width, height }) {
  const styles = useStyles();
  if (width < MIN_SIZE_WITH_NAME.width || height < MIN_SIZE_WITH_NAME.height) {
    return (
      <Text variant="caption" allowFontScaling={false} numberOfLines={1} style={styles.name}>
        {width < MIN_SIZE_WITH_NAME.width ? getInitials(student) : student.seatName}
      </Text>
    );
  }
  const isLarge = Math.min(width, height) >= MIN_WIDTH_WITH_LAST_NAME;
  return (
    <>
      <Avatar student={student} size={Math.round(Math.min(width * 0.7, height * 0.5))} />
      {isLarge ? (
        <View style={[styles.names, styles.fullName]}>
          <Text variant="metadata" weight="semibold" {...NAME_PROPS} style={styles.name}>
            {student.givenName}
          </Text>
          <Text variant="caption" weight="regular" color="textSecondary" {...NAME_PROPS} style={styles.name}>
            {student.lastName}
          </Text>
        </View>
      ) : (
        <View style={[styles.names, styles.nameRow]}>
          <Text variant="caption" {...NAME_PROPS} style={styles.name}>
            {student.givenName}
          </Text>
          {student.nameSuffix !== "" && (
            <Text variant="caption" {...NAME_PROPS} style={styles.nameSuffix}>
              {student.nameSuffix}
            </Text>
          )}
        </View>
      )}
    </>
  );
}

/** Draws one seat. appearance is "occupied", "free", "off", "selected" or "absent"; shape is from getSeatShape. */
export function SeatFace({ appearance, student, shape, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.seat, styles[appearance], shape, style]}>
      {student && <Occupant student={student} width={shape.width} height={shape.height} />}
      {appearance === "off" && <Icon name="add" size={20} color="textSubtle" />}
      {appearance === "absent" && (
        <View style={styles.absentMark}>
          <Icon name="close" size={12} color="onSolid" />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  seat: { alignItems: "center", justifyContent: "center", gap: 4, borderWidth: 1 },
  occupied: { borderColor: colors.border, backgroundColor: colors.surface },
  free: { borderStyle: "dashed", borderColor: colors.borderStrong },
  off: { borderWidth: 0, backgroundColor: colors.surfaceMuted },
  selected: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.primaryTint },
  absent: { borderColor: colors.failing, backgroundColor: colors.errorTint },
  absentMark: {
    position: "absolute",
    top: -4,
    right: -3,
    padding: 2,
    borderRadius: radii.round,
    backgroundColor: colors.errorSolid,
  },
  names: { maxWidth: "100%", alignItems: "center", paddingHorizontal: 1 },
  fullName: { paddingHorizontal: spacing.sm },
  nameRow: { flexDirection: "row", gap: 2 },
  name: { maxWidth: "100%", flexShrink: 1 },
  // The suffix tells two students apart, so the given name is truncated first.
  nameSuffix: { flexShrink: 0 },
}));
