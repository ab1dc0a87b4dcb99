import { convertToAppError } from "../../src/domain/errors";

test("an unexpected error becomes internal_error and keeps its cause", () => {
  const cause = new TypeError("course is undefined");

  expect(convertToAppError(cause)).toMatchObject({ code: "internal_error", cause });
});
