import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useState } from "react";
import { Keyboard, Platform, StyleSheet } from "react-native";
import { Touchable } from "../components";
import { formatCalendarDate, parseCalendarDate } from "../domain/dates";
import { useLockStore } from "../hooks/useLockStore";
import { useTranslation } from "../i18n";
import { useTheme } from "../theme";
import { DateFieldFrame } from "./DateFieldFrame";

/** A date field that opens the platform's calendar: a dialog on Android, and inline below the field on iOS. */
export function DatePicker({ value, onChange, label }) {
  const { locale, formatDate } = useTranslation();
  const { colors, isDark } = useTheme();
  const isLocked = useLockStore((state) => state.status === "locked");
  const [isCalendarExpanded, setIsCalendarExpanded] = useState(false);
  const pickerProps = {
    mode: "date",
    value: parseCalendarDate(value),
    onValueChange: (event, date) => onChange(formatCalendarDate(date)),
  };

  // Android's dialog is a separate window, which would stay above the lock screen.
  useEffect(() => {
    if (isLocked && Platform.OS === "android") DateTimePickerAndroid.dismiss("date");
  }, [isLocked]);

  function handlePress() {
    Keyboard.dismiss();
    if (Platform.OS === "android") {
      DateTimePickerAndroid.open(pickerProps);
    } else {
      setIsCalendarExpanded(!isCalendarExpanded);
    }
  }

  return (
    <>
      <Touchable aria-label={`${label}: ${formatDate(value)}`} aria-expanded={isCalendarExpanded} onPress={handlePress}>
        <DateFieldFrame value={value} />
      </Touchable>
      {isCalendarExpanded && (
        <DateTimePicker
          {...pickerProps}
          display="inline"
          locale={locale}
          accentColor={colors.primary}
          themeVariant={isDark ? "dark" : "light"}
          style={styles.calendar}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: "center" },
});
