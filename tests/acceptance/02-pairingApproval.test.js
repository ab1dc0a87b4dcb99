import { act, screen } from "@testing-library/react-native";

import { renderApp } from "../support/renderApp";

test("acceptance check 2: pairing approval", async () => {
  const { server } = await renderApp({ stage: "pending" });
  await screen.findByText(/waiting for approval/);

  server.approveDevice();
  await act(() => screen.getByTestId("approval-scroll-view").props.refreshControl.props.onRefresh());

  expect(await screen.findByRole("heading", { name: "Sign in to sync" })).toBeVisible();
});
