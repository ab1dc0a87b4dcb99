import { act, renderHook, waitFor } from "@testing-library/react-native";

import { DEFAULT_COURSE } from "../../dev/fake-server/buildSchool";
import { useAbsences } from "../../src/hooks/useAbsences";
import { useCourses } from "../../src/hooks/useCourses";
import { useCourseStudents } from "../../src/hooks/useCourseStudents";
import { useExternalAbsenceTotals } from "../../src/hooks/useExternalAbsenceTotals";
import { useGradebook } from "../../src/hooks/useGradebook";
import { usePhotoUri } from "../../src/hooks/usePhotoUri";
import { useTerms } from "../../src/hooks/useTerms";
import { StoresContext } from "../../src/store/StoresProvider";
import { createSyncedDevice } from "../support/createTestDevice";
import { ABSENCE, buildStudents, TWO_TERMS } from "../support/syncScenarios";

const GRADED_SCHOOL = {
  courses: [
    {
      ...DEFAULT_COURSE,
      absences: [ABSENCE],
      columns: [{ id: "test-1", title: "Test 1", grades: { lena: "1", mia: "3" } }],
    },
  ],
};

async function renderDataHook(school, useData) {
  const device = await createSyncedDevice({ school });
  const wrapper = ({ children }) => <StoresContext value={device.stores}>{children}</StoresContext>;
  const useDataSpy = jest.fn(useData);
  return { device, useDataSpy, ...renderHook(useDataSpy, { wrapper }) };
}

test("one edit renders once and replaces only its student's grades", async () => {
  const { device, result, useDataSpy } = await renderDataHook(
    GRADED_SCHOOL,
    () => useGradebook("maths-9b").partialGrades,
  );
  const previousGrades = result.current;

  await act(() => device.setPartialGrade("2"));

  expect(result.current.mia["test-1"].value).toBe("2");
  expect(result.current.lena).toBe(previousGrades.lena);
  expect(useDataSpy).toHaveBeenCalledTimes(2);
});

test("a grade and its sync do not render the users of students and absences", async () => {
  const { device, useDataSpy } = await renderDataHook(GRADED_SCHOOL, () => [
    useCourseStudents("maths-9b"),
    useAbsences("maths-9b"),
  ]);

  await act(() => device.setPartialGrade("2"));
  await act(() => device.runSync());

  expect(useDataSpy).toHaveBeenCalledTimes(1);
});

test("useCourses follows the selected term", async () => {
  const courses = [DEFAULT_COURSE, { id: "art-8a", name: "Art 8a", termId: "previous-term" }];
  const { result } = await renderDataHook({ terms: TWO_TERMS, courses }, () => ({
    ...useTerms(),
    courses: useCourses(),
  }));
  expect(result.current.courses).toMatchObject([{ id: "maths-9b" }]);

  await act(() => result.current.selectTerm("previous-term"));

  expect(result.current.courses).toMatchObject([{ id: "art-8a" }]);
});

test("a class's external absence totals add up those of its students' courses", async () => {
  const school = {
    courses: [DEFAULT_COURSE, { id: "art-9b", name: "Art 9b" }, { id: "class-9b", name: "9b", subject: null }],
    externalAbsenceTotals: [
      { courseId: "maths-9b", studentId: "mia", hours: 4, unexcusedHours: 1 },
      { courseId: "art-9b", studentId: "mia", hours: 2, unexcusedHours: 2 },
    ],
  };

  const { result } = await renderDataHook(school, () => useExternalAbsenceTotals("class-9b"));

  expect(result.current).toEqual({ mia: { hours: 6, unexcusedHours: 3 } });
});

test("usePhotoUri has the photo until the school switches photos off", async () => {
  const school = { students: buildStudents(1, { photoVersion: "1" }) };
  const { device, result } = await renderDataHook(school, () => usePhotoUri(useCourseStudents("maths-9b")[0]));
  await waitFor(() => expect(result.current).toMatch(/^data:image\/jpeg;base64,/));
  device.server.setExposure({ photos: false });

  await act(() => device.runSync());

  expect(result.current).toBeNull();
});
