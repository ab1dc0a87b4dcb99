import "react-native-gesture-handler/jestSetup";
import { configure } from "@testing-library/react-native";
import { Platform, View } from "react-native";
import { setUpTests } from "react-native-reanimated";
import { PHONE_SIZE, setWindowSize } from "./setWindowSize";

jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);

jest.mock("expo-constants", () => {
  const actualModule = jest.requireActual("expo-constants");
  const constants = { executionEnvironment: "bare", expoConfig: require("../../app.json").expo };
  return { ...actualModule, __esModule: true, default: constants };
});

// Without a layout engine FlashList measures nothing and renders no row.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 400, height: 2000 });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 48 }),
  };
});

// The dropdown's FlatList updates its render window in a timer, outside act. This period exceeds the test timeout.
jest.mock("react-native/Libraries/Lists/FlatList", () => {
  const FlatList = jest.requireActual("react-native/Libraries/Lists/FlatList").default;
  return { __esModule: true, default: (props) => <FlatList {...props} updateCellsBatchingPeriod={3_600_000} /> };
});

// The dropdown opens its list only after it has measured its field.
View.prototype.measureInWindow = (callback) => callback(0, 0, 400, 48);

// Babel inlines this variable, but expo-router is loaded without a transform.
Object.assign(process.env, { EXPO_OS: Platform.OS });

setUpTests();
configure({ asyncUtilTimeout: 15_000 });
beforeEach(() => setWindowSize(PHONE_SIZE));

// React's development build captures a stack trace for each element. Jest raises Node's default of 10 frames to 100.
Error.stackTraceLimit = 10;
