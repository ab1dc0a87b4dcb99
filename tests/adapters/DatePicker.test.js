import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, renderAsync, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { DatePicker } from "../../src/adapters/DatePicker";
import { TranslationProvider } from "../../src/i18n";
import { ThemeProvider } from "../../src/theme";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the props that the platform's calendar received. */
async function openCalendar(onChange) {
  await renderAsync(
    <TranslationProvider language="en">
      <ThemeProvider appearance="light">
        <DatePicker label="Date" value="2027-01-08" onChange={onChange} />
      </ThemeProvider>
    </TranslationProvider>,
  );
  fireEvent.press(screen.getByRole("button", { name: "Date: 8 Jan 2027" }));
  return (Platform.OS === "android" ? DateTimePickerAndroid.open : DateTimePicker).mock.lastCall[0];
}

test("the calendar opens at the field's date", async () => {
  const calendarProps = await openCalendar(jest.fn());

  expect(calendarProps.value.toDateString()).toBe("Fri Jan 08 2027");
});

test("a date picked at 00:30 is reported as the local calendar date", async () => {
  const onChange = jest.fn();
  const calendarProps = await openCalendar(onChange);

  calendarProps.onValueChange({}, new Date(2027, 0, 11, 0, 30));

  expect(onChange).toHaveBeenCalledWith("2027-01-11");
});
