// Every page behind the login. `trigger` selects the element that leads from `path` to the page.

export const MENU_PAGES = [
  { name: "overview", path: "/" },
  { name: "devices", path: "/devices" },
  { name: "sync-log", path: "/sync-log" },
  { name: "grade-entry", path: "/grade-entry" },
  { name: "columns", path: "/columns" },
  { name: "warnings", path: "/warnings" },
  { name: "students", path: "/students" },
  { name: "access", path: "/access" },
  { name: "exposure", path: "/exposure" },
  { name: "terms", path: "/terms" },
  { name: "school-system", path: "/school-system" },
  { name: "licence", path: "/licence" },
  { name: "administrators", path: "/administrators" },
  { name: "account", path: "/account" },
];

/** Takes the result of simulateSchoolDay. */
export function listSubpages({ courseId, studentId }) {
  return [
    { name: "device-revoke", path: "/devices", trigger: "a[href$='/revoke']" },
    { name: "pairing", path: "/pairing" },
    { name: "pairing-sheet", path: "/pairing", trigger: "[action$='/sheet'] button" },
    { name: "sync-event", path: "/sync-log", trigger: "a[id^='event-']" },
    { name: "columns-apply", path: "/columns/apply?state=without_columns" },
    { name: "columns-edit", path: "/columns/edit?column=Oral" },
    { name: "columns-copy", path: "/columns/copy" },
    { name: "course", path: `/columns/courses/${courseId}` },
    { name: "warning-withdraw", path: "/warnings", trigger: "a[href$='/withdraw']" },
    { name: "student", path: `/students/${studentId}` },
    { name: "no-match", path: "/students?search=nobody" },
    { name: "term-delete", path: "/terms", trigger: "a[href$='/delete']" },
    { name: "values-waiting", path: "/school-system/values/waiting" },
    { name: "values-untransferable", path: "/school-system/values/untransferable" },
    { name: "unknown-outcomes", path: "/school-system/outcomes" },
    { name: "administrator-new", path: "/administrators/new" },
    { name: "not-found", path: "/students/unknown" },
  ];
}
