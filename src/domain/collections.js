export function indexById(items) {
  return Object.fromEntries(items.map((item) => [item.id, item]));
}

export function groupByKey(items, getKey) {
  const groups = {};
  for (const item of items) (groups[getKey(item)] ??= []).push(item);
  return groups;
}

/** The items that are in only one of the two arrays, compared by identity. */
export function listSymmetricDifference(firstItems, secondItems) {
  const firstSet = new Set(firstItems);
  const secondSet = new Set(secondItems);
  return [...firstItems.filter((item) => !secondSet.has(item)), ...secondItems.filter((item) => !firstSet.has(item))];
}

function isContainer(value) {
  return typeof value === "object" && value !== null;
}

/** A value equal to the JSON value next, in which every part that previous also has keeps its identity. */
export function reuseUnchanged(previous, next) {
  if (previous === next || !isContainer(previous) || !isContainer(next)) return next;
  if (Array.isArray(previous) !== Array.isArray(next)) return next;
  const keys = Object.keys(next);
  const merged = Array.isArray(next) ? [] : {};
  for (const key of keys) merged[key] = reuseUnchanged(previous[key], next[key]);
  const matchesMerged = (candidate) => keys.every((key) => key in candidate && candidate[key] === merged[key]);
  if (keys.length === Object.keys(previous).length && matchesMerged(previous)) return previous;
  return matchesMerged(next) ? next : merged;
}

/** Deep equality of two JSON values, whatever the order of their keys. */
export function isDeepEqual(first, second) {
  return reuseUnchanged(first, second) === first;
}
