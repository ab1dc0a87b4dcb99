/** The length as the server counts it. String.length counts UTF-16 code units, two for an emoji. */
export function countCodePoints(text) {
  return Array.from(text).length;
}
