import { AxiosHeaders } from "axios";

import openApi from "../../server/openapi.json";
import { classifyResponse, classifyTransportError } from "../../src/api/errorClassification";
import { SERVER_ERROR_CODES } from "../../src/domain/errors";

const createResponse = (status, data, headers) => ({ status, data, headers: new AxiosHeaders(headers) });

test("the app knows exactly the error codes of the OpenAPI file", () => {
  expect([...SERVER_ERROR_CODES].sort()).toEqual([...openApi.components.schemas.ErrorBody.properties.code.enum].sort());
});

test.each([
  ["java.security.cert.CertPathValidatorException: Trust anchor not found.", "certificate_invalid"],
  ["The certificate for this server is invalid.", "certificate_invalid"],
  ["Das Zertifikat für diesen Server ist ungültig.", "certificate_invalid"],
  ["Hostname school.example not verified", "certificate_invalid"],
  ["The request timed out.", "timeout"],
  ["Bağlantı kurulamadı.", "server_unreachable"],
])("the native message %j is %s", (message, code) => {
  expect(classifyTransportError(new Error(`fetch failed: ${message}`), true).code).toBe(code);
});

test("without a connection any message is offline", () => {
  expect(classifyTransportError(new Error("fetch failed: timed out"), false).code).toBe("offline");
});

test.each([
  [403, { code: "device_revoked", message: "revoked" }, "device_revoked"],
  [401, { code: "device_revoked", message: "revoked" }, "unexpected_response"],
  [403, { code: "blocked_by_policy", message: "blocked" }, "unexpected_response"],
  [401, "<html>", "unexpected_response"],
  [502, "<html>", "server_error"],
])("status %i with the body %j is %s", (status, data, code) => {
  expect(classifyResponse(createResponse(status, data)).code).toBe(code);
});

test("a 429 carries its Retry-After", () => {
  expect(classifyResponse(createResponse(429, "", { "Retry-After": "90" })).details.retryAfterSeconds).toBe(90);
});
