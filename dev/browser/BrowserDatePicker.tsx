import type { DatePickerProps } from "@/src/services/datePicker";
import { fonts, radii, sizes, spacing } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

/** Stands in for the native date picker, which draws nothing in a browser. */
export function BrowserDatePicker(props: DatePickerProps) {
  const { colors, scheme } = useTheme();
  return (
    <input
      type="date"
      aria-label={props.label}
      value={props.value}
      min={props.minimumDate}
      max={props.maximumDate}
      onChange={(event) => props.onChange(event.target.value)}
      style={{
        minHeight: sizes.touchTarget,
        padding: `0 ${spacing.md}px`,
        border: "none",
        borderRadius: radii.small,
        background: colors.surface,
        color: colors.text,
        colorScheme: scheme,
        fontFamily: fonts.bold,
        fontSize: 16,
      }}
    />
  );
}
