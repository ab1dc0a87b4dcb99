import { AxiosError } from "axios";

// On a phone, axios wraps the errors of Expo's fetch, which carry a native message and no axios code.
const TRANSPORT_ERRORS = {
  offline: { message: "fetch failed: The Internet connection appears to be offline." },
  lostResponse: { message: "fetch failed: The network connection was lost." },
  certificate: {
    message:
      "fetch failed: java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.",
  },
  timeout: { message: "timeout exceeded", code: AxiosError.ETIMEDOUT },
};

/** @param {"offline" | "lostResponse" | "certificate" | "timeout"} kind */
export function createTransportError(kind, config) {
  const { message, code } = TRANSPORT_ERRORS[kind];
  return new AxiosError(message, code, config, {});
}
