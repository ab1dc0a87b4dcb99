import { router, useIsFocused } from "expo-router";

import { EmptyState, Screen, ScrollContent, StackHeader } from "../../components";
import { useTranslation } from "../../i18n";

export function MissingPlanScreen() {
  const { t } = useTranslation();
  // After a delete or an answer the screen is still mounted while it slides out.
  const isFocused = useIsFocused();
  if (!isFocused) return <Screen />;

  return (
    <Screen>
      <StackHeader />
      <ScrollContent>
        <EmptyState
          icon="grid-outline"
          title={t("seating.missing.title")}
          message={t("seating.missing.message")}
          actionLabel={t("seating.missing.action")}
          onAction={() => router.dismissTo("/seating")}
        />
      </ScrollContent>
    </Screen>
  );
}
