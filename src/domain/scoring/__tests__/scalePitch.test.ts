import {
  analyzeRecording,
  createOscillation,
  createScalePlan,
  expectWithin,
  findIndexes,
  getLargestError,
  renderPerformance,
  scorePerformance,
  scoreRecording,
} from "./testAnalysis";
import { listScaleMidi } from "./testSignals";

const plan = createScalePlan();
const allIndexes = plan.expectedMidi.map((_, index) => index);

describe("note status and pitch", () => {
  test.each([22, 29, 46, 58, 72, 86])("an exact scale from MIDI %i scores 99 or more", (tonic) => {
    const result = scorePerformance(createScalePlan({ expectedMidi: listScaleMidi(tonic) }));
    expect(result.overall).toBeGreaterThanOrEqual(99);
  });

  test("one note 30 cents sharp reads +30 and costs 4 pitch points", () => {
    const result = scorePerformance(plan, ({ midi }, index) =>
      index === 4 ? { midi: midi + 0.3 } : {},
    );
    expectWithin(result.noteResults[4].centsAvg, 30, 0.5);
    expect(result.pitch).toBe(96);
  });

  test("a player at 440 Hz loses 16 pitch points against 442 Hz", () => {
    expect(scorePerformance(plan, () => ({ a4Hz: 440 })).pitch).toBe(84);
  });

  test.each([
    [48, "detected"],
    [-48, "detected"],
    [52, "wrongPitch"],
    [-52, "wrongPitch"],
  ])("a note %i cents away is %s", (cents, status) => {
    const result = scorePerformance(plan, ({ midi }, index) =>
      index === 3 ? { midi: midi + cents / 100 } : {},
    );
    expect(result.noteResults[3].status).toBe(status);
  });

  test.each([-12, -5, -2, 2, 7, 12])(
    "a note %i semitones away reports that distance",
    (interval) => {
      const result = scorePerformance(plan, ({ midi }, index) =>
        index === 5 ? { midi: midi + interval } : {},
      );
      expect(findIndexes(result, "wrongPitch")).toEqual([5]);
      expectWithin(result.noteResults[5].centsAvg, 100 * interval, 1);
    },
  );

  test("a wrong note scores 0 for pitch and keeps its rhythm", () => {
    const result = scorePerformance(plan, ({ midi }, index) =>
      index === 5 ? { midi: midi + 1 } : {},
    );
    expect(result).toMatchObject({ pitch: 93, rhythm: 100 });
  });

  test("a missing note has null measurements and scores 0 for pitch and rhythm", () => {
    const result = scorePerformance(plan, (_, index) => (index === 2 ? [] : {}));
    expect(result.noteResults[2]).toEqual({
      expectedMidi: 62,
      status: "undetected",
      centsAvg: null,
      onsetErrMs: null,
      stability: null,
    });
    expect(result).toMatchObject({ pitch: 93, rhythm: 93 });
  });

  test("centsAvg leaves out a scoop at the start of a note", () => {
    const getBendCents = (timeSec: number) => (timeSec < 0.1 ? -600 * (0.1 - timeSec) : 0);
    const result = scorePerformance(plan, () => ({ getBendCents }));
    expect(getLargestError(result, "centsAvg")).toBeLessThan(1);
  });

  test("overall weighs pitch, rhythm and tone by 0.5, 0.3 and 0.2", () => {
    const { pitch, rhythm, tone, overall } = scorePerformance(
      plan,
      ({ midi, startSec }, index) => ({
        midi: midi + 0.25,
        startSec: startSec + (index % 3) * 0.02,
        getGainDb: createOscillation(5, 1.5),
      }),
    );
    expect(overall).toBe(Math.round(0.5 * pitch + 0.3 * rhythm + 0.2 * tone));
  });
});

describe("rejection", () => {
  test("6 missing notes of 15 are scored", () => {
    const result = scorePerformance(plan, (_, index) => (index >= 9 ? [] : {}));
    expect(findIndexes(result, "undetected")).toEqual([9, 10, 11, 12, 13, 14]);
  });

  test("7 missing notes of 15 are rejected", () => {
    const recording = renderPerformance(plan, (_, index) => (index >= 8 ? [] : {}));
    expect(analyzeRecording(plan, recording)).toEqual({ status: "rejected" });
  });

  test("wrong notes do not count toward rejection", () => {
    const result = scorePerformance(plan, ({ midi }, index) => ({
      midi: midi + (index % 2 ? 0 : 5 + (index % 4)),
    }));
    expect(findIndexes(result, "wrongPitch")).toEqual([0, 2, 4, 6, 8, 10, 12, 14]);
  });
});

describe("a whole scale at a constant interval", () => {
  test.each([-12, 12])("%i semitones away is scored at that octave", (interval) => {
    const result = scorePerformance(plan, ({ midi }) => ({ midi: midi + interval }));
    expect(result).toMatchObject({ intervalSemitones: interval, pitch: 100 });
    expect(result.noteResults[0].expectedMidi).toBe(58 + interval);
  });

  test("an octave low is recognised when the fundamental is weak", () => {
    const result = scorePerformance(plan, ({ midi }) => ({
      midi: midi - 12,
      harmonics: [0.1, 1, 0.1, 0.4],
    }));
    expect(result.intervalSemitones).toBe(-12);
  });

  test.each([-21, -14, -9, -7, -5, -2, -1, 1, 2, 5, 7, 9, 14, 21])(
    "%i semitones away, as when the transposition is ignored, is wrong at that interval",
    (interval) => {
      const saxophonePlan = createScalePlan({ expectedMidi: listScaleMidi(46) });
      const result = scorePerformance(saxophonePlan, ({ midi }) => ({ midi: midi + interval }));
      expect(result).toMatchObject({ intervalSemitones: interval, pitch: 0, rhythm: 100 });
      expect(findIndexes(result, "wrongPitch")).toEqual(allIndexes);
    },
  );

  test("a fast chromatic scale a semitone high is not mistaken for an early one", () => {
    const expectedMidi = Array.from({ length: 25 }, (_, index) => 72 - Math.abs(index - 12));
    const chromaticPlan = createScalePlan({ expectedMidi, noteDurationSec: 0.2 });
    expect(
      scorePerformance(chromaticPlan, ({ midi }) => ({ midi: midi + 1 })).intervalSemitones,
    ).toBe(1);
  });

  test("an instrument 55 cents flat is out of tune and not transposed", () => {
    const result = scorePerformance(plan, ({ midi }) => ({ midi: midi - 0.55 }));
    expect(result.intervalSemitones).toBe(0);
    result.noteResults.forEach((note) => expectWithin(note.centsAvg, -55, 1));
  });
});

describe("tone", () => {
  test("even vibrato is not punished", () => {
    const result = scorePerformance(plan, () => ({
      getBendCents: createOscillation(20, 5.3),
      getGainDb: createOscillation(2, 5.3),
    }));
    expect(result.tone).toBeGreaterThanOrEqual(95);
  });

  test("notes that waver in pitch and level score below 70", () => {
    const slowPlan = createScalePlan({ noteDurationSec: 0.75 });
    const result = scorePerformance(slowPlan, () => ({
      getBendCents: createOscillation(20, 1.8),
      getGainDb: createOscillation(4, 1.5),
    }));
    expect(result.tone).toBeLessThan(70);
  });
});

describe("clipping", () => {
  test("clipped input is scored and flagged", () => {
    const recording = renderPerformance(plan, () => ({ getGainDb: () => 20 }));
    recording.samples = recording.samples.map((sample) =>
      sample > 1 ? 1 : sample < -1 ? -1 : sample,
    );
    expect(scoreRecording(plan, recording)).toMatchObject({ isClipped: true, pitch: 100 });
  });

  test("a single knock is not flagged", () => {
    const recording = renderPerformance(plan);
    recording.samples.fill(1, 50_000, 50_040);
    expect(scoreRecording(plan, recording).isClipped).toBe(false);
  });
});
