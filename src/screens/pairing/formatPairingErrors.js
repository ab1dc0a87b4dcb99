const FIELD_BY_ERROR_CODE = {
  address_required: "serverAddress",
  address_invalid: "serverAddress",
  address_not_https: "serverAddress",
  pairing_code_required: "pairingCode",
  pairing_code_invalid: "pairingCode",
  pairing_code_used: "pairingCode",
  pairing_code_expired: "pairingCode",
  pairing_code_other_teacher: "pairingCode",
};

/** The error's message under the name of its field, or under "form". */
export function formatPairingErrors(error, formatError) {
  return error ? { [FIELD_BY_ERROR_CODE[error.code] ?? "form"]: formatError(error) } : {};
}
