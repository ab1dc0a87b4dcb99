// All numbers here are integer hundredths, because floating-point rounding gives wrong grades.
import { AppError } from "./errors";

const HUNDREDTHS_PER_STEP = 100;
const TENDENCY_HUNDREDTHS = 33;
const MINUS_SIGN = "\u2212";

const HUNDREDTHS_BY_SCALE = {
  grades1to6: new Map([
    ...[1, 2, 3, 4, 5].flatMap((grade) => [
      [`${grade}+`, grade * HUNDREDTHS_PER_STEP - TENDENCY_HUNDREDTHS],
      [`${grade}`, grade * HUNDREDTHS_PER_STEP],
      [`${grade}-`, grade * HUNDREDTHS_PER_STEP + TENDENCY_HUNDREDTHS],
    ]),
    ["6", 6 * HUNDREDTHS_PER_STEP],
  ]),
  points0to15: new Map(Array.from({ length: 16 }, (_, index) => [`${15 - index}`, (15 - index) * HUNDREDTHS_PER_STEP])),
};

/** The scale's 16 canonical values, best first. */
export function listGradeValues(gradeScale) {
  return [...HUNDREDTHS_BY_SCALE[gradeScale].keys()];
}

/** The value in hundredths, or null for a blank or a special code. */
export function getGradeHundredths(value, gradeScale) {
  return HUNDREDTHS_BY_SCALE[gradeScale].get(value) ?? null;
}

/** Whether the value is a code of the school system without a number, such as "NB". */
export function isSpecialCode(value, gradeScale) {
  return Boolean(value) && getGradeHundredths(value, gradeScale) === null;
}

/** The canonical value of typed text, or null for blank text. Throws invalid_grade for any other text. */
export function parseGrade(text, gradeScale) {
  const value = (text ?? "").trim().replace(/[\u2212\u2013]/g, "-");
  if (value === "") return null;
  if (getGradeHundredths(value, gradeScale) === null) throw new AppError("invalid_grade", { value: text, gradeScale });
  return value;
}

/** The value as screens show it: with a minus sign, and empty for a blank. */
export function formatGrade(value) {
  return (value ?? "").replace(/^([1-5])-$/, `$1${MINUS_SIGN}`);
}

/** The average with two decimals in the locale's notation, and empty for null. */
export function formatAverage(averageHundredths, locale) {
  if (averageHundredths === null) return "";
  // Intl.NumberFormat is a native call in Hermes, which is too slow for every row of a grid.
  const decimalSeparator = locale.startsWith("de") ? "," : ".";
  return (averageHundredths / HUNDREDTHS_PER_STEP).toFixed(2).replace(".", decimalSeparator);
}

/** Integer division of non-negative integers, rounded half-up. */
export function divideHalfUp(dividend, divisor) {
  return Math.floor((2 * dividend + divisor) / (2 * divisor));
}

function selectNumericCells(cells, gradeScale) {
  return cells.filter((cell) => getGradeHundredths(cell.value, gradeScale) !== null);
}

/** Whether the average is the plain mean, because the weights of the filled cells sum to 0. */
export function isUnweighted(cells, gradeScale) {
  const numericCells = selectNumericCells(cells, gradeScale);
  return numericCells.length > 0 && numericCells.every((cell) => cell.weightPercent === 0);
}

/** The weighted average of cells [{ value, weightPercent }] in hundredths, or null without a numeric value. */
export function calculateAverage(cells, gradeScale) {
  const numericCells = selectNumericCells(cells, gradeScale);
  if (numericCells.length === 0) return null;
  const usesPlainMean = isUnweighted(numericCells, gradeScale);
  let weightedSum = 0;
  let weightSum = 0;
  for (const cell of numericCells) {
    const weight = usesPlainMean ? 1 : cell.weightPercent;
    weightedSum += getGradeHundredths(cell.value, gradeScale) * weight;
    weightSum += weight;
  }
  return divideHalfUp(weightedSum, weightSum);
}

/** The average rounded half-up to a whole grade or point, or null for a null average. */
export function suggestReportGrade(averageHundredths, gradeScale) {
  if (averageHundredths === null) return null;
  return parseGrade(String(divideHalfUp(averageHundredths, HUNDREDTHS_PER_STEP)), gradeScale);
}

/** Whether the average lies between x.45 and x.55. */
export function isBorderline(averageHundredths) {
  if (averageHundredths === null) return false;
  const fraction = averageHundredths % HUNDREDTHS_PER_STEP;
  return fraction >= 45 && fraction <= 55;
}

/** Whether the average is 4.50 or worse, or under 4 points. */
export function isFailingAverage(averageHundredths, gradeScale) {
  if (averageHundredths === null) return false;
  return gradeScale === "grades1to6" ? averageHundredths >= 450 : averageHundredths < 400;
}

export function isFailingGrade(value, gradeScale) {
  return isFailingAverage(getGradeHundredths(value, gradeScale), gradeScale);
}
