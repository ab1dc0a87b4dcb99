import { isDeepEqual, reuseUnchanged } from "../../src/domain/collections";

test("reuseUnchanged keeps the identity of equal parts and takes the changed ones", () => {
  const previous = { lena: { value: "1" }, mia: { value: "2" } };

  const merged = reuseUnchanged(previous, { lena: { value: "1" }, mia: { value: "3" } });

  expect(merged.lena).toBe(previous.lena);
  expect(merged.mia).toEqual({ value: "3" });
});

test.each([
  [{ hours: 1, seats: [null] }, { seats: [null], hours: 1 }, true],
  [{ hours: 1 }, { hours: 1, note: "" }, false],
  [{ hours: 1, note: "" }, { hours: 1 }, false],
  [[], {}, false],
  [null, {}, false],
])("isDeepEqual(%j, %j) is %s", (first, second, expected) => {
  expect(isDeepEqual(first, second)).toBe(expected);
});
