const LETTERS_WITHOUT_DECOMPOSITION = { ß: "ss", æ: "ae", œ: "oe", ø: "o", ł: "l", đ: "d", ı: "i" };

// English and German, the app's languages, share one collation order.
const collator = new Intl.Collator("de", { numeric: true });

export function compareNames(first, second) {
  return collator.compare(first, second);
}

export function compareStudents(first, second) {
  return (
    compareNames(first.lastName, second.lastName) ||
    compareNames(first.firstName, second.firstName) ||
    compareNames(first.id, second.id)
  );
}

export function formatFullName({ firstName, lastName }) {
  return `${firstName} ${lastName}`.trim();
}

export function getInitials({ firstName, lastName }) {
  return [firstName, lastName]
    .map((name) => Array.from(name.trim().normalize("NFC"))[0] ?? "")
    .join("")
    .toUpperCase();
}

function foldText(text) {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f]|['\u2019]/g, "")
    .replace(/[ßæœøłđı]/g, (letter) => LETTERS_WITHOUT_DECOMPOSITION[letter]);
}

/** Whether the text contains every word of the query, ignoring case and diacritics. "ue" also finds "ü". */
export function matchesSearch(text, query) {
  const transliteratedText = text.normalize("NFD").replace(/([aou])\u0308/gi, "$1e");
  const searchedText = foldText(`${text} ${transliteratedText}`);
  return foldText(query)
    .split(/[\s,]+/)
    .every((word) => searchedText.includes(word));
}
