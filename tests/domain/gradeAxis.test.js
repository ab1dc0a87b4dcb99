import { getAxisPosition, listAxisTicks } from "../../src/domain/gradeAxis";

test.each([
  ["grades1to6", [210, 290], ["4", "3", "2", "1"]],
  ["grades1to6", [100], ["4", "3", "2", "1"]],
  ["grades1to6", [600], ["", "6", "5", "4"]],
  ["grades1to6", [67, 533], ["6", "5", "4", "3", "2", "1", ""]],
  ["points0to15", [0], ["", "0", "3", "6"]],
  ["points0to15", [1000, 1500], ["6", "9", "12", "15"]],
])("the %s axis for %j has the labels %j", (gradeScale, hundredthsValues, expectedLabels) => {
  expect(listAxisTicks(hundredthsValues, gradeScale).map((tick) => tick.label)).toEqual(expectedLabels);
});

test.each([
  ["grades1to6", 150, 400],
  ["points0to15", 1300, 400],
])("on %s the better result has the higher position", (gradeScale, betterHundredths, worseHundredths) => {
  const ticks = listAxisTicks([betterHundredths, worseHundredths], gradeScale);

  expect(getAxisPosition(betterHundredths, ticks)).toBeGreaterThan(getAxisPosition(worseHundredths, ticks));
});
