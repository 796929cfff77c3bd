import { useNavigation } from "@react-navigation/native";

import { isLessonLocked, type Viewer } from "@/src/domain/lessons/access";
import type { Lesson } from "@/src/domain/lessons/lesson";

import { usePremium } from "./useEntitlement";
import { useProfile } from "./useProfile";

export function useViewer(): Viewer {
  const { instrument } = useProfile();
  const { isPremium } = usePremium();
  return { instrument, isPremium };
}

/** Returns a function that plays a lesson, or opens the Paywall when the lesson is locked. */
export function useOpenLesson(): (lesson: Lesson) => void {
  const navigation = useNavigation();
  const viewer = useViewer();
  return (lesson) => {
    if (isLessonLocked(lesson, viewer)) navigation.navigate("Paywall");
    else
      navigation.navigate("LessonPlayer", { instrument: lesson.instrument, lessonId: lesson.id });
  };
}
