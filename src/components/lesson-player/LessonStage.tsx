import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { LessonThumbnail } from "@/src/components/lessons/LessonThumbnail";
import { isLessonLocked } from "@/src/domain/lessons/access";
import { getResumePositionSec, type Lesson } from "@/src/domain/lessons/lesson";
import type { LessonProgress } from "@/src/domain/records";
import { useViewer } from "@/src/hooks/useLessonAccess";
import { getStreamFailure, useLessonStream, type StreamFailure } from "@/src/hooks/useLessonStream";

import { FailureOverlay } from "./FailureOverlay";
import { LessonVideo } from "./LessonVideo";
import { PlayerControls } from "./PlayerControls";
import { StageFrame } from "./StageFrame";
import { StageSpinner } from "./StageOverlay";

type Props = { lesson: Lesson; progress: LessonProgress | undefined; endOverlay: ReactNode };

/** The video and its controls, or the lesson's poster while there is no video to show. */
export function LessonStage({ lesson, progress, endOverlay }: Props) {
  const navigation = useNavigation();
  const isLocked = isLessonLocked(lesson, useViewer());
  const { data: stream, error, isPending, isIdle, mutate, reset } = useLessonStream(lesson);
  const [hasVideoFailed, setHasVideoFailed] = useState(false);

  function startStream(): void {
    setHasVideoFailed(false);
    mutate();
  }

  const startOnOpen = useEffectEvent(() => {
    if (!isLocked) mutate();
  });
  useEffect(() => startOnOpen(), []);

  // A live player resets the iOS audio session, which would end a recording on a screen above.
  useEffect(() => navigation.addListener("blur", reset), [navigation, reset]);

  function getFailure(): StreamFailure | null {
    if (isLocked) return "locked";
    if (error) return getStreamFailure(error);
    return hasVideoFailed ? "failed" : null;
  }

  const failure = getFailure();
  if (stream && !failure) {
    return (
      <LessonVideo
        key={stream.url}
        lesson={lesson}
        stream={stream}
        endOverlay={endOverlay}
        onFailure={() => setHasVideoFailed(true)}
      />
    );
  }
  return (
    <StageFrame
      picture={<LessonThumbnail lesson={lesson} artSize={112} style={styles.poster} />}
      overlay={
        failure ? (
          <FailureOverlay failure={failure} onRetry={startStream} />
        ) : (
          isPending && <StageSpinner />
        )
      }
      controls={
        <PlayerControls
          positionSec={getResumePositionSec(lesson, progress)}
          durationSec={lesson.durationSec}
          onTogglePlay={isIdle && !failure ? startStream : undefined}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  poster: { flex: 1, borderRadius: 0 },
});
