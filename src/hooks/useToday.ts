import { focusManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

import type { LocalDate } from "@/src/domain/records";
import { getLocalDate } from "@/src/domain/time";

import { useServices } from "./useServices";

const POLL_INTERVAL_MS = 10_000;

/** Polls, since a timer set for midnight would miss a change of time zone. */
export function subscribeToTime(listener: () => void): () => void {
  const interval = setInterval(listener, POLL_INTERVAL_MS);
  const unsubscribeFromFocus = focusManager.subscribe(listener);
  return () => {
    clearInterval(interval);
    unsubscribeFromFocus();
  };
}

/** Returns the local date, and re-renders when it changes. */
export function useToday(): LocalDate {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToTime, () => getLocalDate(clock.getNow()));
}
