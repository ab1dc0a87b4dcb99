import axios, { AxiosError, AxiosHeaders } from "axios";

/** Converts the config that axios passes to an adapter into {method, path, query, headers, body}. */
export function parseRequest(config) {
  const url = new URL(axios.getUri(config));
  const headerEntries = Object.entries(config.headers.toJSON()).map(([name, value]) => [name.toLowerCase(), value]);
  return {
    method: config.method.toUpperCase(),
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    headers: Object.fromEntries(headerEntries),
    body: config.data ? JSON.parse(config.data) : undefined,
  };
}

/** Returns the axios response, or throws it as axios's own adapters do when validateStatus refuses the status. */
export function settleResponse(config, { status = 200, headers, body, content = JSON.stringify(body) ?? "" }) {
  const needsEncoding = config.responseType === "arraybuffer" && typeof content === "string";
  const response = {
    status,
    headers: new AxiosHeaders({ "cache-control": "no-store", "content-type": "application/json", ...headers }),
    data: needsEncoding ? new TextEncoder().encode(content).buffer : content,
    config,
    request: {},
  };
  if (config.validateStatus && !config.validateStatus(status)) {
    const code = status >= 500 ? AxiosError.ERR_BAD_RESPONSE : AxiosError.ERR_BAD_REQUEST;
    throw new AxiosError(`Request failed with status code ${status}`, code, config, response.request, response);
  }
  return response;
}
