import { listSeatableStudents } from "../../../src/screens/seating/seatNames";

test("a seat shows the shortest name that is unique in the course", () => {
  const students = [
    { firstName: "Ben Luca", lastName: "Brandt" },
    { firstName: "Mia", lastName: "Öztürk" },
    { firstName: "Mia", lastName: "Keller" },
    { firstName: "Mia", lastName: "Koch" },
  ];

  expect(listSeatableStudents(students).map((student) => student.seatName)).toEqual([
    "Ben",
    "Mia Ö.",
    "Mia Ke.",
    "Mia Ko.",
  ]);
});
