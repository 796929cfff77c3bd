import { useNavigation } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import Lock from "lucide-react-native/icons/lock";
import Play from "lucide-react-native/icons/play";

import { Button } from "@/src/components/ui/Button";
import { isLessonLocked } from "@/src/domain/lessons/access";
import type { Lesson } from "@/src/domain/lessons/lesson";
import { useViewer } from "@/src/hooks/useLessonAccess";

import { StageOverlay } from "./StageOverlay";
import { useLessonCompletion } from "./useLessonCompletion";

type Props = {
  lesson: Lesson;
  isComplete: boolean;
  followingLesson: Lesson | null;
  onOpenLesson: (lesson: Lesson) => void;
};

export function EndOverlay({ lesson, isComplete, followingLesson, onOpenLesson }: Props) {
  const navigation = useNavigation();
  const viewer = useViewer();
  const setCompleted = useLessonCompletion(lesson);

  const renderButton = (label: string, icon: typeof Play, onContinue: () => void) => (
    <Button
      label={label}
      icon={icon}
      variant="heroPrimary"
      isCompact
      onPress={isComplete ? onContinue : () => setCompleted(true, onContinue)}
    />
  );

  if (!followingLesson) {
    return (
      <StageOverlay overline="Well done" title="That was the final lesson">
        {renderButton(isComplete ? "Finish" : "Complete and finish", Check, navigation.goBack)}
      </StageOverlay>
    );
  }
  const isLocked = isLessonLocked(followingLesson, viewer);
  const continueLabel = isLocked ? "Unlock next lesson" : "Play next lesson";
  return (
    <StageOverlay
      overline={isLocked ? "Up next, with Premium" : "Up next"}
      title={followingLesson.title}
    >
      {renderButton(
        isComplete ? continueLabel : "Complete and continue",
        isLocked ? Lock : Play,
        () => onOpenLesson(followingLesson),
      )}
    </StageOverlay>
  );
}
