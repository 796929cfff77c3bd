/** `baseValue` is what the device showed when the edit was made. */
type Edit = { value: string; baseValue: string | null; editedAt: string };

/** What the players did, recorded apart from the sync code, and the outcomes that it allows. */
export class History {
  readonly sessionIds = new Set<string>();
  readonly attemptIds = new Set<string>();
  readonly deletedIds = new Set<string>();
  readonly maxWatchedSec = new Map<string, number>();
  readonly completedLessonIds = new Set<string>();
  private readonly edits = new Map<string, Edit[]>();

  /** `edit.value` must differ from each earlier value of the record. */
  addEdit(recordId: string, edit: Edit): void {
    this.edits.set(recordId, [...(this.edits.get(recordId) ?? []), edit]);
  }

  listLiveIds(ids: Set<string>): string[] {
    return [...ids].filter((id) => !this.deletedIds.has(id)).sort();
  }

  /**
   * An edit never loses to the version that it replaced. Among the rest the latest wins, unless a
   * clock runs ahead of the server, whose cap then makes the order of arrival count.
   */
  listAllowedValues(recordId: string, hasFastClock: boolean): string[] {
    const edits = this.edits.get(recordId) ?? [];
    const heads = edits.filter(({ value }) => !edits.some(({ baseValue }) => baseValue === value));
    const latestTime = heads
      .map(({ editedAt }) => editedAt)
      .sort()
      .at(-1);
    return heads
      .filter(({ editedAt }) => hasFastClock || editedAt === latestTime)
      .map(({ value }) => value);
  }
}
