import { compareStudents, getInitials, matchesSearch } from "../../src/domain/names";

test("students sort by last name with umlauts beside their base letter, then by first name", () => {
  const students = [
    ["Zoe", "Zeller"],
    ["Mia", "Öztürk"],
    ["Ali", "Öztürk"],
    ["Tom", "de Vries"],
  ].map(([firstName, lastName]) => ({ id: firstName, firstName, lastName }));

  expect(students.sort(compareStudents).map(({ id }) => id)).toEqual(["Tom", "Ali", "Mia", "Zoe"]);
});

test.each([
  ["Jörg Müller", "MULLER"],
  ["Jörg Müller", "mueller"],
  ["Jörg Müller", " müller, jo "],
  ["Özlem Yılmaz", "yilmaz"],
  ["Łukasz Weiß", "lukasz weiss"],
  ["Sean O\u2019Neill", "o'neill"],
  ["Mia Keller", ""],
])("%s matches the query %j", (name, query) => {
  expect(matchesSearch(name, query)).toBe(true);
});

test("every word of the query must match", () => {
  expect(matchesSearch("Mia Keller", "mia demir")).toBe(false);
});

test("initials keep a combining accent and a character outside the BMP whole", () => {
  expect(getInitials({ firstName: "e\u0301mile", lastName: "𠮷田" })).toBe("É𠮷");
});
