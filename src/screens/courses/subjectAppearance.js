import { selectAccent } from "../../theme";

const CLASS_APPEARANCE = { icon: "people", accentName: "indigo" };

// German and English subject names. The first match wins, so "Physical Education" precedes "Physics".
const SUBJECT_APPEARANCES = [
  { pattern: /math|rechnen/i, icon: "calculator", accentName: "blue" },
  { pattern: /sport|physical ed|^pe$|tanz|dance|schwimm/i, icon: "football", accentName: "teal" },
  { pattern: /physi|astro/i, icon: "planet", accentName: "violet" },
  { pattern: /informati|comput/i, icon: "code-slash", accentName: "teal" },
  { pattern: /bio|sachunterricht/i, icon: "leaf", accentName: "green" },
  { pattern: /chemi|naturwissen|^(natural )?science/i, icon: "flask", accentName: "teal" },
  { pattern: /deutsch|german|literatur/i, icon: "book", accentName: "violet" },
  { pattern: /englis/i, icon: "chatbubbles", accentName: "sky" },
  { pattern: /franz|french|spanis|itali|russi|niederl|dutch|türk|turk/i, icon: "language", accentName: "indigo" },
  { pattern: /late?in|griech|greek/i, icon: "library", accentName: "teal" },
  { pattern: /geschichte|history/i, icon: "hourglass", accentName: "teal" },
  { pattern: /erdkunde|geogra/i, icon: "earth", accentName: "green" },
  { pattern: /politi|so[zc]ial|gesellschaft|wirtschaft|econom/i, icon: "newspaper", accentName: "sky" },
  { pattern: /religio|ethi|philosoph/i, icon: "compass", accentName: "indigo" },
  { pattern: /musi|vokal|chor|choir/i, icon: "musical-notes", accentName: "violet" },
  { pattern: /kunst|\barts?\b/i, icon: "color-palette", accentName: "indigo" },
  { pattern: /techni|technolog|werken/i, icon: "construct", accentName: "blue" },
];

/** The { icon, accent } of a subject. `subject` is null for a class teacher's course. */
export function getSubjectAppearance(theme, subject) {
  const appearance =
    subject === null ? CLASS_APPEARANCE : SUBJECT_APPEARANCES.find(({ pattern }) => pattern.test(subject));
  if (!appearance) return { icon: "school", accent: selectAccent(theme, subject) };
  return { icon: appearance.icon, accent: theme.accents[appearance.accentName] };
}
