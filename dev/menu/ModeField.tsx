import { ChipGroup } from "@/src/components/ui/ChipGroup";
import { Field } from "@/src/components/ui/Field";

type Props<Mode> = {
  label: string;
  modes: readonly Mode[];
  value: Mode;
  onChange: (mode: Mode) => void;
};

export function ModeField<Mode extends string>({ modes, ...props }: Props<Mode>) {
  return (
    <Field label={props.label}>
      <ChipGroup {...props} options={modes.map((mode) => ({ value: mode, label: mode }))} />
    </Field>
  );
}
