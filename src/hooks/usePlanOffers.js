import { useMemo } from "react";

import { describePlanOffers } from "../domain/view/queueItems";
import { useView } from "./useView";

/** The queue items of the plan's offers that the server has not accepted yet. */
export function usePlanOffers(planId) {
  const currentView = useView((view) => view);
  return useMemo(() => describePlanOffers(currentView, planId), [currentView, planId]);
}
