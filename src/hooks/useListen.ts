import { useEffect, useState } from "react";
import { createStore, type StoreApi } from "zustand";

import {
  getNoteIndexAt,
  listPlanTones,
  type PerformancePlan,
} from "@/src/domain/music/performancePlan";
import { synthesizeTones } from "@/src/domain/synthesis/tones";

import { usePlayback } from "./usePlayback";

const CURSOR_INTERVAL_MS = 30;

type Listen = {
  isPlaying: boolean;
  hasFailed: boolean;
  cursor: StoreApi<{ noteIndex: number | null }>;
  toggle(): void;
};

/** Plays `plan` with a cursor that follows it. A new `plan` stops the sound. */
export function useListen(plan: PerformancePlan): Listen {
  const { isPlaying, hasFailed, startedAtMs, playClip, stop } = usePlayback();
  const [cursor] = useState<Listen["cursor"]>(() =>
    createStore(() => ({ noteIndex: null as number | null })),
  );

  useEffect(() => stop, [plan, stop]);

  useEffect(() => {
    if (startedAtMs === null) return;
    const interval = setInterval(
      () => cursor.setState({ noteIndex: getNoteIndexAt(plan, (Date.now() - startedAtMs) / 1000) }),
      CURSOR_INTERVAL_MS,
    );
    return () => {
      clearInterval(interval);
      cursor.setState({ noteIndex: null });
    };
  }, [cursor, plan, startedAtMs]);

  const toggle = (): void =>
    isPlaying ? stop() : playClip(synthesizeTones(listPlanTones(plan), plan.a4Hz));
  return { isPlaying, hasFailed, cursor, toggle };
}
