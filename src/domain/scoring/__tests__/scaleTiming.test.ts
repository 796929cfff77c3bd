import {
  analyzeRecording,
  createScalePlan,
  expectWithin,
  findIndexes,
  getLargestError,
  renderPerformance,
  scorePerformance,
  scoreRecording,
} from "./testAnalysis";
import { listScaleMidi, SAMPLE_RATE } from "./testSignals";

const plan = createScalePlan();
const fastPlan = createScalePlan({ expectedMidi: listScaleMidi(58, 2), noteDurationSec: 0.1875 });
const LAST_INDEX = 14;

describe("onsets", () => {
  test("slurred notes are timed by their change of pitch", () => {
    const result = scorePerformance(plan, ({ startSec }, index) => ({
      startSec: startSec + (index === 6 ? 0.08 : 0),
      durationSec: 0.515 + (index === 5 ? 0.08 : index === 6 ? -0.08 : 0),
    }));
    result.noteResults.forEach((note, index) =>
      expectWithin(note.onsetErrMs, index === 6 ? 80 : 0, 12),
    );
  });

  test("eighths at 160 BPM are all in time", () => {
    expect(getLargestError(scorePerformance(fastPlan), "onsetErrMs")).toBeLessThan(6);
  });

  test("one late note does not shift the notes after it", () => {
    const result = scorePerformance(plan, ({ startSec }, index) =>
      index === 4 ? { startSec: startSec + 0.2, durationSec: 0.25 } : {},
    );
    result.noteResults.forEach((note, index) =>
      expectWithin(note.onsetErrMs, index === 4 ? 200 : 0, 5),
    );
  });

  test("missing notes before the top do not take the same pitches from the way down", () => {
    const result = scorePerformance(plan, (_, index) => (index >= 3 && index <= 6 ? [] : {}));
    expect(findIndexes(result, "undetected")).toEqual([3, 4, 5, 6]);
  });

  test("a note held through the next beat is a wrong note there", () => {
    const result = scorePerformance(plan, (_, index) =>
      index === 2 ? { durationSec: 0.95 } : index === 3 ? [] : {},
    );
    expect(findIndexes(result, "wrongPitch")).toEqual([3]);
  });
});

describe("latency", () => {
  test.each([-0.3, 0.1, 0.34])("a constant offset of %f s costs nothing", (offsetSec) => {
    const result = scorePerformance(fastPlan, ({ startSec }) => ({
      startSec: startSec + offsetSec,
    }));
    expect(result).toMatchObject({ pitch: 100, rhythm: 100 });
  });

  test("an offset beyond 350 ms is lateness", () => {
    const result = scorePerformance(plan, ({ startSec }) => ({ startSec: startSec + 0.45 }));
    result.noteResults.forEach((note) => expectWithin(note.onsetErrMs, 100, 6));
  });

  test("a first onset before the first sample costs nothing", () => {
    const result = scorePerformance(createScalePlan({ firstBeatSec: -0.3 }));
    expect(result.noteResults[0]).toMatchObject({ status: "detected", onsetErrMs: 0 });
    expect(result.overall).toBe(100);
  });

  test.each([-0.15, -0.2, -0.3, -0.4, -0.5])(
    "notes that ended before a stream with firstBeatSec %f cost nothing",
    (firstBeatSec) => {
      expect(scorePerformance({ ...fastPlan, firstBeatSec })).toMatchObject({
        pitch: 100,
        rhythm: 100,
      });
    },
  );
});

describe("a student's playing", () => {
  test.each([0.4, 1, 2])("a hesitation of %f s costs rhythm but no notes", (pauseSec) => {
    const result = scorePerformance(plan, ({ startSec }, index) => ({
      startSec: startSec + (index >= 9 ? pauseSec : 0),
    }));
    expect(result.pitch).toBe(100);
    expectWithin(result.noteResults[LAST_INDEX].onsetErrMs, 1000 * pauseSec, 6);
  });

  test.each([0.85, 1.2])("drifting to %f times the note length keeps every note", (ratio) => {
    const noteDurationSec = ratio * fastPlan.noteDurationSec;
    const result = scoreRecording(fastPlan, renderPerformance({ ...fastPlan, noteDurationSec }));
    expect(result.pitch).toBe(100);
    expect(result.rhythm).toBeLessThan(80);
  });

  test("starting a whole bar late keeps every note", () => {
    expect(scorePerformance(plan, ({ startSec }) => ({ startSec: startSec + 2 })).pitch).toBe(100);
  });

  test("releasing every note early costs nothing", () => {
    const slowPlan = createScalePlan({ noteDurationSec: 1 });
    expect(scorePerformance(slowPlan, () => ({ durationSec: 0.2 })).overall).toBe(100);
  });

  test("holding the last note to the end of its bar costs nothing", () => {
    const result = scorePerformance(plan, (_, index) =>
      index === LAST_INDEX ? { durationSec: 2 } : {},
    );
    expect(result.overall).toBe(100);
  });

  test.each([-5, 3, 4, 12])(
    "a note that cracks by %i semitones and settles is right and on time",
    (interval) => {
      const result = scorePerformance(plan, ({ midi, startSec }, index) =>
        index === 7
          ? [
              { midi: midi + interval, durationSec: 0.11 },
              { startSec: startSec + 0.1, durationSec: 0.35 },
            ]
          : {},
      );
      expectWithin(result.noteResults[7].centsAvg, 0, 2);
      expectWithin(result.noteResults[7].onsetErrMs, 0, 10);
    },
  );

  test("a note that is tongued twice does not shift the notes after it", () => {
    const result = scorePerformance(plan, ({ startSec }, index) =>
      index === 3 ? [{ durationSec: 0.18 }, { startSec: startSec + 0.25, durationSec: 0.2 }] : {},
    );
    expect(result).toMatchObject({ pitch: 100, rhythm: 100 });
  });

  test("a wrong note that is corrected in its own beat counts as the right note, late", () => {
    const slowPlan = createScalePlan({ noteDurationSec: 1 });
    const result = scorePerformance(slowPlan, ({ midi, startSec }, index) =>
      index === 3
        ? [
            { midi: midi + 1, durationSec: 0.3 },
            { startSec: startSec + 0.4, durationSec: 0.5 },
          ]
        : {},
    );
    expect(result.noteResults[3].status).toBe("detected");
    expectWithin(result.noteResults[3].onsetErrMs, 400, 10);
  });

  test("a note that sags is one note", () => {
    const result = scorePerformance(plan, (_, index) =>
      index === 7 ? { getBendCents: (timeSec) => (timeSec > 0.25 ? -45 : 0) } : {},
    );
    expectWithin(result.noteResults[7].centsAvg, -22, 4);
  });

  test("a note played during the count-in is ignored", () => {
    const latePlan = createScalePlan({ firstBeatSec: 2 });
    const result = scorePerformance(latePlan, (_, index) =>
      index === 0 ? [{ startSec: 0.5 }, {}] : {},
    );
    expect(result.overall).toBe(100);
  });
});

describe("stopping the recording early", () => {
  const { samples } = renderPerformance(plan);
  const cutRecording = (durationSec: number) => ({
    samples: samples.subarray(0, durationSec * SAMPLE_RATE),
    sampleRate: SAMPLE_RATE,
  });

  test("scores the notes so far, including the one that was cut", () => {
    expect(findIndexes(scoreRecording(plan, cutRecording(6.1)), "undetected")).toEqual([
      12, 13, 14,
    ]);
  });

  test.each([0, 0.001, 3])("after %f s is rejected", (durationSec) => {
    expect(analyzeRecording(plan, cutRecording(durationSec))).toEqual({ status: "rejected" });
  });
});
