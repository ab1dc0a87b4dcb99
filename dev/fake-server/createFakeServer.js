import { buildSchool } from "./buildSchool";
import { createDeviceControls, createRecordControls, createSettingControls } from "./controls";
import { routeRequest } from "./router";
import { createTransport } from "./transport";

/** The fake opens no socket and answers for every address. Tests and the switch panel use this one. */
export const FAKE_SERVER_URL = "https://pultino.school.example";

export const ONE_PIXEL_JPEG_BASE64 =
  "/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wAALCAABAAEBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z";

function drawOnePixel() {
  return Uint8Array.from(atob(ONE_PIXEL_JPEG_BASE64), (character) => character.charCodeAt(0)).buffer;
}

/**
 * Implements the server's HTTP API in memory. Pass httpAdapter to axios as its adapter.
 *
 * @param school The whole state, as plain JSON data from buildSchool. The server changes it in place.
 * @param options.drawPhoto Returns a student's JPEG as an ArrayBuffer.
 */
export function createFakeServer(school = buildSchool(), { drawPhoto = drawOnePixel } = {}) {
  return {
    school,
    ...createTransport((request) => routeRequest(school, { ...request, drawPhoto })),
    ...createDeviceControls(school),
    ...createSettingControls(school),
    ...createRecordControls(school),
  };
}
