import Check from "lucide-react-native/icons/check";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { StyleSheet, View } from "react-native";

import { LessonRow } from "@/src/components/lessons/LessonRow";
import { Button } from "@/src/components/ui/Button";
import { Card } from "@/src/components/ui/Card";
import { Icon } from "@/src/components/ui/Icon";
import { Row } from "@/src/components/ui/Row";
import { Text } from "@/src/components/ui/Text";
import { getLessonAccess } from "@/src/domain/lessons/access";
import { isComplete, type Lesson, type ProgressByLessonId } from "@/src/domain/lessons/lesson";
import { capitalize } from "@/src/domain/text";
import { useViewer } from "@/src/hooks/useLessonAccess";
import { useIsWide } from "@/src/theme/breakpoints";
import { radii, sizes, spacing } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

import { usePlayerSettings } from "./playerSettings";
import { PracticeSteps } from "./PracticeSteps";
import { useLessonCompletion } from "./useLessonCompletion";

type Props = {
  lesson: Lesson;
  progress: ProgressByLessonId;
  followingLesson: Lesson | null;
  onOpenLesson: (lesson: Lesson) => void;
};

export function LessonDetails({ lesson, progress, followingLesson, onOpenLesson }: Props) {
  const { colors } = useTheme();
  const viewer = useViewer();
  const { layout } = usePlayerSettings();
  const hasColumns = useIsWide() && layout === "stacked";
  const setCompleted = useLessonCompletion(lesson);
  const columnStyle = [styles.column, hasColumns && styles.fill];

  return (
    <View style={[styles.details, hasColumns && styles.columns]}>
      <View style={columnStyle}>
        <Text role="heading" variant="headline">
          {lesson.title}
        </Text>
        <Text>{lesson.description}</Text>
        {isComplete(lesson, progress) ? (
          <Row gap="sm" style={[styles.complete, { backgroundColor: colors.inTuneSoft }]}>
            <Icon source={CircleCheck} color="inTune" />
            <Text
              role="status"
              aria-live="polite"
              variant="strong"
              color="inTune"
              style={styles.fill}
            >
              Lesson complete
            </Text>
            <Button label="Undo" variant="plain" isCompact onPress={() => setCompleted(false)} />
          </Row>
        ) : (
          <Button label="Mark complete" icon={Check} onPress={() => setCompleted(true)} />
        )}
      </View>
      <View style={columnStyle}>
        <PracticeSteps lesson={lesson} />
        {followingLesson && (
          <Card isFlush>
            <Text role="heading" variant="overline" color="textMuted" style={styles.nextHeading}>
              Next in the course
            </Text>
            <LessonRow
              lesson={followingLesson}
              progress={progress.get(followingLesson.id)}
              access={getLessonAccess(followingLesson, viewer)}
              context={capitalize(followingLesson.category)}
              onPress={() => onOpenLesson(followingLesson)}
            />
          </Card>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.lg },
  columns: { flexDirection: "row", gap: spacing.xl },
  column: { gap: spacing.md },
  fill: { flex: 1 },
  complete: { minHeight: sizes.button, paddingLeft: spacing.lg, borderRadius: radii.control },
  nextHeading: { paddingTop: spacing.lg, paddingHorizontal: spacing.lg },
});
