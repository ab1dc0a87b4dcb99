/** The first phone number in the school's free text, such as "+49 (0)171 / 39-20 (from 2 pm)", as a tel: URL. */
function createPhoneUrl(text) {
  const number = text.match(/\+?\(?\d(?:[\d\s/.)\u2013-]|\(\d+\))*/)?.[0];
  if (!number) return null;
  // After a country code, "(0)" is the trunk prefix, which is not dialled.
  return `tel:${number.replace(/(\d\s*)\(0\)/, "$1").replace(/[^+\d]/g, "")}`;
}

/** Encoding keeps "?" and "&" in an address from adding recipients or headers. */
function createEmailUrl(text) {
  return text.includes("@") ? `mailto:${encodeURIComponent(text.trim()).replace("%40", "@")}` : null;
}

/** The URL that hands a contact to the dialler or the mail app, or null if it has no number or address. */
export function createContactUrl({ kind, value }) {
  if (kind === "phone") return createPhoneUrl(value);
  return kind === "email" ? createEmailUrl(value) : null;
}
