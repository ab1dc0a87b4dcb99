import openApiDocument from "../../../server/openapi.json";
import { selectCourse, signInApiDevice } from "../../support/createApiDevice";
import { describeRecord } from "./records";
import { removeAllCourses } from "./removeAllCourses";

/** Returns the paths of fields that the schema requires and value lacks, or that value has and the schema lacks. */
function findFieldMismatches(value, schema, path) {
  if (schema.items) {
    return value.flatMap((item) => findFieldMismatches(item, schema.items, `${path}[]`));
  }
  const { properties, required } = openApiDocument.components.schemas[schema.$ref?.split("/").at(-1)] ?? {};
  if (!properties) {
    return [];
  }
  return [...new Set([...required, ...Object.keys(value)])].flatMap((name) =>
    name in value && name in properties
      ? findFieldMismatches(value[name], properties[name], `${path}.${name}`)
      : [`${path}.${name}`],
  );
}

export function defineDownloadTests(context) {
  let device;
  const downloadTerm = (options) => device.api.downloadTerm(device.session, options);
  const fetchFirstPhoto = () =>
    device.api.fetchPhoto(device.session, device.download.students.find((student) => student.photoVersion).id);

  beforeEach(async () => {
    device = await signInApiDevice(context.server);
  });

  test("its fields are those of the OpenAPI document", () => {
    expect(findFieldMismatches(device.download, { $ref: "Download" }, "download")).toEqual([]);
  });

  test("without a term it holds the current term", () => {
    const { termId, terms } = device.download;

    expect(terms.filter((term) => term.isCurrent)).toMatchObject([{ id: termId }]);
  });

  test("the previous term holds only its own courses", async () => {
    const previousTerm = device.download.terms.find((term) => !term.isCurrent);

    const { courses } = await device.fetchDownload(previousTerm.id);

    expect(new Set(courses.map((course) => course.termId))).toEqual(new Set([previousTerm.id]));
  });

  test("a term that is not offered is not found", async () => {
    await expect(device.fetchDownload("unknown-term")).rejects.toMatchObject({ code: "not_found" });
  });

  test("a course that was taken from the teacher leaves nothing behind", async () => {
    const { course } = selectCourse(device.download, "Maths 9b");

    await context.server.setCourseAccess({ courseId: course.id, hasAccess: false });

    expect(JSON.stringify(await device.fetchDownload())).not.toContain(course.id);
  });

  test("an unchanged term is not sent again", async () => {
    const { etag } = await downloadTerm();

    expect(await downloadTerm({ etag })).toBeNull();
  });

  test.each([
    ["an upload", () => device.uploadChange(describeRecord(device, "absence").buildUpsert())],
    ["the term lock", () => context.server.setTermLocked(true)],
    ["an exposure switch", () => context.server.setExposure({ phone: false })],
  ])("%s changes the ETag", async (description, changeServer) => {
    const { etag } = await downloadTerm();

    await changeServer();

    expect((await downloadTerm({ etag })).etag).not.toBe(etag);
  });

  test("fields that the school does not expose are absent", async () => {
    await context.server.setExposure({
      photos: false,
      dateOfBirth: false,
      phone: false,
      email: false,
      guardian: false,
    });

    const { students } = await device.fetchDownload();

    expect(new Set(students.flatMap(Object.keys))).toEqual(new Set(["id", "firstName", "lastName", "classLabel"]));
  });

  test("a photo is a JPEG file", async () => {
    expect([...(await fetchFirstPhoto()).slice(0, 3)]).toEqual([0xff, 0xd8, 0xff]);
  });

  test("a photo is not found while photos are switched off", async () => {
    await context.server.setExposure({ photos: false });

    await expect(fetchFirstPhoto()).rejects.toMatchObject({ code: "not_found" });
  });

  test("a photo of a student outside the teacher's scope is not found", async () => {
    await removeAllCourses(context.server, device);

    await expect(fetchFirstPhoto()).rejects.toMatchObject({ code: "not_found" });
  });

  test("the directory lists colleagues without the caller", async () => {
    const teacherIds = (await device.api.fetchTeachers(device.session)).map(({ id }) => id);

    expect(teacherIds).toContain(context.colleagueId);
    expect(teacherIds).not.toContain(device.download.teacher.id);
  });

  test("a restore changes the epoch and raises the versions", async () => {
    await context.finishRestore();

    const { serverEpoch, courses } = await device.fetchDownload();

    expect(serverEpoch).not.toBe(device.download.serverEpoch);
    expect(courses[0].serverVersion).toBeGreaterThan(device.download.courses[0].serverVersion);
  });
}
