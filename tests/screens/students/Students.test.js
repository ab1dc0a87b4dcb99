import { fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { pressButton, pressControl } from "../../support/screenActions";
import { setWindowSize, TABLET_SIZE } from "../../support/setWindowSize";
import { buildColumns, renderSegment } from "../courses/courseSteps";

const MIA = {
  id: "mia",
  firstName: "Mia",
  lastName: "Keller",
  dateOfBirth: "2012-03-14",
  contacts: [
    { kind: "phone", label: "Mother, mobile", value: "030 23125 100" },
    { kind: "guardian", label: "", value: "Sabine Keller" },
  ],
};
const STUDENTS = [MIA, { id: "zoe", firstName: "Zoë", lastName: "Çelik" }];

async function renderStudentDetails({ course, exposure } = {}) {
  await renderSegment("students", { course, school: { students: STUDENTS, exposure } });
  await pressButton(/^Mia Keller/);
}

async function searchStudents(query) {
  await renderSegment("students", { school: { students: STUDENTS } });
  fireEvent.changeText(screen.getByLabelText("Search students"), query);
}

test("the search ignores case and diacritics", async () => {
  await searchStudents(" CELIK ");

  expect(screen.getByText("Zoë Çelik")).toBeOnTheScreen();
  expect(screen.queryByText("Mia Keller")).toBeNull();
});

test("a search without a result says so", async () => {
  await searchStudents("Nowak");

  expect(screen.getByText("No matches")).toBeOnTheScreen();
});

test("the list names each student's class in a course with several classes", async () => {
  await renderSegment("students", { school: { students: [MIA, { ...STUDENTS[1], classLabel: "9a" }] } });

  expect(screen.getByRole("button", { name: /^Zoë Çelik/ })).toHaveTextContent(/Class 9a/);
});

test("the list omits the class that all students have", async () => {
  await renderSegment("students");

  expect(screen.getByRole("button", { name: /^Mia Keller/ })).not.toHaveTextContent(/Class 9b/);
});

test("Student Detail shows master data and contacts", async () => {
  await renderStudentDetails();

  expect(screen.getByText("Class 9b · Born 14 Mar 2012")).toBeOnTheScreen();
  expect(screen.getByText("Sabine Keller")).toBeOnTheScreen();
});

test("Student Detail shows the student's grades, absences and warnings", async () => {
  const course = {
    columns: buildColumns({ mia: "4" }, { mia: "5-" }),
    absences: [{ studentId: "mia", date: "2027-01-08", hours: 2, note: "Overslept" }],
    warnings: [{ studentId: "mia", date: "2027-01-04", reason: "Test 2 failed" }],
  };
  await renderStudentDetails({ course });

  expect(screen.getByLabelText("Average: 4.67")).toBeOnTheScreen();
  expect(screen.getByLabelText("Grades over time. Test 1: 4; Test 2: 5−")).toBeOnTheScreen();
  expect(screen.getByLabelText("Unexcused: 2 h")).toBeOnTheScreen();
  expect(screen.getByText(/Overslept/)).toBeOnTheScreen();
  expect(screen.getByText("Test 2 failed")).toBeOnTheScreen();
});

test("a tap on a phone number hands it to the dialler", async () => {
  await renderStudentDetails();

  await pressControl("link", "Call 030 23125 100, Mother, mobile");

  expect(Linking.openURL).toHaveBeenLastCalledWith("tel:03023125100");
});

test("a device without a dialler says that no call was started", async () => {
  await renderStudentDetails();
  Linking.openURL.mockRejectedValueOnce(new Error("Unable to open URL"));

  await pressControl("link", /^Call/);

  expect(await screen.findByText("The call was not started on this device.")).toBeOnTheScreen();
});

test("a field that the school switched off is named as not shared", async () => {
  await renderStudentDetails({ exposure: { phone: false } });

  expect(screen.getByText("Not shared by school")).toBeOnTheScreen();
  expect(screen.getByText("Phone")).toBeOnTheScreen();
  expect(screen.queryByText("030 23125 100")).toBeNull();
});

test("a student who has no photo is not marked as not shared", async () => {
  await renderStudentDetails();

  expect(screen.getByRole("heading", { name: "Mia Keller" })).toBeOnTheScreen();
  expect(screen.queryByText(/Not shared by school/)).toBeNull();
});

test("a tablet shows the tapped student's details beside the list", async () => {
  setWindowSize(TABLET_SIZE);

  await renderStudentDetails();

  expect(screen.getByRole("button", { name: /^Mia Keller/ })).toBeExpanded();
  expect(screen.getByText("Sabine Keller")).toBeOnTheScreen();
});

test("a tablet shows no student's details before a name is tapped", async () => {
  setWindowSize(TABLET_SIZE);

  await renderSegment("students", { school: { students: [MIA] } });

  expect(screen.getByText("Choose a student")).toBeOnTheScreen();
  expect(screen.queryByText("Sabine Keller")).toBeNull();
});

test("a tablet with text at 200% opens the details as a screen", async () => {
  setWindowSize({ ...TABLET_SIZE, fontScale: 2 });

  await renderStudentDetails();

  expect(screen.getByText("Sabine Keller")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Search students")).toBeNull();
});

test("a student who left the course has an explanation instead of totals of zero", async () => {
  await renderSegment("students", {
    prepare: async ({ actions, server, runSync }) => {
      await actions.setPartialGrade({ columnId: "test-1", studentId: "mia", value: "2" });
      server.setEnrollment({ courseId: "maths-9b", studentId: "mia", isEnrolled: false });
      await runSync();
    },
  });

  await pressButton(/^Mia Keller/);

  expect(screen.getByText(/^Grades and absences are no longer on this device/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Absent:/)).toBeNull();
});
