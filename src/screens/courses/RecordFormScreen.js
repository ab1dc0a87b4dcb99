import { Banner, Button, FormScreen, IconButton, StackHeader, useSnackbarDismissal } from "../../components";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useTranslation } from "../../i18n";

/** The layout of the absence and warning forms. It shows a rejection of onSave or onDelete, and keeps the input. */
export function RecordFormScreen({ title, subtitle, fieldErrors, onSave, onDelete, children }) {
  const { t, formatError } = useTranslation();
  const { runAction, isRunning, error } = useAsyncAction((action) => action());
  const invalidFieldCount = Object.keys(fieldErrors).length;
  // The Undo of an earlier entry would appear to belong to this one.
  useSnackbarDismissal();

  const header = (
    <StackHeader title={title} subtitle={subtitle}>
      {onDelete && (
        <IconButton
          icon="trash-outline"
          color="failing"
          label={t("common.delete")}
          disabled={isRunning}
          onPress={() => runAction(onDelete)}
        />
      )}
    </StackHeader>
  );
  const footer = (
    <>
      {/* The invalid field can be outside the viewport. */}
      {invalidFieldCount > 0 && (
        <Banner tone="error" message={t("courses.invalidFields", { count: invalidFieldCount })} />
      )}
      {error && <Banner tone="error" message={formatError(error)} />}
      <Button label={t("common.save")} disabled={isRunning} onPress={() => runAction(onSave)} />
    </>
  );

  return (
    <FormScreen header={header} footer={footer}>
      {children}
    </FormScreen>
  );
}
