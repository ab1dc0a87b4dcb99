const MAX_UNBROKEN_TITLE_LENGTH = 7;
const MAX_SHORT_LINE_LENGTH = 9;

/** Breaks a long text after the space or hyphen that is nearest to its middle. */
function splitLines(text) {
  const breakIndexes = [...text.matchAll(/[\s-](?=\S)/g)].map((match) => match.index + 1);
  if (text.length <= MAX_UNBROKEN_TITLE_LENGTH || breakIndexes.length === 0) return [text];
  const getDistance = (index) => Math.abs(index - text.length / 2);
  const [breakIndex] = breakIndexes.sort((first, second) => getDistance(first) - getDistance(second));
  return [text.slice(0, breakIndex).trim(), text.slice(breakIndex)];
}

/**
 * Returns { lines, number }. Each of the one or two lines is truncated on its own, because wrapping in a narrow column
 * breaks words. number is the "2" of "Klassenarbeit 2", which tells similar columns apart and is never truncated.
 */
export function splitColumnTitle(title) {
  const [, text = title, number] = title.match(/^(.{6,})\s(\d{1,2})$/) ?? [];
  return { lines: splitLines(text), number };
}

/** Whether a narrow column would truncate the title beyond recognition. */
export function isLongTitle(title) {
  const { lines, number } = splitColumnTitle(title);
  const lastLine = number ? `${lines.at(-1)} ${number}` : lines.at(-1);
  return Math.max(lines[0].length, lastLine.length) > MAX_SHORT_LINE_LENGTH;
}
