import { useRef, useState } from "react";
import { StyleSheet } from "react-native";

import { BrandMark, FormScreen, Intro, TextField } from "../../components";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDeviceStore } from "../../hooks/useDeviceStore";
import { useLockStore } from "../../hooks/useLockStore";
import { useTranslation } from "../../i18n";
import { SetPinScreen } from "../lock/SetPinScreen";
import { formatPairingErrors } from "./formatPairingErrors";
import { PairingCodeField } from "./PairingCodeField";
import { PairingFooter } from "./PairingFooter";

export function PairingForm({ linkedAddress, linkedCode }) {
  const { t, formatError } = useTranslation();
  const hasPin = useLockStore((state) => state.status !== "unset");
  const pairing = useAsyncAction(useDeviceStore((state) => state.pairDevice));
  const [input, setInput] = useState({ serverAddress: linkedAddress, pairingCode: linkedCode });
  const [isSettingPin, setIsSettingPin] = useState(false);
  const codeFieldRef = useRef(null);
  const errors = formatPairingErrors(pairing.error, formatError);

  function updateInput(patch) {
    setInput({ ...input, ...patch });
    pairing.clearError();
  }

  function startPairing() {
    setIsSettingPin(false);
    pairing.runAction(input);
  }

  function submitForm() {
    if (!hasPin) setIsSettingPin(true);
    else if (!pairing.isRunning) startPairing();
  }

  if (isSettingPin) return <SetPinScreen onPinSet={startPairing} />;
  const footer = <PairingFooter error={errors.form} isLoading={pairing.isRunning} onSubmit={submitForm} />;
  return (
    <FormScreen footer={footer} contentStyle={styles.content}>
      <Intro title={t("pairing.title")} message={t(linkedAddress ? "pairing.linkIntro" : "pairing.intro")}>
        <BrandMark size={64} />
      </Intro>
      <TextField
        label={t("pairing.serverAddress")}
        placeholder={t("pairing.serverAddressExample")}
        value={input.serverAddress}
        error={errors.serverAddress}
        onChangeText={(serverAddress) => updateInput({ serverAddress })}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => codeFieldRef.current.focus()}
      />
      <PairingCodeField
        ref={codeFieldRef}
        value={input.pairingCode}
        error={errors.pairingCode}
        onChangeText={(pairingCode) => updateInput({ pairingCode })}
        onSubmitEditing={submitForm}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center" },
});
