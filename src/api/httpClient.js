import { create as createAxiosInstance } from "axios";

import { classifyResponse, classifyTransportError } from "./errorClassification";

const DEFAULT_TIMEOUT_MS = 20_000;

/** Returns sendRequest(config, isExpected), which resolves to a response that isExpected accepts or throws an AppError. */
export function createHttpClient({ httpAdapter, network, getAbortSignal }) {
  const client = createAxiosInstance({
    adapter: httpAdapter,
    timeout: DEFAULT_TIMEOUT_MS,
    // A redirect could carry the credentials to another host, or to plain HTTP.
    maxRedirects: 0,
    validateStatus: () => true,
  });

  return async function sendRequest(config, isExpected) {
    const response = await client.request({ ...config, signal: getAbortSignal?.() }).catch(async (error) => {
      throw classifyTransportError(error, await network.checkConnection());
    });
    if (!isExpected(response)) throw classifyResponse(response);
    return response;
  };
}
