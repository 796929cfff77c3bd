import {
  analyzeRecording,
  createLongTonePlan,
  createOscillation,
  expectWithin,
  renderPerformance,
  scorePerformance,
  scoreRecording,
} from "./testAnalysis";
import { SAMPLE_RATE } from "./testSignals";

const plan = createLongTonePlan();

describe("sustain", () => {
  test("a steady note held to the end scores 100", () => {
    expect(scorePerformance(plan)).toMatchObject({
      pitch: 100,
      rhythm: 100,
      tone: 100,
      overall: 100,
    });
  });

  test("stopping after 4 of 12 s gives 33", () => {
    const longPlan = createLongTonePlan({ noteDurationSec: 12 });
    expect(scorePerformance(longPlan, () => ({ durationSec: 4 })).rhythm).toBe(33);
  });

  test("less than 1 s of clear pitch is rejected", () => {
    const recording = renderPerformance(plan, () => ({ durationSec: 0.9 }));
    expect(analyzeRecording(plan, recording)).toEqual({ status: "rejected" });
  });

  test("just over 1 s of clear pitch is scored", () => {
    expectWithin(scorePerformance(plan, () => ({ durationSec: 1.1 })).rhythm, 27.5, 1);
  });

  test("time beyond 20 cents does not count", () => {
    const result = scorePerformance(plan, () => ({ getBendCents: (timeSec) => -10 * timeSec }));
    expectWithin(result.rhythm, 50, 1);
  });

  test("even vibrato that peaks beyond 20 cents counts in full", () => {
    const result = scorePerformance(plan, ({ midi }) => ({
      midi: midi + 0.1,
      getBendCents: createOscillation(20, 5),
    }));
    expect(result.rhythm).toBe(100);
  });

  test("a breath costs only its own length", () => {
    const result = scorePerformance(plan, ({ startSec }) => [
      { durationSec: 1.5 },
      { startSec: startSec + 2.5, durationSec: 1.5 },
    ]);
    expectWithin(result.rhythm, 75, 1);
    expect(result.tone).toBe(100);
  });

  test("time spent on the partial an octave above does not count", () => {
    const result = scorePerformance(plan, ({ midi, startSec }) => [
      { durationSec: 3 },
      { midi: midi + 12, startSec: startSec + 2.99, durationSec: 1 },
    ]);
    expectWithin(result.rhythm, 75, 2);
  });

  test("a stream that starts late costs nothing", () => {
    expect(scorePerformance(createLongTonePlan({ firstBeatSec: -0.3 })).overall).toBe(100);
  });

  test("a recording with no silence in it is scored", () => {
    const latePlan = createLongTonePlan({ firstBeatSec: -0.2 });
    const samples = renderPerformance(latePlan).samples.subarray(0, 1.9 * SAMPLE_RATE);
    expectWithin(scoreRecording(latePlan, { samples, sampleRate: SAMPLE_RATE }).rhythm, 50, 2);
  });
});

describe("pitch", () => {
  test("centsAvg leaves out the attack and the release", () => {
    const getBendCents = (timeSec: number) => (timeSec < 0.15 || timeSec > 3.9 ? -30 : 0);
    expectWithin(scorePerformance(plan, () => ({ getBendCents })).noteResults[0].centsAvg, 0, 0.3);
  });

  test.each([2, 7, -12])("a note %i semitones away is wrong, with no sustain", (interval) => {
    const result = scorePerformance(plan, ({ midi }) => ({ midi: midi + interval }));
    expect(result).toMatchObject({ pitch: 0, rhythm: 0, noteResults: [{ status: "wrongPitch" }] });
  });

  test("the trace has the cents of every 100 ms, and null after the note stops", () => {
    const { pitchTrace } = scorePerformance(plan, () => ({
      durationSec: 3,
      getBendCents: (timeSec) => 10 * timeSec,
    }));
    expect(pitchTrace).toHaveLength(40);
    expectWithin(pitchTrace![20], 20.5, 0.5);
    expect(pitchTrace!.slice(31)).toEqual(Array(9).fill(null));
  });
});

describe("tone", () => {
  test.each([4.5, 5, 6])("even vibrato at %f Hz is not punished", (rateHz) => {
    const result = scorePerformance(plan, () => ({
      getBendCents: createOscillation(20, rateHz),
      getGainDb: createOscillation(2, rateHz),
    }));
    expect(result.tone).toBeGreaterThanOrEqual(98);
  });

  test("a wandering pitch scores below 60", () => {
    expect(
      scorePerformance(plan, () => ({ getBendCents: createOscillation(30, 0.8) })).tone,
    ).toBeLessThan(60);
  });

  test("a wandering level scores below 60", () => {
    expect(
      scorePerformance(plan, () => ({ getGainDb: createOscillation(8, 0.8) })).tone,
    ).toBeLessThan(60);
  });

  test("a shake far wider than vibrato scores below 60", () => {
    expect(
      scorePerformance(plan, () => ({ getBendCents: createOscillation(55, 5) })).tone,
    ).toBeLessThan(60);
  });
});
