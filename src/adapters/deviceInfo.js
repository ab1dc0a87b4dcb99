import * as Application from "expo-application";
import * as Device from "expo-device";
import { Platform } from "react-native";

export const deviceInfo = {
  async describeDevice() {
    const platformIdentifier =
      Platform.OS === "ios" ? await Application.getIosIdForVendorAsync() : Application.getAndroidId();
    return {
      deviceName: Device.modelName ?? Platform.OS,
      appVersion: Application.nativeApplicationVersion,
      platformIdentifier: platformIdentifier ?? "",
    };
  },
};
