import { useState } from "react";
import { TextInput as NativeTextInput, StyleSheet, type TextInputProps } from "react-native";

import { fonts, radii, sizes, spacing } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

type Props = TextInputProps & {
  "aria-label": string;
  hasError?: boolean;
};

export function TextInput({ hasError, onFocus, onBlur, style, ...props }: Props) {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = isFocused ? colors.accent : colors.border;
  return (
    <NativeTextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={2}
      {...props}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        props.multiline && styles.multiline,
        { color: colors.text, backgroundColor: colors.surface },
        { borderColor: hasError ? colors.danger : focusColor },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1.5,
    borderRadius: radii.control,
    outlineWidth: 0,
    outlineStyle: "solid",
    fontFamily: fonts.regular,
    fontSize: 17,
  },
  multiline: { textAlignVertical: "top" },
});
