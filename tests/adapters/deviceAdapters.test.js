import NetInfo from "@react-native-community/netinfo";
import * as ScreenCapture from "expo-screen-capture";
import * as SecureStore from "expo-secure-store";
import { Platform } from "react-native";
import { deviceAdapters } from "../../src/adapters/deviceAdapters";
import { createTestAdapters } from "../support/createTestAdapters";

jest.mock("@react-native-community/netinfo", () => require("@react-native-community/netinfo/jest/netinfo-mock"));
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("expo-sqlite", () => ({}));
jest.mock("expo-screen-capture");
jest.mock("expo-secure-store", () => ({ WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6, setItemAsync: jest.fn() }));
jest.mock("expo-device", () => ({ modelName: "Model 7" }));
jest.mock("expo-application", () => ({
  nativeApplicationVersion: "1.2.3",
  getAndroidId: () => "android-id",
  getIosIdForVendorAsync: async () => "ios-id",
}));

test.each(["database", "secureStore", "photoFiles", "random", "network", "deviceInfo", "screenPrivacy"])(
  "the tests' %s adapter has every function of the device's",
  (name) => {
    expect(Object.keys(createTestAdapters()[name])).toEqual(expect.arrayContaining(Object.keys(deviceAdapters[name])));
  },
);

test("secure items stay on this device", async () => {
  await deviceAdapters.secureStore.setItem("key", "text");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("key", "text", {
    keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
});

test("NetInfo polls no third-party URL", () => {
  const [configuration] = NetInfo.configure.mock.lastCall;

  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])("NetInfo's isConnected %s is reported as %s", async (isConnected, expectedResult) => {
  const listener = jest.fn();
  NetInfo.refresh.mockResolvedValue({ isConnected });
  NetInfo.addEventListener.mockImplementation((notifyListener) => notifyListener({ isConnected }));

  deviceAdapters.network.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expectedResult);
  expect(await deviceAdapters.network.checkConnection()).toBe(expectedResult);
});

test("the device is described with its platform's identifier", async () => {
  expect(await deviceAdapters.deviceInfo.describeDevice()).toEqual({
    deviceName: "Model 7",
    appVersion: "1.2.3",
    platformIdentifier: `${Platform.OS}-id`,
  });
});

test("the app switcher's preview is hidden by the call that the platform has", async () => {
  await deviceAdapters.screenPrivacy.hideAppSwitcherPreview();

  expect(ScreenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(Platform.OS === "ios" ? 1 : 0);
  expect(ScreenCapture.preventScreenCaptureAsync).toHaveBeenCalledTimes(Platform.OS === "android" ? 1 : 0);
});
