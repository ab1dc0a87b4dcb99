import { createErrorResponse, STATUS_BY_ERROR_CODE } from "./apiErrors";
import { createTransportError } from "./transportErrors";

const STATUS_BY_FOREIGN_FAULT = { foreignBody: 200, redirect: 302, foreignForbidden: 403, badGateway: 502 };

export const FAULTS = [
  "offline",
  "timeout",
  "certificate",
  "lostResponse",
  ...Object.keys(STATUS_BY_FOREIGN_FAULT),
  ...Object.keys(STATUS_BY_ERROR_CODE),
];

/** Answers a request with one of FAULTS. Only lostResponse lets the request reach handleRequest. */
export async function applyFault(fault, config, handleRequest) {
  if (fault in STATUS_BY_ERROR_CODE) {
    return createErrorResponse({ code: fault, message: `fault ${fault} is switched on` });
  }
  if (fault in STATUS_BY_FOREIGN_FAULT) {
    const content = "<!doctype html><title>Guest network</title><p>Sign in to use this network.";
    return { status: STATUS_BY_FOREIGN_FAULT[fault], headers: { "content-type": "text/html" }, content };
  }
  if (fault === "lostResponse") {
    await handleRequest();
  }
  throw createTransportError(fault, config);
}
