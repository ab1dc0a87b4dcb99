import { useState } from "react";
import { Keyboard } from "react-native";

import { useDiscardGuard } from "../../components";

/**
 * The fields of a form. validateValues(values) returns an error code for each invalid field. The errors show from the
 * first attempt to save, and then follow the input.
 */
export function useRecordForm(defaultValues, validateValues) {
  const [initialValues] = useState(defaultValues);
  const [values, setValues] = useState(initialValues);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const leaveScreen = useDiscardGuard(Object.keys(values).some((field) => values[field] !== initialValues[field]));
  const errors = validateValues(values);

  function checkValidity() {
    // The keyboard could hide the field that has the error.
    Keyboard.dismiss();
    setHasSubmitted(true);
    return Object.keys(errors).length === 0;
  }

  return {
    values,
    errors: hasSubmitted ? errors : {},
    updateValues: (patch) => setValues((current) => ({ ...current, ...patch })),
    checkValidity,
    leaveScreen,
  };
}
