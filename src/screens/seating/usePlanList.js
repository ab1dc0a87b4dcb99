import { selectSelectedTerm } from "../../domain/view/selectors";
import { useView } from "../../hooks/useView";

const isOfSelectedTerm = (view, record) => record.termId === selectSelectedTerm(view)?.id;

/** The selected term's plan IDs, and whether it has a course for a new plan. An edit of a plan changes neither. */
export function usePlanList() {
  const planIds = useView((view) => view.plans.filter((plan) => isOfSelectedTerm(view, plan)).map((plan) => plan.id));
  const hasCourses = useView((view) =>
    view.gradebooks.some(({ course }) => isOfSelectedTerm(view, course) && !course.isFlagged),
  );
  return { planIds, hasCourses };
}
