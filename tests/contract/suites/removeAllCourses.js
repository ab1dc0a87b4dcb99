/** Takes the courses of every offered term from the device's teacher. */
export async function removeAllCourses(server, device) {
  const { teacher, terms } = device.download;
  for (const term of terms) {
    for (const course of (await device.fetchDownload(term.id)).courses) {
      await server.setCourseAccess({ courseId: course.id, teacherId: teacher.id, hasAccess: false });
    }
  }
}
