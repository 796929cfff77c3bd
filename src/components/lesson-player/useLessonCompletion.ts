import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

import { showToast } from "@/src/components/ui/Toast";
import type { Lesson } from "@/src/domain/lessons/lesson";
import { useSetLessonCompleted } from "@/src/hooks/useLessonProgress";

/** Returns a function that marks the lesson complete or not, and calls `onSaved` once it is stored. */
export function useLessonCompletion(
  lesson: Lesson,
): (completed: boolean, onSaved?: () => void) => void {
  const { mutate } = useSetLessonCompleted();
  return (completed, onSaved) =>
    mutate(
      { lessonId: lesson.id, completed },
      {
        onSuccess: () => {
          if (completed) void notificationAsync(NotificationFeedbackType.Success);
          onSaved?.();
        },
        onError: () => showToast({ message: "Couldn't save that. Please try again." }),
      },
    );
}
