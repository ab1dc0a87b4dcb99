import { act } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";

/**
 * Returns a function that presses Android's back button for the latest handler added after this call. The test file
 * must restore its mocks afterwards.
 */
export function mockAndroidBackButton() {
  jest.replaceProperty(Platform, "OS", "android");
  const addEventListener = jest.spyOn(BackHandler, "addEventListener");

  return function pressBackButton() {
    const [, handleBackPress] = addEventListener.mock.lastCall;
    return act(async () => expect(handleBackPress()).toBe(true));
  };
}
