import { createSyncScheduler, EDIT_DELAY_MS, EDIT_INTERVAL_MS } from "../syncScheduler";

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, "random").mockReturnValue(1);
});

afterEach(() => jest.useRealTimers());

function createRecorder(run = async () => undefined) {
  const startMs = Date.now();
  const startTimesMs = [];
  const scheduler = createSyncScheduler(() => {
    startTimesMs.push(Date.now() - startMs);
    return run();
  });
  return { scheduler, startTimesMs };
}

const failSync = () => Promise.reject(new Error("Unreachable"));

test("requests during a run become one more run, after it", async () => {
  const { scheduler, startTimesMs } = createRecorder(
    () => new Promise((resolve) => setTimeout(resolve, 500)),
  );

  scheduler.syncNow();
  scheduler.syncNow();
  scheduler.syncNow();
  await jest.runAllTimersAsync();

  expect(startTimesMs).toEqual([0, 500]);
});

test("continuous edits sync once in each interval", async () => {
  const { scheduler, startTimesMs } = createRecorder();

  for (let index = 0; index < 5; index++) {
    scheduler.syncAfterEdit();
    await jest.advanceTimersByTimeAsync(3000);
  }
  await jest.runAllTimersAsync();

  expect(startTimesMs).toEqual([0, 1, 2].map((index) => EDIT_DELAY_MS + index * EDIT_INTERVAL_MS));
});

test("the retry delay doubles, up to five minutes", async () => {
  const { scheduler, startTimesMs } = createRecorder(failSync);

  scheduler.syncNow();
  await jest.advanceTimersByTimeAsync(1_200_000);

  const delaysSec = startTimesMs.slice(1).map((ms, index) => (ms - startTimesMs[index]) / 1000);
  expect(delaysSec).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
});

test("an edit does not cut a backoff short", async () => {
  const { scheduler, startTimesMs } = createRecorder(failSync);
  scheduler.syncNow();
  await jest.advanceTimersByTimeAsync(0);

  scheduler.syncAfterEdit();
  await jest.advanceTimersByTimeAsync(2000);

  expect(startTimesMs).toEqual([0, 2000]);
});

test("a run that fails after stop is not retried", async () => {
  const { scheduler, startTimesMs } = createRecorder(failSync);

  scheduler.syncNow();
  scheduler.stop();
  await jest.runAllTimersAsync();

  expect(startTimesMs).toEqual([0]);
});
