export const TEACHERS = [
  { id: "weber", displayName: "Anna Weber" },
  { id: "okafor", displayName: "David Okafor" },
  { id: "oezdemir", displayName: "Selin Özdemir" },
  { id: "lindqvist", displayName: "Björn Lindqvist" },
  { id: "moreau", displayName: "Élodie Moreau" },
  { id: "schroeder", displayName: "Jan Schröder" },
  { id: "hohenberg", displayName: "Dr. Marie-Christine von Hohenberg-Schwarzenfels" },
  { id: "krause", displayName: "Peter Krause", isActive: false },
];

export const CLASSES = [
  {
    classLabel: "9b",
    age: 14,
    size: 26,
    namedStudents: [
      { id: "lena", firstName: "Lena", lastName: "Albrecht", photoVersion: "1" },
      { id: "emre", firstName: "Emre", lastName: "Demir", photoVersion: undefined },
      { id: "mia", firstName: "Mia", lastName: "Keller", photoVersion: "1" },
      { id: "tim", firstName: "Tim", lastName: "Berger", contacts: [] },
    ],
  },
  { classLabel: "7a", age: 12, size: 24 },
  { classLabel: "10a", age: 15, size: 35 },
  {
    classLabel: "Q1",
    age: 17,
    size: 18,
    namedStudents: [
      { id: "maximiliane", firstName: "Maximiliane Anna-Katharina", lastName: "Adelmann-Hohenlohe zu Waldenburg" },
      { id: "oluwaseun", firstName: "Oluwaseun Chukwuemeka", lastName: "Abdulrahman-Papadopoulos" },
    ],
  },
];

const WEIGHTED_COLUMNS = [
  { title: "Test 1", weightPercent: 25, fillRate: 1 },
  { title: "Test 2", weightPercent: 25, fillRate: 0.9 },
  { title: "Oral", weightPercent: 30, fillRate: 1 },
  { title: "Project", weightPercent: 10, fillRate: 0.6 },
  { title: "Quiz", weightPercent: 10, fillRate: 0, isTransferable: false },
];

const EXAM_COLUMNS = [
  { title: "Exam 1", weightPercent: 25, fillRate: 1 },
  { title: "Exam 2", weightPercent: 25, fillRate: 0.85 },
  { title: "Classwork", weightPercent: 50, fillRate: 1 },
];

const WEEKLY_COLUMNS = Array.from({ length: 20 }, (_, index) => ({
  title: `Week ${index + 1}`,
  weightPercent: 5,
  fillRate: 0.95,
}));

/** A course enrolls the class of classLabel. Its teacher is the first of TEACHERS unless it has teacherIds. */
export const COURSES = [
  {
    id: "maths-9b",
    name: "Maths 9b",
    subject: "Maths",
    classLabel: "9b",
    columns: WEIGHTED_COLUMNS,
    reportFillRate: 0.4,
  },
  { id: "class-7a", name: "7a", subject: null, classLabel: "7a" },
  { id: "computing-7a", name: "Computing 7a", subject: "Computing", classLabel: "7a" },
  { id: "physics-10a", name: "Physics 10a", subject: "Physics", classLabel: "10a", columns: WEEKLY_COLUMNS },
  {
    id: "maths-q1",
    name: "Maths Q1",
    subject: "Maths",
    kind: "course",
    gradeScale: "points0to15",
    classLabel: "Q1",
    columns: EXAM_COLUMNS,
    reportFillRate: 0.7,
  },
  {
    id: "project-q1",
    name: "Interdisciplinary Science and Sustainability Project Q1",
    subject: "Interdisciplinary Science and Sustainability",
    kind: "course",
    gradeScale: "points0to15",
    classLabel: "Q1",
    columns: [{ title: "Presentation of the research portfolio", weightPercent: 0, fillRate: 0.8 }],
  },
  {
    id: "maths-9b-previous",
    termId: "previous-term",
    name: "Maths 9b",
    subject: "Maths",
    classLabel: "9b",
    columns: WEIGHTED_COLUMNS.slice(0, 3),
    reportFillRate: 1,
    absences: [],
  },
  {
    id: "english-9b",
    name: "English 9b",
    subject: "English",
    classLabel: "9b",
    teacherIds: ["okafor"],
    columns: WEIGHTED_COLUMNS,
  },
  { id: "english-7a", name: "English 7a", subject: "English", classLabel: "7a", teacherIds: ["okafor"] },
];
