import { useLocalSearchParams } from "expo-router";

import { PairingScreen } from "../src/screens/pairing/PairingScreen";

export default function PairRoute() {
  const { server = "", code = "" } = useLocalSearchParams();
  // A parameter that a link repeats arrives as an array. The key refills the form when another QR code is scanned.
  return <PairingScreen key={`${server} ${code}`} linkedAddress={String(server)} linkedCode={String(code)} />;
}
