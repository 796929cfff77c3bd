import { useDeferredValue, useMemo, type ComponentProps } from "react";

import type { Exercise } from "@/src/domain/music/exercise";
import { buildExercisePhrase, type Phrase } from "@/src/domain/music/phrase";

import { Notation } from "./Notation";

const LONG_TONE_SCALE = 1.25;

type Props = Omit<ComponentProps<typeof Notation>, "phrase" | "maxScale"> & { exercise: Exercise };

/** Lays the staff out only when the written music changes, and after the controls have updated. */
export function ExerciseNotation({ exercise, ...props }: Props) {
  const phraseJson = useDeferredValue(JSON.stringify(buildExercisePhrase(exercise)));
  const phrase = useMemo(() => JSON.parse(phraseJson) as Phrase, [phraseJson]);
  return (
    <Notation
      {...props}
      phrase={phrase}
      maxScale={exercise.kind === "longTone" ? LONG_TONE_SCALE : undefined}
    />
  );
}
