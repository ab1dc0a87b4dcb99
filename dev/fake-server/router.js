import { ApiError, createErrorResponse } from "./apiErrors";
import { getDeviceState, pairDevice, unpairDevice } from "./routes/devices";
import { downloadTerm } from "./routes/download";
import { getPhoto, listColleagues } from "./routes/roster";
import { createSession, requireSession } from "./routes/sessions";
import { sharePlan } from "./routes/shares";
import { uploadChanges } from "./routes/upload";

// The patterns match the end of the path, because a server address may have a path prefix.
const ROUTES = [
  ["POST", /\/devices\/pair$/, pairDevice],
  ["GET", /\/devices\/([^/]+)$/, getDeviceState],
  ["DELETE", /\/devices\/([^/]+)$/, unpairDevice],
  ["POST", /\/sync\/session$/, createSession],
  ["POST", /\/sync\/changes$/, requireSession(uploadChanges)],
  ["GET", /\/sync\/download$/, requireSession(downloadTerm)],
  ["GET", /\/students\/([^/]+)\/photo$/, requireSession(getPhoto)],
  ["GET", /\/teachers$/, requireSession(listColleagues)],
  ["POST", /\/plans\/([^/]+)\/share$/, requireSession(sharePlan)],
  ["GET", /\/health$/, () => ({ body: { status: "ok" } })],
];

/** Resolves to {status, headers} with either a JSON body or raw content. */
export async function routeRequest(school, request) {
  const route = ROUTES.find(([method, pattern]) => method === request.method && pattern.test(request.path));
  if (!route) {
    return createErrorResponse({ code: "not_found", message: `no route for ${request.method} ${request.path}` });
  }
  const [, pattern, handleRequest] = route;
  try {
    return await handleRequest(school, { ...request, pathId: pattern.exec(request.path)[1] });
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    return createErrorResponse(error);
  }
}
