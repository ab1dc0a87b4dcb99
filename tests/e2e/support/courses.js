import { formatFullName } from "../../../src/domain/names";
import { selectCourse, signInApiDevice } from "../../support/createApiDevice";

/** The IDs and names of a course on the real server. Its `student` has a photo and no warning. */
export async function describeCourse(server, courseName) {
  const { download } = await signInApiDevice(server);
  const { course, columns, students } = selectCourse(download, courseName);
  const warnedIds = download.warnings.map((warning) => warning.studentId);
  const student = students.find(({ id, photoVersion }) => photoVersion && !warnedIds.includes(id));
  return {
    courseId: course.id,
    students,
    student,
    studentId: student.id,
    studentName: formatFullName(student),
    getColumnId: (columnTitle) => columns.find(({ title }) => title === columnTitle).id,
  };
}

export async function openCourse(device, courseName) {
  await device.openTab("Courses");
  await device.pressButton(new RegExp(`^${courseName},`));
}

export function getCell(device, studentName, columnTitle) {
  return device.page.getByRole("button", { name: `${studentName}, ${columnTitle}:` });
}
