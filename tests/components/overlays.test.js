import { renderAsync, screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { BottomSheet, ConfirmDialog, OverlayHost, SnackbarProvider, Text } from "../../src/components";
import { TabScene } from "../../src/screens/shell/TabScene";
import { mockAndroidBackButton } from "../support/mockAndroidBackButton";

const WINDOW_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

function TestTab({ children }) {
  return (
    <SafeAreaInsetsContext value={WINDOW_INSETS}>
      <SnackbarProvider>
        <OverlayHost>
          <TabScene hasRail={false}>
            <Text>Screen content</Text>
            {children}
          </TabScene>
        </OverlayHost>
      </SnackbarProvider>
    </SafeAreaInsetsContext>
  );
}

function renderInTab(overlay) {
  return renderAsync(overlay, { wrapper: TestTab });
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ["sheet", BottomSheet],
  ["dialog", ConfirmDialog],
])("an open %s hides the screen from screen readers", async (_overlayKind, OverlayComponent) => {
  await renderInTab(<OverlayComponent title="Language" />);

  expect(screen.getByRole("heading")).toHaveTextContent("Language");
  expect(screen.queryByText("Screen content")).toBeNull();
});

test("closing a sheet exposes the screen to screen readers again", async () => {
  await renderInTab(<BottomSheet title="Language" />);

  await screen.rerenderAsync(<BottomSheet title="Language" visible={false} />);

  expect(screen.getByText("Screen content")).toBeVisible();
});

test("a sheet that a tab opens is padded by the window's bottom inset", async () => {
  await renderInTab(<BottomSheet title="Language" />);

  expect(screen.getByLabelText("Language")).toHaveStyle({ paddingBottom: WINDOW_INSETS.bottom });
});

test("a dialog dismisses the keyboard", async () => {
  const dismissSpy = jest.spyOn(Keyboard, "dismiss");

  await renderInTab(<ConfirmDialog title="Discard what you entered?" />);

  expect(dismissSpy).toHaveBeenCalledTimes(1);
});

test("Android's back button cancels a dialog", async () => {
  const pressBackButton = mockAndroidBackButton();
  const onCancel = jest.fn();
  await renderInTab(<ConfirmDialog title="Discard what you entered?" onCancel={onCancel} />);

  await pressBackButton();

  expect(onCancel).toHaveBeenCalledTimes(1);
});
