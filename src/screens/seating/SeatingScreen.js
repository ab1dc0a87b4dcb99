import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button, EmptyState, Screen, ScrollContent, SectionTitle, TabHeader } from "../../components";
import { useCourses } from "../../hooks/useCourses";
import { useIncomingShares } from "../../hooks/useIncomingShares";
import { useLayout } from "../../hooks/useLayout";
import { usePlans } from "../../hooks/usePlans";
import { useTerms } from "../../hooks/useTerms";
import { useTranslation } from "../../i18n";
import { spacing } from "../../theme";
import { openSignIn } from "../courses/navigation";
import { NewPlanSheet } from "./NewPlanSheet";
import { PlanCard } from "./PlanCard";
import { PlanMenu } from "./PlanMenu";
import { IncomingShareCard } from "./sharing/IncomingShareCard";

const MIN_CARD_WIDTH = { phone: 150, tablet: 260 };
const CELL_PADDING = spacing.md / 2;

function NoPlans({ hasCourses, onCreate }) {
  const { t } = useTranslation();
  const action = hasCourses
    ? { message: t("seating.empty.message"), actionLabel: t("seating.newPlan"), actionIcon: "add", onAction: onCreate }
    : {
        message: t("seating.empty.noCourses"),
        actionLabel: t("courses.empty.action"),
        actionIcon: "sync-outline",
        onAction: openSignIn,
      };
  return (
    <ScrollContent>
      <EmptyState icon="grid-outline" title={t("seating.empty.title")} {...action} />
    </ScrollContent>
  );
}

function IncomingShares({ shares, hasPlans }) {
  const { t } = useTranslation();
  return (
    <View style={styles.shares}>
      <SectionTitle>{t("seating.incoming.title")}</SectionTitle>
      {shares.map((share) => (
        <IncomingShareCard key={share.id} share={share} />
      ))}
      {hasPlans && <SectionTitle>{t("seating.ownPlans")}</SectionTitle>}
    </View>
  );
}

export function SeatingScreen() {
  const { t, formatTerm } = useTranslation();
  const { width, fontScale, isTablet } = useLayout();
  const { selectedTerm } = useTerms();
  const courses = useCourses().filter((course) => !course.isFlagged);
  const plans = usePlans();
  const shares = useIncomingShares();
  const [isCreating, setIsCreating] = useState(false);
  const [menuPlanId, setMenuPlanId] = useState(null);
  const menuPlan = plans.find((plan) => plan.id === menuPlanId);
  const hasCourses = courses.length > 0;
  const isEmpty = plans.length === 0 && shares.length === 0;
  const columnCount = Math.max(
    Math.floor(width / (MIN_CARD_WIDTH[isTablet ? "tablet" : "phone"] * Math.max(fontScale, 1))),
    1,
  );

  return (
    <Screen>
      <TabHeader title={t("seating.title")} subtitle={selectedTerm && formatTerm(selectedTerm)}>
        {hasCourses && !isEmpty && (
          <Button isCompact icon="add" label={t("seating.newPlan")} onPress={() => setIsCreating(true)} />
        )}
      </TabHeader>
      {isEmpty ? (
        <NoPlans hasCourses={hasCourses} onCreate={() => setIsCreating(true)} />
      ) : (
        <FlashList
          data={plans}
          numColumns={columnCount}
          keyExtractor={(plan) => plan.id}
          renderItem={({ item }) => (
            <View style={styles.planCell}>
              <PlanCard plan={item} onOpenMenu={setMenuPlanId} />
            </View>
          )}
          ListHeaderComponent={
            shares.length > 0 ? <IncomingShares shares={shares} hasPlans={plans.length > 0} /> : null
          }
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
        />
      )}
      {isCreating && hasCourses && <NewPlanSheet courses={courses} onClose={() => setIsCreating(false)} />}
      {menuPlan && <PlanMenu plan={menuPlan} onClose={() => setMenuPlanId(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg - CELL_PADDING, paddingBottom: spacing.lg },
  planCell: { flexGrow: 1, padding: CELL_PADDING },
  shares: { gap: spacing.md, padding: CELL_PADDING },
});
