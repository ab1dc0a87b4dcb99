import { RowGroup } from "../../components";
import { useSettingsStore } from "../../hooks/useSettingsStore";
import { useTerms } from "../../hooks/useTerms";
import { useTranslation } from "../../i18n";
import { ChoiceRow } from "./ChoiceRow";
import { SettingRow } from "./SettingRow";

function TermRow() {
  const { t, formatTerm } = useTranslation();
  const { terms, selectedTerm, selectTerm } = useTerms();
  const title = t("settings.term.title");
  if (!selectedTerm) return <SettingRow icon="calendar-outline" title={title} subtitle={t("settings.term.none")} />;

  const options = terms.map((term) => ({
    value: term.id,
    label: formatTerm(term),
    description: t(term.gradeEntryOpen ? "settings.term.open" : "settings.term.locked"),
  }));
  return (
    <ChoiceRow icon="calendar-outline" title={title} options={options} value={selectedTerm.id} onChange={selectTerm} />
  );
}

function PreferenceRow({ icon, name, values }) {
  const { t } = useTranslation();
  const selectedValue = useSettingsStore((state) => state[name]);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  return (
    <ChoiceRow
      icon={icon}
      title={t(`settings.${name}.title`)}
      options={values.map((value) => ({ value, label: t(`settings.${name}.${value}`) }))}
      value={selectedValue}
      onChange={(value) => updateSettings({ [name]: value })}
    />
  );
}

export function GeneralSettings() {
  return (
    <RowGroup>
      <TermRow />
      <PreferenceRow icon="language-outline" name="language" values={["system", "en", "de"]} />
      <PreferenceRow icon="contrast-outline" name="appearance" values={["system", "light", "dark"]} />
    </RowGroup>
  );
}
