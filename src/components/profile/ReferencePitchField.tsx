import { Field } from "@/src/components/ui/Field";
import { Stepper } from "@/src/components/ui/Stepper";
import { A4_LIMITS_HZ } from "@/src/domain/records";

type Props = { value: number; onChange: (a4Hz: number) => void };

export function ReferencePitchField({ value, onChange }: Props) {
  return (
    <Field
      label="Reference pitch (A4)"
      hint="Scores are measured from this, so match your band or tuner. Most use 440 or 442."
    >
      <Stepper
        label="reference pitch"
        value={value}
        limits={A4_LIMITS_HZ}
        unit="Hz"
        onChange={onChange}
      />
    </Field>
  );
}
