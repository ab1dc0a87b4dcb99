import { StyleSheet, View } from "react-native";

import { Card, Text, useHasTwoColumns } from "../../../components";
import { useTranslation } from "../../../i18n";
import { radii, spacing, useTheme } from "../../../theme";
import { openIncomingShare } from "../navigation";
import { RoomThumbnail } from "../RoomThumbnail";
import { ShareAnswerButtons } from "./ShareAnswerButtons";
import { useShareDecline } from "./useShareDecline";

export function IncomingShareCard({ share }) {
  const { t, formatRelativeTime } = useTranslation();
  const { accents } = useTheme();
  const isSingleRow = useHasTwoColumns();
  const declinePlan = useShareDecline(share);
  const openPreview = () => openIncomingShare(share.id);
  return (
    <Card style={[styles.card, isSingleRow && styles.row]}>
      <View style={[styles.row, isSingleRow && styles.fill]}>
        <RoomThumbnail room={share} accent={accents.blue} style={styles.thumbnail} />
        <View style={styles.fill}>
          <Text variant="rowTitle">{share.name}</Text>
          <Text variant="metadata" color="textSecondary">
            {t("seating.incoming.from", { name: share.fromTeacherName })}
          </Text>
          <Text variant="metadata" color="textSubtle">
            {`${share.courseName} · ${formatRelativeTime(share.offeredAt)}`}
          </Text>
        </View>
      </View>
      <ShareAnswerButtons
        acceptLabel={t("seating.incoming.accept")}
        onAccept={openPreview}
        onDecline={declinePlan}
        style={isSingleRow && styles.inlineButtons}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  thumbnail: { width: 84, height: 68, padding: spacing.sm, borderRadius: radii.control },
  fill: { flex: 1 },
  inlineButtons: { width: 300 },
});
