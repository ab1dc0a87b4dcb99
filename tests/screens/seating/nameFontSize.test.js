import { calculateNameFontSize } from "../../../src/screens/seating/nameFontSize";

test.each([
  ["a short name keeps the caption's size", "Mia", 11],
  ["a long name shrinks to fit", "Charlotte", 10],
  ["a name that cannot fit keeps the minimum size", "Maximiliane-Sophie", 9],
])("in a width of 46 points, %s", (_, name, expectedFontSize) => {
  expect(calculateNameFontSize(name, 46)).toBe(expectedFontSize);
});
