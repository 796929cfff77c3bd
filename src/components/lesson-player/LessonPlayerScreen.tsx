import VideoOff from "lucide-react-native/icons/video-off";
import { useEffect, useState } from "react";
import { useWindowDimensions } from "react-native";

import { EmptyCatalogueView } from "@/src/components/lessons/EmptyCatalogueView";
import { Button } from "@/src/components/ui/Button";
import { NavigationHeader } from "@/src/components/ui/NavigationHeader";
import { Screen } from "@/src/components/ui/Screen";
import { StatusView } from "@/src/components/ui/StatusView";
import { isLessonLocked } from "@/src/domain/lessons/access";
import type { Lesson } from "@/src/domain/lessons/lesson";
import { useCatalogue } from "@/src/hooks/useCatalogue";
import { useViewer } from "@/src/hooks/useLessonAccess";
import { useLessonProgress } from "@/src/hooks/useLessonProgress";
import type { ScreenProps } from "@/src/navigation/routes";
import { ThemeProvider } from "@/src/theme/useTheme";

import { WITHDRAWN_CONTENT } from "./FailureOverlay";
import { FullScreenMode } from "./FullScreenMode";
import { PlayerSettingsContext, type PlayerLayout } from "./playerSettings";
import { PlayerView } from "./PlayerView";

export function LessonPlayerScreen({ navigation, route }: ScreenProps<"LessonPlayer">) {
  const { instrument, lessonId } = route.params;
  const { lessons, emptyReason, refresh } = useCatalogue(instrument);
  const progress = useLessonProgress();
  const viewer = useViewer();
  const { width, height } = useWindowDimensions();
  const [rate, setRate] = useState(1);
  const [isFullScreen, setIsFullScreen] = useState(false);
  const lesson = lessons.find(({ id }) => id === lessonId);
  const windowLayout = width > height ? "split" : "stacked";
  const layout: PlayerLayout = isFullScreen ? "fullScreen" : windowLayout;

  useEffect(() => {
    // From iOS 26 a swipe anywhere goes back, which would take the scrubber's drags.
    navigation.setOptions({ fullScreenGestureEnabled: false });
    return navigation.addListener("blur", () => setIsFullScreen(false));
  }, [navigation]);

  function openLesson(nextLesson: Lesson): void {
    if (isLessonLocked(nextLesson, viewer)) navigation.navigate("Paywall");
    else navigation.setParams({ lessonId: nextLesson.id });
  }

  if (!lesson || !progress) {
    const isWithdrawn = progress && (emptyReason === null || emptyReason === "empty");
    return (
      <Screen header={<NavigationHeader />}>
        {isWithdrawn ? (
          <StatusView icon={VideoOff} {...WITHDRAWN_CONTENT}>
            <Button
              label="Browse lessons"
              onPress={() => navigation.popTo("Tabs", { screen: "Lessons" })}
            />
          </StatusView>
        ) : (
          <EmptyCatalogueView emptyReason={emptyReason ?? "loading"} onRetry={refresh} />
        )}
      </Screen>
    );
  }
  return (
    <ThemeProvider instrument={instrument}>
      <PlayerSettingsContext value={{ layout, rate, setRate, setIsFullScreen }}>
        {isFullScreen && <FullScreenMode onExit={() => setIsFullScreen(false)} />}
        <PlayerView
          key={lesson.id}
          lessons={lessons}
          lesson={lesson}
          progress={progress}
          onOpenLesson={openLesson}
        />
      </PlayerSettingsContext>
    </ThemeProvider>
  );
}
