import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, renderAsync, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { DatePicker } from "../../src/adapters/DatePicker";
import { TranslationProvider } from "../../src/i18n";
import { StoresContext } from "../../src/store/StoresProvider";
import { ThemeProvider } from "../../src/theme";
import { createApprovedDevice } from "../support/createTestDevice";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

/** Returns the device and the props that the platform's calendar received. */
async function openCalendar(onChange) {
  const device = await createApprovedDevice();
  await renderAsync(
    <StoresContext value={device.stores}>
      <TranslationProvider language="en">
        <ThemeProvider appearance="light">
          <DatePicker label="Date" value="2027-01-08" onChange={onChange} />
        </ThemeProvider>
      </TranslationProvider>
    </StoresContext>,
  );
  fireEvent.press(screen.getByRole("button", { name: "Date: 8 Jan 2027" }));
  const [calendarProps] = (Platform.OS === "android" ? DateTimePickerAndroid.open : DateTimePicker).mock.lastCall;
  return { device, calendarProps };
}

test("the calendar opens at the field's date", async () => {
  const { calendarProps } = await openCalendar(jest.fn());

  expect(calendarProps.value.toDateString()).toBe("Fri Jan 08 2027");
});

test("a date picked at 00:30 is reported as the local calendar date", async () => {
  const onChange = jest.fn();
  const { calendarProps } = await openCalendar(onChange);

  calendarProps.onValueChange({}, new Date(2027, 0, 11, 0, 30));

  expect(onChange).toHaveBeenCalledWith("2027-01-11");
});

test("a lock dismisses the calendar dialog, which only Android has", async () => {
  const { device } = await openCalendar(jest.fn());

  await act(async () => device.getLockState().lockApp());

  expect(DateTimePickerAndroid.dismiss.mock.calls).toEqual(Platform.OS === "android" ? [["date"]] : []);
});
