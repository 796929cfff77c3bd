import { ChipGroup } from "@/src/components/ui/ChipGroup";
import { Field } from "@/src/components/ui/Field";
import { SegmentedControl } from "@/src/components/ui/SegmentedControl";
import { Stepper } from "@/src/components/ui/Stepper";
import {
  DYNAMICS,
  LONG_TONE_LIMITS_SEC,
  type Dynamic,
  type LongToneExercise,
} from "@/src/domain/music/exercise";
import { listOctavesInRange, moveToPitchClass } from "@/src/domain/music/exerciseSettings";
import { COMMON_SPELLINGS, getChroma, getPitchClass } from "@/src/domain/music/notes";
import { useHasLargeText } from "@/src/theme/breakpoints";

import { createNoteOption } from "./noteOption";

const DYNAMIC_NAMES: Record<Dynamic, string> = {
  pp: "Very soft",
  p: "Soft",
  mp: "Fairly soft",
  mf: "Fairly loud",
  f: "Loud",
  ff: "Very loud",
};
const DYNAMIC_OPTIONS = DYNAMICS.map((value) => ({
  value,
  label: value,
  spokenLabel: `${value}, ${DYNAMIC_NAMES[value]}`,
}));

type Props = { longTone: LongToneExercise; onChange: (longTone: LongToneExercise) => void };

export function LongToneSettings({ longTone, onChange }: Props) {
  const hasLargeText = useHasLargeText();
  const pitchClass = getPitchClass(longTone.note);
  // A note that came from a scale keeps that scale's spelling, such as E♯.
  const pitchClasses = COMMON_SPELLINGS.map((name, chroma) =>
    chroma === getChroma(pitchClass) ? pitchClass : name,
  );
  return (
    <>
      <Field label="Note">
        <ChipGroup
          label="Note"
          columnCount={hasLargeText ? 4 : 6}
          options={pitchClasses.map(createNoteOption)}
          value={pitchClass}
          onChange={(name) => onChange(moveToPitchClass(longTone, name))}
        />
      </Field>
      <SegmentedControl
        label="Octave"
        options={listOctavesInRange(longTone.transposition, pitchClass).map(createNoteOption)}
        value={longTone.note}
        onChange={(note) => onChange({ ...longTone, note })}
      />
      <Stepper
        label="duration"
        unit="seconds"
        limits={LONG_TONE_LIMITS_SEC}
        value={longTone.durationSec}
        onChange={(durationSec) => onChange({ ...longTone, durationSec })}
      />
      <Field
        label="Dynamic"
        hint={`${DYNAMIC_NAMES[longTone.dynamic]}. We score steadiness, not volume.`}
      >
        <SegmentedControl
          label="Dynamic"
          options={DYNAMIC_OPTIONS}
          value={longTone.dynamic}
          onChange={(dynamic) => onChange({ ...longTone, dynamic })}
        />
      </Field>
    </>
  );
}
