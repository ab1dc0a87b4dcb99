const GRADE_COLORS = ["#15803D", "#65A30D", "#0EA5E9", "#FACC15", "#F97316", "#DC2626"];

const sharedColors = {
  brand: "#2563EB",
  pendingSolid: "#B45309",
  successSolid: "#15803D",
  errorSolid: "#B91C1C",
  onSolid: "#FFFFFF",
};

export const lightTheme = {
  isDark: false,
  colors: {
    ...sharedColors,
    primary: "#2563EB",
    primaryStrong: "#1E40AF",
    primaryTint: "#EFF6FF",
    onPrimary: "#FFFFFF",
    page: "#F8FAFC",
    surface: "#FFFFFF",
    surfaceMuted: "#F1F5F9",
    border: "#E2E8F0",
    borderStrong: "#8492A6",
    text: "#0F172A",
    textSecondary: "#475569",
    textSubtle: "#64748B",
    pending: "#92400E",
    pendingTint: "#FEF3C7",
    pendingDot: "#D97706",
    error: "#991B1B",
    errorTint: "#FEE2E2",
    failing: "#B91C1C",
    success: "#166534",
    successTint: "#DCFCE7",
    pressed: "rgba(15, 23, 42, 0.08)",
    backdrop: "rgba(15, 23, 42, 0.45)",
    shadow: "rgba(15, 23, 42, 0.16)",
  },
  accents: {
    blue: { solid: "#2563EB", text: "#1D4ED8", tint: "#EFF6FF", border: "#DBEAFE" },
    indigo: { solid: "#4F46E5", text: "#4338CA", tint: "#EEF2FF", border: "#E0E7FF" },
    violet: { solid: "#7C3AED", text: "#6D28D9", tint: "#F5F3FF", border: "#E9E2FD" },
    teal: { solid: "#0F766E", text: "#0F766E", tint: "#F0FDFA", border: "#D2F4EC" },
    green: { solid: "#15803D", text: "#166534", tint: "#F0FDF4", border: "#D3F2DE" },
    sky: { solid: "#0369A1", text: "#0369A1", tint: "#F0F9FF", border: "#D7EDFB" },
  },
  gradeColors: GRADE_COLORS,
};

export const darkTheme = {
  isDark: true,
  colors: {
    ...sharedColors,
    primary: "#60A5FA",
    primaryStrong: "#BFDBFE",
    primaryTint: "#172554",
    onPrimary: "#0B1220",
    page: "#0B1220",
    surface: "#151E30",
    surfaceMuted: "#1E293B",
    border: "#273449",
    borderStrong: "#64748B",
    text: "#F1F5F9",
    textSecondary: "#CBD5E1",
    textSubtle: "#94A3B8",
    pending: "#FCD34D",
    pendingTint: "#422006",
    pendingDot: "#FBBF24",
    error: "#FCA5A5",
    errorTint: "#450A0A",
    failing: "#FCA5A5",
    success: "#86EFAC",
    successTint: "#052E16",
    pressed: "rgba(241, 245, 249, 0.14)",
    backdrop: "rgba(0, 0, 0, 0.65)",
    shadow: "rgba(0, 0, 0, 0.5)",
  },
  accents: {
    blue: { solid: "#2563EB", text: "#93C5FD", tint: "#121F3D", border: "#1C3263" },
    indigo: { solid: "#4F46E5", text: "#A5B4FC", tint: "#181C3F", border: "#292C66" },
    violet: { solid: "#7C3AED", text: "#C4B5FD", tint: "#1F193E", border: "#372766" },
    teal: { solid: "#0F766E", text: "#5EEAD4", tint: "#0C262E", border: "#124044" },
    green: { solid: "#15803D", text: "#86EFAC", tint: "#0D2624", border: "#15412F" },
    sky: { solid: "#0369A1", text: "#7DD3FC", tint: "#0B2238", border: "#113A59" },
  },
  gradeColors: GRADE_COLORS,
};

const COLOR_NAMES_BY_TONE = {
  neutral: { text: "textSecondary", tint: "surfaceMuted" },
  primary: { text: "primary", tint: "primaryTint" },
  pending: { text: "pending", tint: "pendingTint" },
  error: { text: "error", tint: "errorTint" },
  success: { text: "success", tint: "successTint" },
};

/** The names of the text color and the background color of a tone. */
export function getToneColorNames(tone) {
  return COLOR_NAMES_BY_TONE[tone];
}

/** The same accent for the same key, such as a subject or a student ID, on every device. */
export function selectAccent(theme, key) {
  const accents = Object.values(theme.accents);
  const hash = Array.from(key).reduce((sum, character) => (sum * 31 + character.codePointAt(0)) % 65521, 0);
  return accents[hash % accents.length];
}
