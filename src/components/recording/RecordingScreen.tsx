import { useMemo, useState } from "react";

import { ErrorView } from "@/src/components/ui/ErrorView";
import { NavigationHeader } from "@/src/components/ui/NavigationHeader";
import { Screen } from "@/src/components/ui/Screen";
import { formatExerciseSummary } from "@/src/domain/music/exercise";
import { buildPerformancePlan } from "@/src/domain/music/performancePlan";
import { useSaveRecording, type ScoredRecording } from "@/src/hooks/useAttempts";
import { useProfile } from "@/src/hooks/useProfile";
import type { ScreenProps } from "@/src/navigation/routes";
import type { RecordingFailure, RecordingOutcome } from "@/src/services/audio/recorder";

import { RecordingFailureView } from "./RecordingFailureView";
import { RecordingStage } from "./RecordingStage";

export function RecordingScreen({ navigation, route }: ScreenProps<"Recording">) {
  const { exercise } = route.params;
  // Fixed for this screen, so that a profile synced from another device cannot restart a recording.
  const [a4Hz] = useState(useProfile().a4Hz);
  const plan = useMemo(() => buildPerformancePlan(exercise, a4Hz), [exercise, a4Hz]);
  const [failure, setFailure] = useState<RecordingFailure | null>(null);
  const [recording, setRecording] = useState<ScoredRecording | null>(null);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const saveMutation = useSaveRecording();

  function saveRecording(scoredRecording: ScoredRecording): void {
    if (saveMutation.isPending) return;
    setRecording(scoredRecording);
    saveMutation.mutate(scoredRecording, {
      onSuccess: (attemptId) => navigation.replace("Result", { attemptId, isNew: true }),
      onError: () => setHasSaveFailed(true),
    });
  }

  function handleOutcome(outcome: RecordingOutcome): void {
    if (outcome.status === "cancelled") navigation.goBack();
    else if (outcome.status === "failed") setFailure(outcome.failure);
    else saveRecording({ exercise, a4Hz, analysis: outcome.analysis, clip: outcome.clip });
  }

  const header = <NavigationHeader title={formatExerciseSummary(exercise)} />;
  if (failure) {
    return (
      <Screen header={header}>
        <RecordingFailureView failure={failure} onRetry={() => setFailure(null)} />
      </Screen>
    );
  }
  if (recording && hasSaveFailed) {
    return (
      <Screen header={header}>
        <ErrorView
          title="Couldn't save your score"
          message={`You scored ${recording.analysis.overall}. Free up some space on this device, then save it again.`}
          onRetry={() => saveRecording(recording)}
        />
      </Screen>
    );
  }
  return (
    <RecordingStage
      exercise={exercise}
      plan={plan}
      isSaving={recording !== null}
      onOutcome={handleOutcome}
    />
  );
}
