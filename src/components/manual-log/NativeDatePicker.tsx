import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { endOfDay } from "date-fns/endOfDay";
import { parseISO } from "date-fns/parseISO";
import Calendar from "lucide-react-native/icons/calendar";
import { Platform } from "react-native";

import { Button } from "@/src/components/ui/Button";
import { formatDate } from "@/src/domain/progress/dates";
import { getLocalDate } from "@/src/domain/time";
import type { DatePickerProps } from "@/src/services/datePicker";
import { useTheme } from "@/src/theme/useTheme";

/** iOS has a control that opens its own calendar. Android has only a dialog, which a button opens. */
export function NativeDatePicker({
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DatePickerProps) {
  const { colors, scheme } = useTheme();
  const options = {
    mode: "date",
    value: parseISO(value),
    minimumDate: parseISO(minimumDate),
    maximumDate: endOfDay(parseISO(maximumDate)),
    onValueChange: (_event: unknown, date: Date) => onChange(getLocalDate(date)),
  } as const;

  if (Platform.OS === "ios") {
    return (
      <DateTimePicker
        {...options}
        accessibilityLabel={label}
        display="compact"
        accentColor={colors.accent}
        themeVariant={scheme}
      />
    );
  }
  return (
    <Button
      label={formatDate(value, "d MMM yyyy")}
      aria-label={`${label}, ${formatDate(value, "d MMMM yyyy")}`}
      icon={Calendar}
      variant="secondary"
      isCompact
      onPress={() => DateTimePickerAndroid.open(options)}
    />
  );
}
