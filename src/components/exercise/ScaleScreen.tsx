import type { ScaleExercise } from "@/src/domain/music/exercise";
import { useLastScale } from "@/src/hooks/useLastExercise";
import { useProfile } from "@/src/hooks/useProfile";
import type { ScreenProps } from "@/src/navigation/routes";

import { ExerciseLayout } from "./ExerciseLayout";
import { ScaleSettings } from "./ScaleSettings";

export function ScaleScreen({ navigation, route }: ScreenProps<"Scale">) {
  const profile = useProfile();
  const last = useLastScale(route.params?.exercise.transposition ?? profile.transposition);
  const scale = route.params?.exercise ?? last.exercise;

  function changeScale(exercise: ScaleExercise): void {
    navigation.setParams({ exercise });
    last.remember(exercise);
  }

  return (
    <ExerciseLayout title="Scale" exercise={scale} onRecord={last.remember}>
      {scale && <ScaleSettings scale={scale} onChange={changeScale} />}
    </ExerciseLayout>
  );
}
