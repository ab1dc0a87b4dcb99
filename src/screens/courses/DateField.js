import { Field } from "../../components";
import { useAdapters } from "../../hooks/useAdapters";
import { useTranslation } from "../../i18n";

export function DateField({ value, isInvalid, onChange }) {
  const { t } = useTranslation();
  const { DatePicker } = useAdapters();
  return (
    <Field label={t("courses.date")} error={isInvalid && t("courses.dateInvalid")}>
      <DatePicker label={t("courses.date")} value={value} onChange={onChange} />
    </Field>
  );
}
