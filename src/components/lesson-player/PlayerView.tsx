import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { NavigationHeader } from "@/src/components/ui/NavigationHeader";
import {
  formatLessonPosition,
  isComplete,
  type Lesson,
  type ProgressByLessonId,
} from "@/src/domain/lessons/lesson";
import { findFollowingLesson } from "@/src/domain/lessons/nextLesson";
import { spacing } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

import { EndOverlay } from "./EndOverlay";
import { LessonDetails } from "./LessonDetails";
import { LessonStage } from "./LessonStage";
import { usePlayerSettings } from "./playerSettings";

type Props = {
  lessons: Lesson[];
  lesson: Lesson;
  progress: ProgressByLessonId;
  onOpenLesson: (lesson: Lesson) => void;
};

/** Every layout has the same tree, so a rotation or full screen does not interrupt the video. */
export function PlayerView({ lessons, lesson, progress, onOpenLesson }: Props) {
  const { colors } = useTheme();
  const { layout } = usePlayerSettings();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isFullScreen = layout === "fullScreen";
  const isSplit = layout === "split";
  const shared = { lesson, followingLesson: findFollowingLesson(lessons, lesson), onOpenLesson };
  const frame = { backgroundColor: colors.hero, paddingTop: isFullScreen ? 0 : insets.top };
  const splitStage = { flex: 3, paddingLeft: insets.left, paddingBottom: insets.bottom };
  const detailsPadding = {
    paddingTop: spacing.gutter,
    paddingRight: spacing.gutter + insets.right,
    paddingBottom: spacing.gutter + insets.bottom,
    paddingLeft: spacing.gutter,
  };

  return (
    <View style={[styles.fill, isSplit && styles.split, frame]}>
      {isFocused && <StatusBar style="light" />}
      <View style={[isSplit && splitStage, isFullScreen && styles.fill]}>
        {!isFullScreen && (
          <View style={styles.header}>
            <NavigationHeader title={formatLessonPosition(lessons, lesson)} color="onHero" />
          </View>
        )}
        <LessonStage
          lesson={lesson}
          progress={progress.get(lesson.id)}
          endOverlay={<EndOverlay {...shared} isComplete={isComplete(lesson, progress)} />}
        />
      </View>
      {!isFullScreen && (
        <ScrollView
          style={[styles.details, { backgroundColor: colors.background }]}
          contentContainerStyle={detailsPadding}
        >
          <LessonDetails {...shared} progress={progress} />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  split: { flexDirection: "row" },
  header: { paddingHorizontal: spacing.gutter },
  details: { flexGrow: 2, flexBasis: 0 },
});
