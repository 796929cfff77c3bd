import { useEffect, useEffectEvent, useRef } from "react";

import type { PerformancePlan } from "@/src/domain/music/performancePlan";
import {
  startRecording,
  type Recording,
  type RecordingOutcome,
} from "@/src/services/audio/recorder";

import { useServices } from "./useServices";

/** Records `plan` while the component is mounted. Returns a function that stops early and scores. */
export function useRecording(
  plan: PerformancePlan,
  onOutcome: (outcome: RecordingOutcome) => void,
): () => void {
  const services = useServices();
  const currentRecording = useRef<Recording>(null);
  const reportOutcome = useEffectEvent(onOutcome);

  useEffect(() => {
    const recording = startRecording(services, plan);
    currentRecording.current = recording;
    void recording.outcome.then((outcome) => {
      if (currentRecording.current === recording) reportOutcome(outcome);
    });
    return () => {
      currentRecording.current = null;
      recording.cancel();
    };
  }, [services, plan]);

  return () => currentRecording.current?.finish();
}
