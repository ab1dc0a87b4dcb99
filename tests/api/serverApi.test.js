import { inspect } from "node:util";

import { settleResponse } from "../../dev/fake-server/axiosMessages";
import { createFakeServer, FAKE_SERVER_URL } from "../../dev/fake-server/createFakeServer";
import { createServerApi } from "../../src/api/serverApi";

const SESSION = { serverUrl: FAKE_SERVER_URL, deviceId: "device-1", token: "token-1" };
const network = { checkConnection: async () => true };

function createApiWithResponse(response) {
  const httpAdapter = jest.fn(async (config) => settleResponse(config, response));
  return { httpAdapter, api: createServerApi({ httpAdapter, network }) };
}

test("a request follows no redirect and has a timeout", async () => {
  const { api, httpAdapter } = createApiWithResponse({ body: [] });

  await api.fetchTeachers(SESSION);

  expect(httpAdapter.mock.calls[0][0]).toMatchObject({ maxRedirects: 0, timeout: 20_000 });
});

test("JSON that is not a download is an error and not an empty download", async () => {
  const { api } = createApiWithResponse({ body: { status: "ok" } });

  await expect(api.downloadTerm(SESSION)).rejects.toMatchObject({ code: "unexpected_response" });
});

test("results for other changes than those sent are an error", async () => {
  const { api } = createApiWithResponse({ body: { results: [{ changeId: "change-2", status: "applied" }] } });

  await expect(api.uploadChanges(SESSION, [{ id: "change-1" }])).rejects.toMatchObject({ code: "unexpected_response" });
});

test("the error of a failed sign-in holds no password", async () => {
  const server = createFakeServer();
  server.setFault("timeout");
  const api = createServerApi({ httpAdapter: server.httpAdapter, network });

  const error = await api
    .createSession({ serverUrl: FAKE_SERVER_URL }, { username: "weber", password: "s3cret-text" })
    .catch((reason) => reason);

  expect(error.code).toBe("timeout");
  expect(inspect(error, { depth: null })).not.toContain("s3cret-text");
});
