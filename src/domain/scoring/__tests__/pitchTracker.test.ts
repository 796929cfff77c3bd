import { convertHzToMidi } from "@/src/domain/music/pitch";

import { createAnalyzer } from "../analyzer";
import { createPitchTracker, type PitchTracker } from "../pitchTracker";
import { createOscillation, createScalePlan, expectWithin } from "./testAnalysis";
import {
  A4_HZ,
  addHum,
  addNoise,
  addTone,
  createRecording,
  SAMPLE_RATE,
  type ToneOptions,
} from "./testSignals";

const BUFFER_LENGTH = SAMPLE_RATE / 10;
const createTracker = (lowestMidi = 34, highestMidi = 76) =>
  createPitchTracker({ sampleRate: SAMPLE_RATE, lowestMidi, highestMidi });

function renderTone(options: Partial<ToneOptions>, noiseDb = -40) {
  const tone = { startSec: 0, durationSec: 0.6, midi: 60, ...options };
  const recording = createRecording(tone.durationSec - 0.05);
  addTone(recording, tone);
  addNoise(recording, noiseDb);
  return recording.samples;
}

/** Returns the reading after each buffer, as a fractional MIDI number. */
function readMidi(tracker: PitchTracker, samples: Float32Array) {
  return Array.from({ length: Math.ceil(samples.length / BUFFER_LENGTH) }, (_, index) => {
    tracker.pushSamples(samples.subarray(index * BUFFER_LENGTH, (index + 1) * BUFFER_LENGTH));
    const frequencyHz = tracker.getCurrentFrequencyHz();
    return frequencyHz && convertHzToMidi(frequencyHz, A4_HZ);
  });
}

test.each([
  ["tuba", 22, 72],
  ["horn", 31, 77],
  ["flute", 59, 98],
  ["voice", 36, 84],
])("one tracker reads every note of the %s range within 1 cent", (_, lowestMidi, highestMidi) => {
  const tracker = createTracker(lowestMidi, highestMidi);
  for (let midi = lowestMidi + 0.2; midi < highestMidi + 1; midi++) {
    expectWithin(readMidi(tracker, renderTone({ midi })).at(-1)!, midi, 0.01);
  }
});

test.each([41, 58, 70])(
  "a fundamental 30 dB under its second harmonic reads as MIDI %i",
  (midi) => {
    const samples = renderTone({ midi, harmonics: [10 ** (-30 / 20), 1] }, -50);
    expectWithin(readMidi(createTracker(), samples).at(-1)!, midi, 0.01);
  },
);

test("the reading stays within 3 cents in a noisy room", () => {
  const readings = readMidi(createTracker(), renderTone({ midi: 58, durationSec: 10 }, -15));
  readings.slice(2).forEach((midi) => expectWithin(midi, 58, 0.03));
});

test("a sung note with wide vibrato always has a reading", () => {
  const samples = renderTone({
    midi: 55,
    durationSec: 3,
    getBendCents: createOscillation(70, 5.5),
  });
  readMidi(createTracker(36, 84), samples)
    .slice(2)
    .forEach((midi) => expectWithin(midi, 55, 0.7));
});

test("the reading follows a slur up an octave within 200 ms", () => {
  const samples = renderTone({
    midi: 48,
    durationSec: 1.5,
    getBendCents: (timeSec) => (timeSec < 1 ? 0 : 1200),
  });
  expectWithin(readMidi(createTracker(), samples)[11], 60, 0.02);
});

test("there is no reading before any audio", () => {
  expect(createTracker().getCurrentFrequencyHz()).toBeNull();
});

test("there is no reading 200 ms after a note stops", () => {
  const tracker = createTracker();
  tracker.pushSamples(renderTone({}));
  expect(readMidi(tracker, createRecording(0.2).samples).at(-1)).toBeNull();
});

test("noise gives no reading", () => {
  const recording = createRecording(5);
  addNoise(recording, 0);
  expect(new Set(readMidi(createTracker(22, 72), recording.samples))).toEqual(new Set([null]));
});

test("faint hum gives no reading", () => {
  const recording = createRecording(1);
  addHum(recording, 60, -50);
  expect(readMidi(createTracker(22, 72), recording.samples).at(-1)).toBeNull();
});

test("a faint resonance near the octave below a flute's note does not lower the reading", () => {
  const recording = createRecording(2);
  addTone(recording, { startSec: 0, durationSec: 3, midi: 84, harmonics: [1, 0.2] });
  addTone(recording, { startSec: 0, durationSec: 3, midi: 71.9, harmonics: [0.04] });
  readMidi(createTracker(59, 98), recording.samples)
    .slice(3)
    .forEach((midi) => expectWithin(midi, 84, 0.02));
});

test("a note after 30 s of audio reads as well as the first", () => {
  const tracker = createTracker();
  tracker.pushSamples(renderTone({ midi: 50, durationSec: 30 }));
  expectWithin(readMidi(tracker, renderTone({ midi: 65 })).at(-1)!, 65, 0.01);
});

test("the analyzer gives the same live reading", () => {
  const analyzer = createAnalyzer(createScalePlan(), SAMPLE_RATE);
  expectWithin(readMidi(analyzer, renderTone({ midi: 62.3 })).at(-1)!, 62.3, 0.01);
});
