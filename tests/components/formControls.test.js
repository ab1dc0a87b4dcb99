import { fireEvent, render, screen } from "@testing-library/react-native";

import { SelectField, Stepper, SwitchRow, TextField } from "../../src/components";
import { StoresContext } from "../../src/store/StoresProvider";
import { createTestDevice } from "../support/createTestDevice";
import { fillField, pressButton } from "../support/screenActions";

const COLLEAGUES = [
  { value: "moreau", label: "Élodie Moreau" },
  { value: "oezdemir", label: "Selin Özdemir" },
];

async function openColleaguePicker(onChange) {
  const { stores } = await createTestDevice();
  render(
    <StoresContext value={stores}>
      <SelectField label="Colleague" options={COLLEAGUES} value={null} onChange={onChange} isSearchable />
    </StoresContext>,
  );
  await pressButton("Colleague: Choose");
}

test("a text field counts code points and keeps text past its limit", () => {
  render(<TextField label="Note" value="ok 👍" lengthLimit={3} />);

  expect(screen.getByText("4/3")).toBeVisible();
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("ok 👍");
});

test("a select field finds an option without its diacritics", async () => {
  const onChange = jest.fn();
  await openColleaguePicker(onChange);

  await fillField("Search", "ozdem");
  fireEvent.press(screen.getByRole("radio"));

  expect(onChange).toHaveBeenCalledWith("oezdemir");
});

test("a select field says when nothing matches", async () => {
  await openColleaguePicker(jest.fn());

  await fillField("Search", "weber");

  expect(screen.getByText("No matches")).toBeVisible();
});

test("a press anywhere on a switch row toggles it", () => {
  const onValueChange = jest.fn();
  render(<SwitchRow label="Excused" value={false} onValueChange={onValueChange} />);

  fireEvent.press(screen.getByRole("switch", { name: "Excused", checked: false }));

  expect(onValueChange).toHaveBeenCalledWith(true);
});

test("a stepper stops at its maximum", async () => {
  render(<Stepper label="Hours" value={12} min={1} max={12} onChange={jest.fn()} />);

  expect(await screen.findByRole("button", { name: "Increase: Hours" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Decrease: Hours" })).toBeEnabled();
});
