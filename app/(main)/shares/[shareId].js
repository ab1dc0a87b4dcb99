import { useLocalSearchParams } from "expo-router";

import { IncomingShareScreen } from "../../../src/screens/seating/sharing/IncomingShareScreen";

export default function ShareRoute() {
  const { shareId } = useLocalSearchParams();
  return <IncomingShareScreen shareId={shareId} />;
}
