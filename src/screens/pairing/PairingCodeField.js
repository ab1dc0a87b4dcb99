import { TextField } from "../../components";
import { useTranslation } from "../../i18n";

export function PairingCodeField(textFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t("pairing.code")}
      placeholder="XXXX-XXXX-XXXX"
      hint={t("pairing.codeHint")}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="send"
      {...textFieldProps}
    />
  );
}
