import { StyleSheet, View } from "react-native";

import { ChipGroup } from "@/src/components/ui/ChipGroup";
import { Field } from "@/src/components/ui/Field";
import type { Option } from "@/src/components/ui/option";
import { SegmentedControl } from "@/src/components/ui/SegmentedControl";
import { Stepper } from "@/src/components/ui/Stepper";
import {
  TEMPO_LIMITS_BPM,
  type NoteValue,
  type OctaveCount,
  type ScaleExercise,
  type ScaleMode,
} from "@/src/domain/music/exercise";
import { updateScale } from "@/src/domain/music/exerciseSettings";
import { listStartNotes } from "@/src/domain/music/ranges";
import { listScaleKeys } from "@/src/domain/music/scales";
import { useHasLargeText } from "@/src/theme/breakpoints";
import { spacing } from "@/src/theme/tokens";

import { createNoteOption } from "./noteOption";

const TEMPO_STEP_BPM = 2;

const MODE_OPTIONS: Option<ScaleMode>[] = [
  { value: "major", label: "Major" },
  { value: "naturalMinor", label: "Minor", spokenLabel: "Natural minor" },
  { value: "harmonicMinor", label: "Harmonic", spokenLabel: "Harmonic minor" },
  { value: "chromatic", label: "Chromatic" },
];
const OCTAVE_OPTIONS: Option<OctaveCount>[] = [
  { value: 1, label: "1 octave" },
  { value: 2, label: "2 octaves" },
];
const NOTE_VALUE_OPTIONS: Option<NoteValue>[] = [
  { value: "quarter", label: "Quarter" },
  { value: "eighth", label: "Eighth" },
];

type Props = { scale: ScaleExercise; onChange: (scale: ScaleExercise) => void };

export function ScaleSettings({ scale, onChange }: Props) {
  const hasLargeText = useHasLargeText();
  const change = (changes: Parameters<typeof updateScale>[1]): void =>
    onChange(updateScale(scale, changes));
  const startNotes = listStartNotes(scale.transposition, scale.key, scale.octaves);
  return (
    <>
      <Field label="Key">
        <ChipGroup
          label="Key"
          columnCount={hasLargeText ? 4 : 6}
          options={listScaleKeys(scale.mode).map(createNoteOption)}
          value={scale.key}
          onChange={(key) => change({ key })}
        />
      </Field>
      <SegmentedControl
        label="Mode"
        options={MODE_OPTIONS}
        value={scale.mode}
        onChange={(mode) => change({ mode })}
      />
      <View style={styles.pair}>
        <SegmentedControl
          label="Octaves"
          options={OCTAVE_OPTIONS}
          value={scale.octaves}
          onChange={(octaves) => change({ octaves })}
          style={styles.half}
        />
        <SegmentedControl
          label="Note value"
          options={NOTE_VALUE_OPTIONS}
          value={scale.noteValue}
          onChange={(noteValue) => change({ noteValue })}
          style={styles.half}
        />
      </View>
      <Stepper
        label="tempo"
        unit="BPM"
        step={TEMPO_STEP_BPM}
        limits={TEMPO_LIMITS_BPM}
        value={scale.tempo}
        onChange={(tempo) => change({ tempo })}
      />
      {startNotes.length > 1 && (
        <Field label="Start on">
          <SegmentedControl
            label="Start note"
            options={startNotes.map(createNoteOption)}
            value={scale.startNote}
            onChange={(startNote) => onChange({ ...scale, startNote })}
          />
        </Field>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  half: { flexGrow: 1 },
});
