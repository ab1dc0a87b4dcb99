import { useView } from "./useView";

export function usePlan(planId) {
  return useView((view) => view.plans.find((plan) => plan.id === planId));
}
