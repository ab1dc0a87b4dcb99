import { StyleSheet } from "react-native";

import { Banner, Button, FormScreen, IconSquare, Intro } from "../../components";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDeviceStore } from "../../hooks/useDeviceStore";
import { useTranslation } from "../../i18n";

export function WipeNoticeScreen({ notice }) {
  const { t, formatError } = useTranslation();
  const dismissal = useAsyncAction(useDeviceStore((state) => state.dismissWipeNotice));
  const { reason, unsentChangeCount } = notice;
  return (
    <FormScreen
      contentStyle={styles.content}
      footer={
        <Button label={t("pairing.continue")} isLoading={dismissal.isRunning} onPress={() => dismissal.runAction()} />
      }
    >
      <Intro title={t(`pairing.wipe.${reason}.title`)} message={t(`pairing.wipe.${reason}.message`)}>
        <IconSquare icon="shield-outline" tone="error" size={64} />
      </Intro>
      {unsentChangeCount > 0 && (
        <Banner tone="error" message={t("pairing.wipe.unsentChanges", { count: unsentChangeCount })} />
      )}
      {unsentChangeCount === 0 && <Banner tone="success" message={t("pairing.wipe.noUnsentChanges")} />}
      <Banner tone="neutral" message={t("pairing.wipe.nextStep")} />
      {dismissal.error && <Banner tone="error" message={formatError(dismissal.error)} />}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center" },
});
