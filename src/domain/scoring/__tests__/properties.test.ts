import * as fc from "fast-check";

import { convertHzToMidi, convertMidiToHz } from "@/src/domain/music/pitch";

import { createAnalyzer } from "../analyzer";
import {
  analyzeRecording,
  createLongTonePlan,
  createOscillation,
  createScalePlan,
  expectWithin,
  renderPerformance,
  scoreRecording,
} from "./testAnalysis";
import { addNoise, addTone, createRecording, SAMPLE_RATE } from "./testSignals";

const SEED = 20270110;
const createNumber = (min: number, max: number) =>
  fc.integer({ min: 1000 * min, max: 1000 * max }).map((value) => value / 1000);
const a4Hz = fc.integer({ min: 430, max: 446 });

test("MIDI numbers and frequencies convert both ways", () => {
  expect(convertMidiToHz(57, 442)).toBe(221);
  fc.assert(
    fc.property(createNumber(20, 100), a4Hz, (midi, referenceHz) => {
      expect(convertHzToMidi(convertMidiToHz(midi, referenceHz), referenceHz)).toBeCloseTo(midi, 9);
    }),
    { seed: SEED },
  );
});

test("a known detuning comes back within 1 cent from 29 to 2,350 Hz, for A4 from 430 to 446", () => {
  const harmonics = fc.constantFrom<number[][]>(
    [1],
    [1, 0.05, 0.7, 0.05, 0.5],
    [0.4, 0.8, 1, 0.9, 0.7, 0.6, 0.4, 0.3],
  );
  const sampleRate = fc.constantFrom(16000, 44100, 48000);
  fc.assert(
    fc.property(
      fc.integer({ min: 22, max: 98 }),
      createNumber(-45, 45),
      a4Hz,
      harmonics,
      sampleRate,
      (midi, cents, referenceHz, amplitudes, rate) => {
        const plan = createLongTonePlan({
          expectedMidi: [midi],
          noteDurationSec: 1.2,
          a4Hz: referenceHz,
        });
        const recording = renderPerformance(
          plan,
          () => ({ midi: midi + cents / 100, harmonics: amplitudes }),
          rate,
        );
        expectWithin(scoreRecording(plan, recording).noteResults[0].centsAvg, cents, 1);
      },
    ),
    {
      seed: SEED,
      numRuns: 150,
      examples: [
        [22, -45, 430, [1], 44100],
        [98, 45, 446, [1, 0.5, 0.3], 44100],
      ],
    },
  );
});

describe.each([createScalePlan({ noteDurationSec: 0.4 }), createLongTonePlan()])(
  "an imperfect $kind",
  (plan) => {
    const recording = renderPerformance(plan, ({ midi, startSec }, index) => ({
      midi: midi + 0.07 * ((index % 5) - 2),
      startSec: startSec + 0.012 * (index % 3),
      getBendCents: createOscillation(12, 1.3),
      getGainDb: createOscillation(3, 1.1),
    }));
    const expected = scoreRecording(plan, recording);

    test("scores the same at any gain", () => {
      const { pitch, rhythm, tone, overall } = expected;
      fc.assert(
        fc.property(createNumber(-50, 6), (gainDb) => {
          const gain = 10 ** (gainDb / 20);
          const samples = recording.samples.map((sample) => sample * gain);
          expect(analyzeRecording(plan, { ...recording, samples })).toMatchObject({
            pitch,
            rhythm,
            tone,
            overall,
          });
        }),
        { seed: SEED, numRuns: 12 },
      );
    });

    test("gives the same result at any buffer size", () => {
      fc.assert(
        fc.property(fc.integer({ min: 16, max: 20000 }), (bufferLength) => {
          expect(analyzeRecording(plan, recording, bufferLength)).toEqual(expected);
        }),
        { seed: SEED, numRuns: 12, examples: [[3], [recording.samples.length]] },
      );
    });
  },
);

test("no input gives NaN or a score outside 0 to 100", () => {
  const tone = fc.record({
    startSec: createNumber(-0.3, 0.3),
    durationSec: createNumber(0.01, 2.5),
    midi: fc.oneof(createNumber(-0.6, 0.6), createNumber(-24, 24)),
    bendCents: fc.oneof(createNumber(0, 20), createNumber(0, 400)),
    gainDb: createNumber(-40, 40),
  });
  const input = fc.record({
    kind: fc.constantFrom("scale" as const, "longTone" as const),
    tonicMidi: fc.integer({ min: 22, max: 92 }),
    firstBeatSec: createNumber(-1, 1),
    noteDurationSec: createNumber(0.18, 1),
    tones: fc.array(tone, { minLength: 1, maxLength: 4 }),
    noiseDb: createNumber(-90, 0),
    corruptSamples: fc.array(fc.tuple(fc.nat(47999), fc.float()), { maxLength: 6 }),
  });
  let scoredCount = 0;
  fc.assert(
    fc.property(input, ({ tonicMidi, tones, noiseDb, corruptSamples, ...settings }) => {
      const expectedMidi = tones.map((_, index) => tonicMidi + 2 * index);
      const plan = createScalePlan({ ...settings, expectedMidi });
      const recording = createRecording(3, 16000);
      tones.forEach(({ startSec, durationSec, midi, bendCents, gainDb }, index) =>
        addTone(recording, {
          startSec: plan.firstBeatSec + index * plan.noteDurationSec + startSec,
          durationSec,
          midi: expectedMidi[index] + midi,
          getBendCents: createOscillation(bendCents, 2),
          getGainDb: () => gainDb,
        }),
      );
      addNoise(recording, noiseDb);
      for (const [index, value] of corruptSamples) recording.samples[index] = value;

      const result = analyzeRecording(plan, recording);
      if (result.status === "rejected") return;
      scoredCount++;
      // JSON has no NaN or Infinity, so they would not come back.
      expect(JSON.parse(JSON.stringify(result))).toEqual(result);
      for (const score of [result.pitch, result.rhythm, result.tone, result.overall]) {
        expectWithin(score, 50, 50);
      }
    }),
    { seed: SEED, numRuns: 300 },
  );
  expect(scoredCount).toBeGreaterThan(40);
});

test.each([
  [{ expectedMidi: [] }, SAMPLE_RATE, "expectedMidi"],
  [{ expectedMidi: [NaN] }, SAMPLE_RATE, "lowestMidi"],
  [{ noteDurationSec: 0 }, SAMPLE_RATE, "noteDurationSec"],
  [{ firstBeatSec: NaN }, SAMPLE_RATE, "firstBeatSec"],
  [{ a4Hz: -1 }, SAMPLE_RATE, "a4Hz"],
  [{}, 0, "sampleRate"],
])("the plan %j at %i Hz is refused with an error that names %s", (overrides, sampleRate, name) => {
  expect(() => createAnalyzer(createScalePlan(overrides), sampleRate)).toThrow(name);
});
