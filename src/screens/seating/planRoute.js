export function getPlanRoute(planId) {
  return { pathname: "/plans/[planId]", params: { planId } };
}
