import { WaveFile } from "wavefile";

import { convertHzToMidi } from "@/src/domain/music/pitch";
import { createPitchTracker } from "@/src/domain/scoring/pitchTracker";

import { convertToInt16, getClipDurationSec, type AudioClip } from "../audioClip";
import { COUNT_IN_LEAD_SEC, synthesizeCountIn } from "../countIn";
import { synthesizeTones } from "../tones";
import { encodeWav } from "../wav";

function measureMidi(
  { samples, sampleRate }: AudioClip,
  endSec: number,
  nearMidi: number,
  a4Hz: number,
) {
  const tracker = createPitchTracker({
    sampleRate,
    lowestMidi: nearMidi - 3,
    highestMidi: nearMidi + 3,
  });
  tracker.pushSamples(
    Float32Array.from(samples.subarray(0, endSec * sampleRate), (sample) => sample / 2 ** 15),
  );
  return convertHzToMidi(tracker.getCurrentFrequencyHz() ?? NaN, a4Hz);
}

function measurePower(samples: ArrayLike<number>) {
  return Array.from(samples).reduce((sum, sample) => sum + sample * sample, 0);
}

/** A first-order high-pass filter, applied twice. */
function filterLikePhoneSpeaker({ samples, sampleRate }: AudioClip) {
  const coefficient = 1 / (1 + (2 * Math.PI * 400) / sampleRate);
  const filter = (input: number[]) => {
    let output = 0;
    return input.map(
      (sample, index) => (output = coefficient * (output + sample - (input[index - 1] ?? 0))),
    );
  };
  return filter(filter(Array.from(samples)));
}

test.each([22, 46.3, 69, 98])("a tone on MIDI %d is within a cent at A = 446 Hz", (midi) => {
  const clip = synthesizeTones([{ midi, durationSec: 1 }], 446);
  expect(Math.abs(measureMidi(clip, 0.8, midi, 446) - midi)).toBeLessThan(0.01);
});

test("tones and rests follow one another", () => {
  const clip = synthesizeTones(
    [
      { midi: 60, durationSec: 1 },
      { midi: null, durationSec: 1 },
      { midi: 67, durationSec: 1 },
    ],
    440,
  );
  expect(measurePower(clip.samples.subarray(clip.sampleRate, 2 * clip.sampleRate))).toBe(0);
  expect(measureMidi(clip, 2.8, 67, 440)).toBeCloseTo(67, 1);
});

test("a tuba's low B♭ is within 15 dB of a flute's on a phone speaker", () => {
  const [tubaPower, flutePower] = [34, 70].map((midi) =>
    measurePower(filterLikePhoneSpeaker(synthesizeTones([{ midi, durationSec: 0.5 }], 440))),
  );
  expect(10 * Math.log10(tubaPower / flutePower)).toBeGreaterThan(-15);
});

test("the count-in has four clicks on the beat", () => {
  const { samples, sampleRate } = synthesizeCountIn(0.75);
  const clickTimes: number[] = [];
  samples.forEach((sample, index) => {
    const timeSec = index / sampleRate - COUNT_IN_LEAD_SEC;
    if (sample !== 0 && timeSec > (clickTimes.at(-1) ?? -1) + 0.1) clickTimes.push(timeSec);
  });
  expect(clickTimes).toEqual([0, 0.75, 1.5, 2.25].map((timeSec) => expect.closeTo(timeSec, 3)));
});

test("the count-in ends with its last click", () => {
  expect(getClipDurationSec(synthesizeCountIn(1)) - COUNT_IN_LEAD_SEC).toBeLessThan(3.1);
});

test("samples beyond full scale are clamped", () => {
  expect(Array.from(convertToInt16(Float32Array.of(1.5, -1.5)))).toEqual([32767, -32767]);
});

test("a WAV file reads back in another decoder", () => {
  const samples = Int16Array.of(9, 1000, -1000, 32767).subarray(1);
  const wav = new WaveFile(encodeWav({ samples, sampleRate: 48000 }));
  expect(wav.fmt).toMatchObject({ sampleRate: 48000, numChannels: 1, bitsPerSample: 16 });
  expect(Array.from(wav.getSamples())).toEqual([1000, -1000, 32767]);
});
