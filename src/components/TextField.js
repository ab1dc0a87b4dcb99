import { TextInput } from "react-native-paper";

import { countCodePoints } from "../domain/text";
import { createThemedStyles, spacing, useTheme } from "../theme";
import { Field } from "./Field";
import { Text } from "./Text";

function LengthCounter({ length, lengthLimit }) {
  return (
    <Text variant="metadata" color={length > lengthLimit ? "failing" : "textSubtle"} isTabular>
      {`${length}/${lengthLimit}`}
    </Text>
  );
}

/** lengthLimit shows a counter and never cuts the text: the form's validation reports a text that is too long. */
export function TextField({ label, value, error, hint, lengthLimit, multiline = false, style, ...inputProps }) {
  const { isDark } = useTheme();
  const styles = useStyles();
  const counter = lengthLimit && <LengthCounter length={countCodePoints(value)} lengthLimit={lengthLimit} />;
  return (
    <Field label={label} error={error} hint={hint} counter={counter} style={style}>
      <TextInput
        mode="outlined"
        aria-label={label}
        value={value}
        error={Boolean(error)}
        multiline={multiline}
        // iOS scrolls a multiline field above the keyboard only if the field does not scroll itself.
        scrollEnabled={!multiline}
        keyboardAppearance={isDark ? "dark" : "light"}
        dense
        style={styles.input}
        contentStyle={multiline ? styles.multilineContent : styles.content}
        {...inputProps}
      />
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: { fontSize: 16, backgroundColor: colors.surface },
  content: { minHeight: 48 },
  multilineContent: { minHeight: 96, paddingTop: spacing.md, paddingBottom: spacing.md },
}));
