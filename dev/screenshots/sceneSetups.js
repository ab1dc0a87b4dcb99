// Functions that several scene files run in the page.

/** Every edit draws an ID before it is stored, which makes that adapter the simplest point to inject a failure. */
export function failNextEdits({ adapters }) {
  adapters.random.createUuid = () => {
    throw Object.assign(new Error("injected storage failure"), { code: "storage_full" });
  };
}

/** The pending grade keeps Maths 9b on the device as a flagged course. */
export async function unassignCourse({ actions, server, runSync }) {
  await actions.setPartialGrade({ columnId: "maths-9b-2", studentId: "mia", value: "1+" });
  server.setCourseAccess({ courseId: "maths-9b", hasAccess: false });
  await runSync();
}
