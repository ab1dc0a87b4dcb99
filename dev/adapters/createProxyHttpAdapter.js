import { getAdapter } from "axios";
import { createTransportError } from "../fake-server/transportErrors";

/**
 * Sends the requests for apiUrl to the loopback proxy, because browsers do not trust the development CA. Any other
 * address is unreachable, so that a real school's data never lands in the preview's unencrypted storage.
 */
export function createProxyHttpAdapter({ apiUrl, proxyUrl }) {
  return async (config) => {
    if (config.baseURL !== apiUrl) {
      throw createTransportError("offline", config);
    }
    return getAdapter("fetch", config)({ ...config, baseURL: proxyUrl });
  };
}
