import "@expo/metro-runtime";
import { Platform } from "react-native";

// Each entry loads modules that fail on the other's platform, so neither can be a static import.
if (Platform.OS === "web") {
  require("./preview/browserEntry");
} else {
  require("../index");
}
