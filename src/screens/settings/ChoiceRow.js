import { useState } from "react";
import { View } from "react-native";

import { BottomSheet, Icon, ListRow, useSnackbar } from "../../components";
import { SettingRow } from "./SettingRow";

/** A setting that opens a sheet with its options, a list of { value, label, description }. onChange is async. */
export function ChoiceRow({ icon, title, explanation, options, value, onChange }) {
  const { showError } = useSnackbar();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  function selectOption(option) {
    setIsSheetVisible(false);
    onChange(option.value).catch(showError);
  }

  return (
    <>
      <SettingRow icon={icon} title={title} subtitle={selectedOption.label} onPress={() => setIsSheetVisible(true)} />
      <BottomSheet
        visible={isSheetVisible}
        title={title}
        subtitle={explanation}
        isPadded={false}
        onClose={() => setIsSheetVisible(false)}
      >
        <View role="radiogroup" aria-label={title}>
          {options.map((option) => {
            const isSelected = option === selectedOption;
            return (
              <ListRow
                key={option.value}
                role="radio"
                aria-checked={isSelected}
                title={option.label}
                subtitle={option.description}
                leading={
                  <Icon
                    name={isSelected ? "checkmark-circle" : "ellipse-outline"}
                    size={24}
                    color={isSelected ? "primary" : "borderStrong"}
                  />
                }
                hasChevron={false}
                onPress={() => selectOption(option)}
              />
            );
          })}
        </View>
      </BottomSheet>
    </>
  );
}
