import type { SessionType } from "@/src/domain/records";

import type { DayMinutes } from "./dailyMinutes";
import type { ScoreTrend } from "./scoreTrends";

/** The data of the charts that follow the chosen period. */
export type PeriodReport = {
  days: DayMinutes[];
  /** Most minutes first. */
  types: { type: SessionType; minutes: number }[];
  trends: ScoreTrend[];
};
