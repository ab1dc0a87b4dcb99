import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from "expo-screen-capture";
import { Platform } from "react-native";

const MAX_BLUR_INTENSITY = 1;

export const screenPrivacy = {
  // Android hides the preview only through FLAG_SECURE, which also blocks screenshots.
  hideAppSwitcherPreview: () =>
    Platform.OS === "ios" ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY) : preventScreenCaptureAsync(),
};
