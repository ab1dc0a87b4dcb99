import { StyleSheet } from "react-native";

import { PendingBadge, RefusedBadge, Touchable } from "../../components";
import { useCourse } from "../../hooks/useCourse";
import { useTranslation } from "../../i18n";
import { MIN_TOUCH_SIZE } from "../../theme";
import { openSignIn, openSyncTab } from "./navigation";
import { useRefusedCount } from "./useRefusedCount";

/** The sync state in a course's header. It opens the sign-in, or the Sync tab if a change needs a decision. */
export function CourseSyncButton({ courseId }) {
  const { t } = useTranslation();
  const pendingCount = useCourse(courseId)?.pendingCount ?? 0;
  const refusedCount = useRefusedCount([{ id: courseId }]);
  if (pendingCount === 0 && refusedCount === 0) return null;

  const labelParts = [
    pendingCount > 0 && t("common.pendingCount", { count: pendingCount }),
    refusedCount > 0 ? t("common.refusedCount", { count: refusedCount }) : t("sync.signIn.title"),
  ];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(", ")}
      onPress={refusedCount > 0 ? openSyncTab : openSignIn}
      style={styles.button}
    >
      <PendingBadge count={pendingCount} />
      <RefusedBadge count={refusedCount} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: "50%", minHeight: MIN_TOUCH_SIZE, alignItems: "flex-end", justifyContent: "center", gap: 2 },
});
