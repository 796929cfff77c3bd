import {
  analyzeRecording,
  createLongTonePlan,
  createScalePlan,
  expectWithin,
  findIndexes,
  getLargestError,
  renderPerformance,
  scorePerformance,
  scoreRecording,
} from "./testAnalysis";
import {
  addClicks,
  addHum,
  addNoise,
  addSpeech,
  addTone,
  createRecording,
  listScaleMidi,
} from "./testSignals";

const scalePlan = createScalePlan();
const longTonePlan = createLongTonePlan();
const REJECTED = { status: "rejected" };

describe("extreme notes", () => {
  test("a 41 Hz tuba note is not dropped", () => {
    const plan = createLongTonePlan({ expectedMidi: [28] });
    const result = scorePerformance(plan, () => ({
      harmonics: [0.05, 0.3, 0.7, 1, 0.8, 0.6, 0.4],
    }));
    expect(result).toMatchObject({ pitch: 100, rhythm: 100 });
  });

  test.each([34, 58, 72])(
    "a fundamental 30 dB under its second harmonic keeps its octave from MIDI %i",
    (tonic) => {
      const plan = createScalePlan({ expectedMidi: listScaleMidi(tonic) });
      const result = scorePerformance(plan, () => ({ harmonics: [10 ** (-30 / 20), 1] }));
      expect(result.intervalSemitones).toBe(0);
      expect(getLargestError(result, "centsAvg")).toBeLessThan(1);
    },
  );

  test("a flute's B6 does not read flat", () => {
    const result = scorePerformance(createLongTonePlan({ expectedMidi: [95] }), () => ({
      harmonics: [1, 0.1, 0.05],
    }));
    expectWithin(result.noteResults[0].centsAvg, 0, 0.3);
  });
});

test.each([16000, 22050, 48000, 96000])("%i Hz audio is not read as 44.1 kHz", (sampleRate) => {
  const recording = renderPerformance(scalePlan, undefined, sampleRate);
  expect(scoreRecording(scalePlan, recording)).toMatchObject({
    pitch: 100,
    rhythm: 100,
    intervalSemitones: 0,
  });
});

describe.each([
  ["a scale", (midi: number) => createScalePlan({ expectedMidi: listScaleMidi(midi) })],
  [
    "a fast scale",
    (midi: number) => createScalePlan({ expectedMidi: listScaleMidi(midi), noteDurationSec: 0.25 }),
  ],
  ["a long tone", (midi: number) => createLongTonePlan({ expectedMidi: [midi] })],
])("in place of %s", (_, createPlan) => {
  test.each([1, 2, 3, 4])("speech with seed %i is rejected", (seed) => {
    const recording = createRecording(9);
    addSpeech(recording, 45 + 3 * seed, seed);
    addNoise(recording, -40);
    expect(analyzeRecording(createPlan(46), recording)).toEqual(REJECTED);
  });

  test.each([
    [50, 31],
    [60, 35],
  ])("%i Hz hum is rejected, though MIDI %i is expected", (mainsHz, midi) => {
    const recording = createRecording(9);
    addHum(recording, mainsHz, -6);
    addNoise(recording, -40);
    recording.samples.fill(0, 0, 10_000);
    expect(analyzeRecording(createPlan(midi), recording)).toEqual(REJECTED);
  });

  test("metronome clicks in the instrument's range are rejected", () => {
    const plan = createPlan(79);
    const recording = createRecording(9);
    addClicks(recording, plan);
    addNoise(recording, -60);
    expect(analyzeRecording(plan, recording)).toEqual(REJECTED);
  });

  test("digital silence is rejected", () => {
    expect(analyzeRecording(createPlan(58), createRecording(9))).toEqual(REJECTED);
  });
});

describe("playing over interference", () => {
  test("a tuba note at the pitch of the hum is scored", () => {
    const plan = createLongTonePlan({ expectedMidi: [31] });
    const recording = renderPerformance(plan, () => ({ midi: 69, a4Hz: 50 }));
    addHum(recording, 50, -26);
    expect(scoreRecording(plan, recording).noteResults[0].status).toBe("detected");
  });

  test("a note at the pitch of hum is scored when a noise gate silences the rests", () => {
    const recording = createRecording(5);
    addTone(recording, { startSec: 0.4, durationSec: 4, midi: 69, a4Hz: 100 });
    const result = scoreRecording(createLongTonePlan({ expectedMidi: [43] }), recording);
    expect(result.noteResults[0].status).toBe("detected");
  });

  test("hum does not fill in a missing note", () => {
    const plan = createScalePlan({ expectedMidi: listScaleMidi(31) });
    const recording = renderPerformance(plan, (_, index) => (index === 2 ? [] : {}));
    addHum(recording, 60, -20);
    expect(findIndexes(scoreRecording(plan, recording), "undetected")).toEqual([2]);
  });

  test("metronome clicks are not taken for the onsets of late notes", () => {
    const recording = renderPerformance(scalePlan, ({ startSec }, index) => ({
      startSec: startSec + (index === 6 ? 0.1 : 0),
      durationSec: 0.35,
    }));
    addClicks(recording, scalePlan);
    expectWithin(scoreRecording(scalePlan, recording).noteResults[6].onsetErrMs, 100, 12);
  });
});

describe("a microphone that alters the signal", () => {
  const getGainDb = (timeSec: number) => (timeSec > 1 ? -20 : 0);

  test("a held note that noise suppression lowers by 20 dB is not lost", () => {
    expect(scorePerformance(longTonePlan, () => ({ getGainDb }))).toMatchObject({
      pitch: 100,
      rhythm: 100,
    });
  });

  test("scale notes that noise suppression lowers by 20 dB are not lost", () => {
    const result = scorePerformance(scalePlan, ({ startSec }) => ({
      getGainDb: () => getGainDb(startSec),
    }));
    expect(result).toMatchObject({ pitch: 100, rhythm: 100 });
  });

  test("a long tone whose second half is digital zeros sustains for half", () => {
    const recording = renderPerformance(longTonePlan);
    recording.samples.fill(0, 2.4 * recording.sampleRate);
    expect(scoreRecording(longTonePlan, recording)).toMatchObject({
      pitch: 100,
      rhythm: 50,
      tone: 100,
    });
  });

  test("a scale whose second half is digital zeros is rejected", () => {
    const recording = renderPerformance(scalePlan);
    recording.samples.fill(0, recording.samples.length / 2);
    expect(analyzeRecording(scalePlan, recording)).toEqual(REJECTED);
  });

  test("corrupt samples do not spoil the notes after them", () => {
    const recording = renderPerformance(scalePlan);
    recording.samples.set([NaN, Infinity, -Infinity, 1e30], 1000);
    expect(scoreRecording(scalePlan, recording).overall).toBe(100);
  });
});
