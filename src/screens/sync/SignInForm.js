import { useRef, useState } from "react";
import { TextInput } from "react-native-paper";

import {
  Banner,
  Button,
  FormScreen,
  PendingBadge,
  StackHeader,
  Text,
  TextField,
  useSnackbarDismissal,
} from "../../components";
import { useDeviceStore } from "../../hooks/useDeviceStore";
import { usePendingCount } from "../../hooks/usePendingCount";
import { useSyncStore } from "../../hooks/useSyncStore";
import { useTranslation } from "../../i18n";
import { PairAgainButton } from "../pairing/PairAgainButton";
import { SyncButton } from "./SyncButton";

function SignInNotice({ error }) {
  const { t, formatError } = useTranslation();
  const isOnline = useSyncStore((state) => state.isOnline);
  if (error) return <Banner tone="error" message={formatError(error)} />;
  if (!isOnline) return <Banner tone="neutral" icon="cloud-offline-outline" message={t("sync.signIn.offline")} />;
  return <Text color="textSecondary">{t("sync.signIn.intro")}</Text>;
}

/** The password lives only in this component, which unmounts when the sync starts and when the app locks. */
export function SignInForm({ username, onChangeUsername }) {
  const { t } = useTranslation();
  const teacherName = useDeviceStore((state) => state.device.teacherName);
  const pendingCount = usePendingCount();
  const error = useSyncStore((state) => state.error);
  const canRetry = useSyncStore((state) => state.canRetry);
  const startSync = useSyncStore((state) => state.startSync);
  const retrySync = useSyncStore((state) => state.retrySync);
  const [password, setPassword] = useState("");
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const passwordFieldRef = useRef(null);
  const hasUsername = username.trim() !== "";
  useSnackbarDismissal();

  function submitForm() {
    setHasSubmitted(true);
    if (hasUsername && password !== "") startSync({ username, password });
  }

  const header = (
    <StackHeader title={t("sync.signIn.title")} subtitle={teacherName}>
      <PendingBadge count={pendingCount} />
    </StackHeader>
  );
  const footer =
    canRetry && password === "" ? (
      <Button icon="refresh" label={t("common.retry")} onPress={retrySync} />
    ) : (
      <SyncButton label={t("sync.signIn.submit")} onPress={submitForm} />
    );

  return (
    <FormScreen header={header} footer={footer}>
      <SignInNotice error={error} />
      <PairAgainButton />
      <TextField
        label={t("sync.signIn.username")}
        value={username}
        error={hasSubmitted && !hasUsername ? t("sync.signIn.usernameRequired") : null}
        onChangeText={onChangeUsername}
        autoFocus={username === ""}
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordFieldRef.current.focus()}
      />
      <TextField
        ref={passwordFieldRef}
        label={t("sync.signIn.password")}
        hint={t(canRetry ? "sync.signIn.retryHint" : "sync.signIn.passwordHint")}
        value={password}
        error={hasSubmitted && password === "" ? t("sync.signIn.passwordRequired") : null}
        onChangeText={setPassword}
        secureTextEntry={!isPasswordVisible}
        autoFocus={username !== "" && !canRetry}
        autoCapitalize="none"
        autoComplete="current-password"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
        right={
          <TextInput.Icon
            icon={isPasswordVisible ? "eye-off-outline" : "eye-outline"}
            accessibilityLabel={t(isPasswordVisible ? "sync.signIn.hidePassword" : "sync.signIn.showPassword")}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
    </FormScreen>
  );
}
