import type { LongToneExercise } from "@/src/domain/music/exercise";
import { useLastLongTone } from "@/src/hooks/useLastExercise";
import { useProfile } from "@/src/hooks/useProfile";
import type { ScreenProps } from "@/src/navigation/routes";

import { ExerciseLayout } from "./ExerciseLayout";
import { LongToneSettings } from "./LongToneSettings";

export function LongToneScreen({ navigation, route }: ScreenProps<"LongTone">) {
  const profile = useProfile();
  const last = useLastLongTone(route.params?.exercise.transposition ?? profile.transposition);
  const longTone = route.params?.exercise ?? last.exercise;

  function changeLongTone(exercise: LongToneExercise): void {
    navigation.setParams({ exercise });
    last.remember(exercise);
  }

  return (
    <ExerciseLayout title="Long Tone" exercise={longTone} onRecord={last.remember}>
      {longTone && <LongToneSettings longTone={longTone} onChange={changeLongTone} />}
    </ExerciseLayout>
  );
}
