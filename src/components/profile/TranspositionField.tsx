import { Field } from "@/src/components/ui/Field";
import { SegmentedControl } from "@/src/components/ui/SegmentedControl";
import {
  getTransposition,
  listTranspositions,
  type Transposition,
} from "@/src/domain/music/instruments";
import { formatNoteName } from "@/src/domain/music/notes";

type Props = { value: Transposition; onChange: (transposition: Transposition) => void };

/** Asks for the saxophone's type or the euphonium's clef. Other instruments have no choice. */
export function TranspositionField({ value, onChange }: Props) {
  const { instrument, key } = getTransposition(value);
  const rows = listTranspositions(instrument);
  if (rows.length === 1) return null;
  const label = instrument === "saxophone" ? "Your saxophone" : "Your music is in";
  return (
    <Field label={label} hint={`Notes are written for an instrument in ${formatNoteName(key)}.`}>
      <SegmentedControl
        label={label}
        options={rows.map((row) => ({ value: row.id, label: row.label }))}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
