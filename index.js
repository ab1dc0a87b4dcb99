import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { deviceAdapters } from "./src/adapters/deviceAdapters";
import { Root } from "./src/Root";

registerRootComponent(() => <Root adapters={deviceAdapters} />);
