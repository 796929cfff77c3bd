import { useMemo } from "react";

import type { Exercise, LongToneExercise, ScaleExercise } from "@/src/domain/music/exercise";
import { createDefaultLongTone, createDefaultScale } from "@/src/domain/music/exerciseSettings";
import type { Transposition } from "@/src/domain/music/instruments";
import { defineStoredValue } from "@/src/storage/storedValues";

import { useStoredValue } from "./useStoredValue";

type LastExercise<Value> = {
  /** Undefined while it loads. */
  exercise: Value | undefined;
  remember(exercise: Value): void;
};

/** Kept per transposition, so that a lesson for another instrument leaves the player's own alone. */
function useLastExercise<Value extends Exercise>(defaultExercise: Value): LastExercise<Value> {
  const { kind, transposition } = defaultExercise;
  const { value, setValue } = useStoredValue(
    defineStoredValue<Value>(`lastExercise.${kind}.${transposition}`),
  );
  return { exercise: value === null ? defaultExercise : value, remember: setValue };
}

export function useLastScale(transposition: Transposition): LastExercise<ScaleExercise> {
  return useLastExercise(useMemo(() => createDefaultScale(transposition), [transposition]));
}

export function useLastLongTone(transposition: Transposition): LastExercise<LongToneExercise> {
  return useLastExercise(useMemo(() => createDefaultLongTone(transposition), [transposition]));
}
