import { useRef, useState } from "react";
import { StatusBar, View } from "react-native";
import { Dropdown } from "react-native-element-dropdown";

import { matchesSearch } from "../domain/names";
import { useLockStore } from "../hooks/useLockStore";
import { useTranslation } from "../i18n";
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing, useTheme } from "../theme";
import { Field } from "./Field";
import { Icon } from "./Icon";
import { SearchField } from "./SearchField";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

// The library adds Android's status bar height to a position that already includes it in an edge-to-edge window.
const LIST_OFFSET = -(StatusBar.currentHeight ?? 0);

const VALUE_TEXT_PROPS_BY_VARIANT = {
  form: { variant: "body" },
  filter: { variant: "rowTitle" },
  compact: { variant: "metadata", weight: "semibold" },
};

function Trigger({ label, valueText, hasValue, hasError, variant, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${label}: ${valueText}`}
      style={[styles.trigger, variant === "form" && styles.formTrigger, hasError && styles.invalidTrigger]}
      {...touchableProps}
    >
      <View style={styles.texts}>
        {variant === "filter" && (
          <Text variant="label" weight="regular" color="textSubtle" numberOfLines={1}>
            {label}
          </Text>
        )}
        <Text {...VALUE_TEXT_PROPS_BY_VARIANT[variant]} color={hasValue ? "text" : "textSubtle"} numberOfLines={1}>
          {valueText}
        </Text>
      </View>
      <Icon name="chevron-down" size={16} color="textSubtle" />
    </Touchable>
  );
}

function Option({ label, isSelected, isCompact }) {
  const styles = useStyles();
  return (
    <View accessible role="radio" aria-checked={isSelected} style={[styles.option, isCompact && styles.compactOption]}>
      <Text
        variant={isCompact ? "metadata" : "body"}
        color={isSelected ? "primary" : "text"}
        weight={isSelected ? "semibold" : "regular"}
        style={styles.texts}
      >
        {label}
      </Text>
      {isSelected && <Icon name="checkmark" size={16} color="primary" />}
    </View>
  );
}

/**
 * options is a list of { value, label }. The variant "form" has its label above, like a TextField; "filter" has it
 * inside; "compact" shows the value alone.
 */
export function SelectField({
  label,
  options,
  value,
  onChange,
  placeholder,
  error,
  isSearchable = false,
  variant = "form",
  disabled = false,
  style,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const dropdownRef = useRef(null);
  const [query, setQuery] = useState("");
  const lockStatus = useLockStore((state) => state.status);
  const selectedOption = options.find((option) => option.value === value);
  const noMatches = (
    <Text color="textSubtle" style={styles.noMatches}>
      {t("common.noMatches")}
    </Text>
  );

  return (
    <Field label={variant === "form" && label} error={error} style={style}>
      <Dropdown
        // The open list is a native Modal, which would stay above the lock screen. Remounting closes it.
        key={lockStatus}
        ref={dropdownRef}
        data={options}
        labelField="label"
        valueField="value"
        value={value}
        onChange={(option) => onChange(option.value)}
        disable={disabled}
        mode="auto"
        autoScroll={false}
        inverted={false}
        search={isSearchable}
        searchQuery={(searchText, optionLabel) => matchesSearch(optionLabel, searchText)}
        onChangeText={setQuery}
        renderInputSearch={(onSearch) => (
          <SearchField label={t("common.search")} value={query} onChangeText={onSearch} style={styles.search} />
        )}
        // The library's own trigger has no role and no pressed state, so Trigger takes the whole row.
        renderRightIcon={(isOpen) => (
          <Trigger
            label={label}
            valueText={selectedOption?.label ?? placeholder ?? t("common.choose")}
            hasValue={selectedOption !== undefined}
            hasError={Boolean(error)}
            variant={variant}
            aria-expanded={isOpen}
            disabled={disabled}
            onPress={() => dropdownRef.current.open()}
          />
        )}
        selectedTextStyle={styles.hidden}
        placeholderStyle={styles.hidden}
        renderItem={(option, isSelected) => (
          <Option label={option.label} isSelected={isSelected} isCompact={variant === "compact"} />
        )}
        flatListProps={{ role: "radiogroup", accessibilityLabel: label, ListEmptyComponent: noMatches }}
        activeColor={colors.primaryTint}
        containerStyle={styles.list}
      />
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  const row = {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
  };
  const surface = {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  };
  return {
    trigger: { ...row, ...surface, flexGrow: 1, flexShrink: 1 },
    formTrigger: { minHeight: 48, paddingLeft: spacing.lg, borderColor: colors.borderStrong },
    invalidTrigger: { borderWidth: 2, borderColor: colors.failing },
    texts: { flexGrow: 1, flexShrink: 1 },
    hidden: { display: "none" },
    list: { ...surface, top: LIST_OFFSET, overflow: "hidden", boxShadow: `0 8px 24px ${colors.shadow}` },
    option: row,
    compactOption: { gap: 0 },
    search: { margin: spacing.sm },
    noMatches: { padding: spacing.md },
  };
});
