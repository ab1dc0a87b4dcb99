import { selectSelectedTerm } from "../domain/view/selectors";
import { useView } from "./useView";

/** The plans of the selected term. */
export function usePlans() {
  return useView((view) => view.plans.filter((plan) => plan.termId === selectSelectedTerm(view).id));
}
