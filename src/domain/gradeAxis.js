const MIN_TICK_COUNT = 4;
// In tick intervals. The chart clips a point that is closer to its lowest tick.
const BOTTOM_CLEARANCE = 0.15;

/** The first and the last step are outside the scale and only give room to its extremes, so they have no label. */
function createTicks(steps) {
  return steps.map((step, index) => ({
    hundredths: step * 100,
    label: index === 0 || index === steps.length - 1 ? "" : `${step}`,
  }));
}

// From worst to best.
const TICKS_BY_SCALE = {
  grades1to6: createTicks([7, 6, 5, 4, 3, 2, 1, 0]),
  points0to15: createTicks([-3, 0, 3, 6, 9, 12, 15, 18]),
};

/** The distance of `hundredths` from the first of `ticks`, in tick intervals. A better result has a greater position. */
export function getAxisPosition(hundredths, ticks) {
  return Math.abs((hundredths - ticks[0].hundredths) / (ticks[1].hundredths - ticks[0].hundredths));
}

/** The ticks { hundredths, label } of a chart's vertical axis that enclose all of `hundredthsValues`, worst first. */
export function listAxisTicks(hundredthsValues, gradeScale) {
  const ticks = TICKS_BY_SCALE[gradeScale];
  const lastLabelledIndex = ticks.length - 2;
  const positions = hundredthsValues.map((hundredths) => getAxisPosition(hundredths, ticks));
  let firstIndex = Math.floor(Math.min(...positions) - BOTTOM_CLEARANCE);
  let lastIndex = Math.ceil(Math.max(...positions));
  const isTooShort = () => lastIndex - firstIndex + 1 < MIN_TICK_COUNT;
  // A short axis would exaggerate small differences.
  while (isTooShort()) {
    if (lastIndex < lastLabelledIndex) lastIndex += 1;
    if (isTooShort() && firstIndex > 1) firstIndex -= 1;
  }
  return ticks.slice(firstIndex, lastIndex + 1);
}
