import { PixelRatio, View } from "react-native";

import { Avatar, Icon, Text } from "../../components";
import { getInitials } from "../../domain/names";
import { createThemedStyles, radii, spacing } from "../../theme";
import { calculateNameFontSize } from "./nameFontSize";
import { MAX_SEAT_FONT_SCALE } from "./roomLayout";

const MIN_WIDTH_WITH_NAME = 44;
const MIN_HEIGHT_WITH_AVATAR = 54;
const MIN_SIDE_WITH_LAST_NAME = 100;
// The seat's widest border, on both sides.
const NAME_INSET = 4;
const NAME_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_SEAT_FONT_SCALE };

function FullName({ student }) {
  const styles = useStyles();
  return (
    <View style={[styles.names, styles.fullName]}>
      <Text variant="metadata" weight="semibold" {...NAME_PROPS} style={styles.name}>
        {student.givenName}
      </Text>
      <Text variant="caption" weight="regular" color="textSecondary" {...NAME_PROPS} style={styles.name}>
        {student.lastName}
      </Text>
    </View>
  );
}

function ShortName({ student, seatWidth }) {
  const styles = useStyles();
  const fontScale = Math.min(PixelRatio.getFontScale(), MAX_SEAT_FONT_SCALE);
  const fontSize = calculateNameFontSize(student.seatName, (seatWidth - NAME_INSET) / fontScale);
  return (
    <View style={[styles.names, styles.nameRow]}>
      <Text variant="caption" {...NAME_PROPS} style={[styles.name, { fontSize }]}>
        {student.givenName}
      </Text>
      {student.nameSuffix !== "" && (
        <Text variant="caption" {...NAME_PROPS} style={[styles.nameSuffix, { fontSize }]}>
          {student.nameSuffix}
        </Text>
      )}
    </View>
  );
}

function Occupant({ student, width, height }) {
  if (width < MIN_WIDTH_WITH_NAME) {
    return (
      <Text variant="caption" allowFontScaling={false} numberOfLines={1}>
        {getInitials(student)}
      </Text>
    );
  }
  const isLarge = Math.min(width, height) >= MIN_SIDE_WITH_LAST_NAME;
  return (
    <>
      {height >= MIN_HEIGHT_WITH_AVATAR && (
        <Avatar student={student} size={Math.round(Math.min(width * 0.7, height * 0.5))} />
      )}
      {isLarge ? <FullName student={student} /> : <ShortName student={student} seatWidth={width} />}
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
  names: { maxWidth: "100%", alignItems: "center" },
  fullName: { paddingHorizontal: spacing.sm },
  nameRow: { flexDirection: "row", gap: 2 },
  name: { maxWidth: "100%", flexShrink: 1 },
  // The suffix distinguishes two students, so the given name is truncated first.
  nameSuffix: { flexShrink: 0 },
}));
