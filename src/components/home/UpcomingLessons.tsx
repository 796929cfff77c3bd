import { StyleSheet } from "react-native";

import { LessonRow } from "@/src/components/lessons/LessonRow";
import { Card } from "@/src/components/ui/Card";
import { Text } from "@/src/components/ui/Text";
import { getLessonAccess } from "@/src/domain/lessons/access";
import { listUpcomingLessons } from "@/src/domain/lessons/nextLesson";
import { capitalize } from "@/src/domain/text";
import { useCatalogue } from "@/src/hooks/useCatalogue";
import { useOpenLesson, useViewer } from "@/src/hooks/useLessonAccess";
import { useLessonProgress } from "@/src/hooks/useLessonProgress";
import { useProfile } from "@/src/hooks/useProfile";
import { spacing } from "@/src/theme/tokens";

const MAX_LESSON_COUNT = 6;

/** Two columns of the lessons after the next one, for wide screens. */
export function UpcomingLessons() {
  const { instrument, level } = useProfile();
  const { lessons } = useCatalogue(instrument);
  const progress = useLessonProgress();
  const viewer = useViewer();
  const openLesson = useOpenLesson();
  if (!progress) return null;

  const upcoming = listUpcomingLessons(lessons, level, progress).slice(0, MAX_LESSON_COUNT);
  if (upcoming.length === 0) return null;
  return (
    <>
      <Text role="heading" variant="section" style={styles.heading}>
        Coming up
      </Text>
      <Card isFlush style={styles.grid}>
        {upcoming.map((lesson) => (
          <LessonRow
            key={lesson.id}
            lesson={lesson}
            progress={progress.get(lesson.id)}
            access={getLessonAccess(lesson, viewer)}
            context={capitalize(lesson.category)}
            onPress={() => openLesson(lesson)}
            style={styles.cell}
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm },
  grid: { flexDirection: "row", flexWrap: "wrap" },
  cell: { width: "50%" },
});
