import { getSubjectAppearance } from "../../../src/screens/courses/subjectAppearance";
import { lightTheme } from "../../../src/theme";

test.each([
  ["Vertiefungsfach Mathematik", "Maths", "calculator"],
  ["Physik", "Physics", "planet"],
  ["Sport", "Physical Education", "football"],
  ["Informatik", "Computer Science", "code-slash"],
  ["Sozialwissenschaften", "Social Science", "newspaper"],
  ["Französisch ab Klasse 6", "French", "language"],
  ["Kunsterziehung", "Art", "color-palette"],
])("%s and %s share their accent and the icon %s", (germanName, englishName, icon) => {
  const { accent } = getSubjectAppearance(lightTheme, englishName);

  expect(getSubjectAppearance(lightTheme, germanName)).toEqual({ icon, accent });
  expect(getSubjectAppearance(lightTheme, englishName).icon).toBe(icon);
});

test("an unknown subject has the general icon and one of the theme's accents", () => {
  const { icon, accent } = getSubjectAppearance(lightTheme, "Erziehungswissenschaft");

  expect(icon).toBe("school");
  expect(Object.values(lightTheme.accents)).toContain(accent);
});
