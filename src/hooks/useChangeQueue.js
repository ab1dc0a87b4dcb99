import { useMemo } from "react";

import { describeQueue } from "../domain/view/queueItems";
import { useView } from "./useView";

export function useChangeQueue() {
  const currentView = useView((view) => view);
  return useMemo(() => describeQueue(currentView), [currentView]);
}
