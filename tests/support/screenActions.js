import { act, fireEvent, screen } from "@testing-library/react-native";

export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
  });
}

export function pressButton(name) {
  return pressControl("button", name);
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function submitCredentials({ username, password }) {
  await fillField("Username", username);
  await fillField("Password", password);
  await pressButton(/^(Sign in and sync|Offline – changes are kept)$/);
}

export async function submitPairing(serverAddress, pairingCode) {
  await fillField("Server address", serverAddress);
  await fillField("Pairing code", pairingCode);
  await pressButton("Request approval");
}

/** For renderApp's prepare: leaves one pending change, a 2− as Mia Keller's Test 1. */
export function enterPendingGrade({ actions }) {
  return actions.setPartialGrade({ columnId: "test-1", studentId: "mia", value: "2-" });
}
