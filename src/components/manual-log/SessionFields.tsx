import { StyleSheet } from "react-native";

import { ChipGroup } from "@/src/components/ui/ChipGroup";
import { Field } from "@/src/components/ui/Field";
import { Row } from "@/src/components/ui/Row";
import { TextInput } from "@/src/components/ui/TextInput";
import { formatDay, shiftDate } from "@/src/domain/progress/dates";
import {
  EARLIEST_DATE,
  MAX_NOTE_LENGTH,
  SESSION_LIMITS_MIN,
  type SessionDraft,
  type SessionErrors,
} from "@/src/domain/progress/sessionForm";
import { SESSION_TYPE_LABELS } from "@/src/domain/progress/sessionTypes";
import type { LocalDate, SessionType } from "@/src/domain/records";
import { getTrimmedLength } from "@/src/domain/text";
import { useServices } from "@/src/hooks/useServices";
import { useToday } from "@/src/hooks/useToday";
import { spacing } from "@/src/theme/tokens";

const MINUTE_OPTIONS = ["10", "20", "30", "45", "60"].map((value) => ({
  value,
  label: value,
  spokenLabel: `${value} minutes`,
}));

type Props = {
  draft: SessionDraft;
  errors: SessionErrors;
  latestDate: LocalDate;
  types: SessionType[];
  onChange: (changes: Partial<SessionDraft>) => void;
  onNoteFocusChange: (isFocused: boolean) => void;
};

export function SessionFields(props: Props) {
  const { draft, errors, latestDate, types, onChange, onNoteFocusChange } = props;
  const { DatePicker } = useServices();
  const today = useToday();
  const recentDays = [today, shiftDate(today, -1)];
  const noteLength = `${getTrimmedLength(draft.note)} of ${MAX_NOTE_LENGTH} characters`;
  return (
    <>
      <Field label="Date" error={errors.date}>
        <Row gap="sm" style={styles.dates}>
          <ChipGroup
            label="Recent days"
            options={recentDays.map((value) => ({ value, label: formatDay(value, today) }))}
            value={draft.date}
            onChange={(date) => onChange({ date })}
          />
          <DatePicker
            label="Date"
            value={draft.date}
            minimumDate={EARLIEST_DATE}
            maximumDate={latestDate}
            onChange={(date) => onChange({ date })}
          />
        </Row>
      </Field>
      <Field label="Minutes" error={errors.minutes}>
        <ChipGroup
          label="Common lengths"
          options={MINUTE_OPTIONS}
          columnCount={MINUTE_OPTIONS.length}
          value={draft.minutes}
          onChange={(minutes) => onChange({ minutes })}
        />
        <TextInput
          aria-label="Minutes"
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          placeholder={`Or type ${SESSION_LIMITS_MIN.min} to ${SESSION_LIMITS_MIN.max}`}
          value={draft.minutes}
          hasError={!!errors.minutes}
          onChangeText={(minutes) => onChange({ minutes })}
        />
      </Field>
      <Field label="What you practised" error={errors.type}>
        <ChipGroup
          label="What you practised"
          options={types.map((value) => ({ value, label: SESSION_TYPE_LABELS[value] }))}
          columnCount={3}
          value={draft.type}
          onChange={(type) => onChange({ type })}
        />
      </Field>
      <Field
        label="Note (optional)"
        hint={noteLength}
        error={errors.note && `${noteLength}. ${errors.note}`}
      >
        {/* No maxLength: it counts UTF-16 units, and would silently cut pasted text. */}
        <TextInput
          aria-label="Note"
          multiline
          placeholder="What went well? What needs another look?"
          value={draft.note}
          hasError={!!errors.note}
          onChangeText={(note) => onChange({ note })}
          onFocus={() => onNoteFocusChange(true)}
          onBlur={() => onNoteFocusChange(false)}
          style={styles.note}
        />
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  dates: { flexWrap: "wrap", rowGap: spacing.sm },
  note: { minHeight: 104, maxHeight: 180 },
});
