import { useLocalSearchParams } from "expo-router";

import { PairAgainScreen } from "../../src/screens/pairing/PairAgainScreen";

export default function PairAgainRoute() {
  const { code = "" } = useLocalSearchParams();
  return <PairAgainScreen key={String(code)} linkedCode={String(code)} />;
}
