import { useState } from "react";

import { Field, SegmentedControl, TextField } from "../../components";
import { MAX_ABSENCE_HOURS } from "../../domain/limits";
import { useTranslation } from "../../i18n";

const COMMON_HOURS = ["1", "2", "4", "6"];
const OTHER_HOURS = "other";

/** One tap chooses a common number of hours. "Other" adds an input for any number. value is the number as text. */
export function HoursField({ value, isInvalid, onChange }) {
  const { t } = useTranslation();
  const [opensWithInput] = useState(!COMMON_HOURS.includes(value));
  const [showsInput, setShowsInput] = useState(opensWithInput);
  const options = [
    ...COMMON_HOURS.map((hours) => ({ value: hours, label: hours })),
    { value: OTHER_HOURS, label: t("absences.fields.otherHours") },
  ];

  function handleOptionChange(option) {
    setShowsInput(option === OTHER_HOURS);
    if (option !== OTHER_HOURS) onChange(option);
  }

  return (
    <>
      <Field label={t("absences.fields.hours")}>
        <SegmentedControl
          label={t("absences.fields.hours")}
          options={options}
          value={showsInput ? OTHER_HOURS : value}
          onChange={handleOptionChange}
        />
      </Field>
      {showsInput && (
        <TextField
          label={t("absences.fields.hourCount")}
          value={value}
          onChangeText={onChange}
          error={isInvalid && t("absences.errors.hours", { maxHours: MAX_ABSENCE_HOURS })}
          inputMode="numeric"
          autoFocus={!opensWithInput}
          selectTextOnFocus
        />
      )}
    </>
  );
}
