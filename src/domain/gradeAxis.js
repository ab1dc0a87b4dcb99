const MIN_TICK_COUNT = 4;

// From worst to best. The tick at 0 gives room to a 1+ (0.67) and is not a grade, so it has no label.
const TICKS_BY_SCALE = {
  grades1to6: [6, 5, 4, 3, 2, 1, 0].map((step) => ({ hundredths: step * 100, label: step === 0 ? "" : `${step}` })),
  points0to15: [0, 3, 6, 9, 12, 15].map((step) => ({ hundredths: step * 100, label: `${step}` })),
};

/** The distance of `hundredths` from the first of `ticks`, in tick intervals. A better result has a greater position. */
export function getAxisPosition(hundredths, ticks) {
  return Math.abs((hundredths - ticks[0].hundredths) / (ticks[1].hundredths - ticks[0].hundredths));
}

/** The ticks { hundredths, label } of a chart's vertical axis that enclose all of `hundredthsValues`, worst first. */
export function listAxisTicks(hundredthsValues, gradeScale) {
  const ticks = TICKS_BY_SCALE[gradeScale];
  const lastLabelledIndex = ticks.findLastIndex((tick) => tick.label !== "");
  const positions = hundredthsValues.map((hundredths) => getAxisPosition(hundredths, ticks));
  let firstIndex = Math.floor(Math.min(...positions));
  let lastIndex = Math.ceil(Math.max(...positions));
  const isTooShort = () => lastIndex - firstIndex + 1 < MIN_TICK_COUNT;
  // A short axis would exaggerate small differences.
  while (isTooShort()) {
    if (lastIndex < lastLabelledIndex) lastIndex += 1;
    if (isTooShort() && firstIndex > 0) firstIndex -= 1;
  }
  return ticks.slice(firstIndex, lastIndex + 1);
}
