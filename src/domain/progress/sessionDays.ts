import type { LocalDate, PracticeSession } from "@/src/domain/records";

/** `attempt` is the recording that logged the session, if there is one. */
export type ListedSession = PracticeSession & { attempt: { id: string; overall: number } | null };

/** Each group is one session, or a run of consecutive automatic sessions of one type. */
export type SessionDay = { date: LocalDate; minutes: number; groups: ListedSession[][] };

function isSameGroup(first: PracticeSession, second: PracticeSession): boolean {
  return first.source === "auto" && second.source === "auto" && first.type === second.type;
}

/** `sessions` must be sorted by date and start time. The result keeps their order. */
export function groupSessions(sessions: ListedSession[]): SessionDay[] {
  const days: SessionDay[] = [];
  for (const session of sessions) {
    if (days[days.length - 1]?.date !== session.date) {
      days.push({ date: session.date, minutes: 0, groups: [] });
    }
    const day = days[days.length - 1];
    const lastGroup = day.groups[day.groups.length - 1];
    if (lastGroup && isSameGroup(lastGroup[0], session)) lastGroup.push(session);
    else day.groups.push([session]);
    day.minutes += session.minutes;
  }
  return days;
}
