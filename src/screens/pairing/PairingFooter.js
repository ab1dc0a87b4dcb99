import { Banner, Button } from "../../components";
import { useTranslation } from "../../i18n";

/** The submit button of a pairing form, below the error that belongs to no field. */
export function PairingFooter({ error, isLoading, onSubmit }) {
  const { t } = useTranslation();
  return (
    <>
      {error && <Banner tone="error" message={error} />}
      <Button label={t("pairing.submit")} isLoading={isLoading} onPress={onSubmit} />
    </>
  );
}
