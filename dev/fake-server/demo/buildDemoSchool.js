import { buildSchool } from "../buildSchool";
import { findById } from "../scope";
import {
  createAbsences,
  createGrades,
  createLayout,
  createLevels,
  createTerm,
  getPastSchoolDay,
  removeTendencies,
} from "./demoRecords";
import { createDemoClass } from "./demoStudents";
import { CLASSES, COURSES, TEACHERS } from "./demoTimetable";
import { createRandom } from "./random";

const SEED = 20260801;

export const DEMO_PLAN_IDS = {
  classroom: "00000000-0000-4000-8000-000000000001",
  groupTables: "00000000-0000-4000-8000-000000000002",
  examHall: "00000000-0000-4000-8000-000000000003",
};
const DEMO_SHARE_ID = "00000000-0000-4000-8000-000000000004";

function createCourse(random, students, levels, { classLabel, columns = [], reportFillRate = 0, ...course }) {
  const studentIds = students.filter((student) => student.classLabel === classLabel).map(({ id }) => id);
  const gradeScale = course.gradeScale ?? "grades1to6";
  const drawGrades = (fillRate) => createGrades(random, { studentIds, gradeScale, levels, fillRate });
  return {
    studentIds,
    columns: columns.map(({ fillRate, ...column }, index) => ({
      id: `${course.id}-${index + 1}`,
      grades: drawGrades(fillRate),
      ...column,
    })),
    reportGrades: removeTendencies(drawGrades(reportFillRate)),
    absences: createAbsences(random, studentIds),
    ...course,
  };
}

function addSpecialCases(courses) {
  const maths = findById(courses, "maths-9b");
  maths.columns[1].grades.emre = "NB";
  maths.absences.push({ studentId: "mia", date: getPastSchoolDay(3), hours: 2, excused: true, note: "Orthodontist" });
  maths.warnings = [
    {
      studentId: "tim",
      grade: "5",
      date: getPastSchoolDay(12),
      reason: "Both tests failed, and homework is often missing.",
    },
  ];
  findById(courses, "maths-q1").columns[0].grades.oluwaseun = "AT";
  findById(courses, "computing-7a").absences = [];
}

function addPlan(course, { id, name, seatedCount, ...room }) {
  course.plans = [{ id, name, layout: createLayout(course.studentIds.slice(0, seatedCount), room) }];
}

export function buildDemoSchool() {
  const random = createRandom(SEED);
  const students = CLASSES.flatMap((schoolClass) => createDemoClass(random, schoolClass));
  const levels = { ...createLevels(random, students), lena: 2, mia: 5, tim: 13 };
  const courses = COURSES.map((course) => createCourse(random, students, levels, course));
  addSpecialCases(courses);
  addPlan(findById(courses, "maths-9b"), {
    id: DEMO_PLAN_IDS.classroom,
    name: "Room 204",
    seatedCount: 22,
    rows: 5,
    cols: 6,
  });
  addPlan(findById(courses, "class-7a"), {
    id: DEMO_PLAN_IDS.groupTables,
    name: "Group tables",
    rows: 4,
    cols: 8,
    aisleCols: [2, 5],
  });
  addPlan(findById(courses, "physics-10a"), {
    id: DEMO_PLAN_IDS.examHall,
    name: "Exam hall",
    rows: 12,
    cols: 12,
    aisleCols: [1, 3, 5, 6, 8, 10],
  });
  const sharedLayout = createLayout(findById(courses, "english-9b").studentIds, { rows: 5, cols: 7, aisleCols: [3] });

  return buildSchool({
    teachers: TEACHERS,
    terms: [createTerm("current-term", 0), createTerm("previous-term", 6)],
    students,
    courses,
    shares: [
      {
        id: DEMO_SHARE_ID,
        fromTeacherId: "okafor",
        toTeacherId: "weber",
        courseId: "english-9b",
        name: "Language lab",
        layout: sharedLayout,
      },
    ],
    externalAbsenceTotals: [{ courseId: "maths-9b", studentId: "tim", hours: 6, unexcusedHours: 4 }],
  });
}
