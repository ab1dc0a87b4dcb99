import { router } from "expo-router";

export function openPlan(planId) {
  router.navigate({ pathname: "/plans/[planId]", params: { planId } });
}

export function openIncomingShare(shareId) {
  router.navigate({ pathname: "/shares/[shareId]", params: { shareId } });
}

export function openShareForm(planId) {
  router.navigate({ pathname: "/shares/new", params: { planId } });
}
