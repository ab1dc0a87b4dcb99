import { DateFieldFrame } from "../../src/adapters/DateFieldFrame";
import { useTheme } from "../../src/theme";

const INPUT_STYLE = { position: "absolute", inset: 0, width: "100%", height: "100%", opacity: 0, cursor: "pointer" };

/** The app's date field under an invisible input, which supplies the browser's calendar. */
export function BrowserDatePicker({ value, onChange, label }) {
  const { isDark } = useTheme();
  return (
    <DateFieldFrame value={value}>
      <input
        type="date"
        required
        aria-label={label}
        value={value}
        onClick={(event) => event.target.showPicker()}
        onChange={(event) => event.target.value && onChange(event.target.value)}
        style={{ ...INPUT_STYLE, boxSizing: "border-box", colorScheme: isDark ? "dark" : "light" }}
      />
    </DateFieldFrame>
  );
}
