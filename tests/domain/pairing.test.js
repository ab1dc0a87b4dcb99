import { normalizePairingCode, normalizeServerAddress } from "../../src/domain/pairing";

test.each([
  ["  school.example ", "https://school.example"],
  ["HTTPS://School.Example/", "https://school.example"],
  ["school.example:8443", "https://school.example:8443"],
  ["https://school.example/Pultino/", "https://school.example/Pultino"],
])("the address %j means %s", (address, expected) => {
  expect(normalizeServerAddress(address)).toBe(expected);
});

test.each([
  [" ", "address_required"],
  [" HTTP://school.example", "address_not_https"],
  ["ftp://school.example", "address_invalid"],
  ["https://", "address_invalid"],
  ["my school", "address_invalid"],
  ["school.example@other.example", "address_invalid"],
  ["school.example?page=1", "address_invalid"],
])("the address %j is refused with %s", (address, code) => {
  expect(() => normalizeServerAddress(address)).toThrow(code);
});

test("a pairing code is accepted in lower case, with separators and with look-alike letters", () => {
  expect(normalizePairingCode(" ab-o1 il\u20137k ")).toBe("AB01117K");
});

test("an empty pairing code is refused", () => {
  expect(() => normalizePairingCode(" - ")).toThrow("pairing_code_required");
});
