import { useNavigation } from "@react-navigation/native";

import type { Exercise } from "@/src/domain/music/exercise";

/**
 * Returns a function that opens the Scale or Long Tone screen with an exercise's settings.
 * It goes back to that screen if it is already in the stack.
 */
export function useOpenExercise(): (exercise: Exercise) => void {
  const navigation = useNavigation();
  return (exercise) => {
    if (exercise.kind === "scale") navigation.navigate("Scale", { exercise }, { pop: true });
    else navigation.navigate("LongTone", { exercise }, { pop: true });
  };
}
