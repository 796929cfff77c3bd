import { AppState } from "react-native";

import { createDefaultLongTone } from "@/src/domain/music/exerciseSettings";
import { buildPerformancePlan } from "@/src/domain/music/performancePlan";
import { convertMidiToHz } from "@/src/domain/music/pitch";
import { COUNT_IN_LEAD_SEC } from "@/src/domain/synthesis/countIn";

import { STALL_TIMEOUT_MS } from "../capture";
import { createExpoAudioOutput } from "../expoAudioOutput";
import { createExpoMicrophone } from "../expoMicrophone";
import { startRecording, useRecordingState } from "../recorder";
import { device, resetDevice } from "./fakeExpoAudio";

jest.mock("expo-audio", () => jest.requireActual("./fakeExpoAudio"));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "cache" },
  File: jest.fn(() => ({ uri: "file:///clip.wav", create: jest.fn(), write: jest.fn() })),
}));

const plan = buildPerformancePlan({ ...createDefaultLongTone("trumpet"), durationSec: 4 }, 442);
const SET_PLAYBACK_MODE = "setAudioMode playsInSilentMode=true";
const BUFFER_MS = 100;

beforeEach(() => {
  jest.useFakeTimers();
  resetDevice();
});

afterEach(() => jest.useRealTimers());

async function startCountIn() {
  const recording = startRecording(
    { microphone: createExpoMicrophone(), audioOutput: createExpoAudioOutput() },
    plan,
  );
  await jest.advanceTimersByTimeAsync(50);
  device.emitStatus?.({ playing: true, currentTime: 0.05 });
  await jest.advanceTimersByTimeAsync(0);
  return recording;
}

/** Returns with the microphone open, one beat before the note is due. */
async function startStream() {
  const recording = await startCountIn();
  await jest.advanceTimersByTimeAsync((COUNT_IN_LEAD_SEC + 3) * 1000 - 50);
  device.emitStatus?.({ didJustFinish: true });
  await jest.advanceTimersByTimeAsync(0);
  return recording;
}

function streamAudio(durationSec: number, { sampleRate = 44100, gain = 0.3 } = {}) {
  const bufferLength = (sampleRate * BUFFER_MS) / 1000;
  const phaseStep = (2 * Math.PI * convertMidiToHz(plan.expectedMidi[0], plan.a4Hz)) / sampleRate;
  for (let offset = 0; offset < durationSec * sampleRate; offset += bufferLength) {
    const { sin } = Math;
    const samples = new Float32Array(bufferLength).map(
      (_, index) => gain * sin((offset + index) * phaseStep),
    );
    jest.advanceTimersByTime(BUFFER_MS);
    device.emitBuffer?.({ data: samples.buffer, sampleRate, channels: 1, timestamp: 0 });
  }
}

test("the count-in plays before the stream opens, and playback is restored after it closes", async () => {
  const recording = await startStream();
  recording.cancel();
  await recording.outcome;

  expect(device.calls).toEqual([
    "requestPermission",
    SET_PLAYBACK_MODE,
    "player.play keepAudioSessionActive=true",
    "player.release",
    "stream.start 44100 1 float32",
    "stream.stop",
    "stream.release",
    SET_PLAYBACK_MODE,
  ]);
});

test("a 48 kHz stream is scored at its own rate, and stops by itself", async () => {
  const recording = await startStream();
  streamAudio(1, { sampleRate: 48000, gain: 0 });
  streamAudio(5, { sampleRate: 48000 });

  expect(await recording.outcome).toMatchObject({
    status: "scored",
    clip: { sampleRate: 48000 },
    analysis: { rhythm: 100, noteResults: [{ centsAvg: expect.closeTo(0, 0) }] },
  });
});

test("stopping early scores what was played", async () => {
  const recording = await startStream();
  streamAudio(1, { gain: 0 });
  streamAudio(2);
  recording.finish();

  expect(await recording.outcome).toMatchObject({ analysis: { rhythm: expect.closeTo(50, -1) } });
});

test("a stalled stream fails and closes the microphone", async () => {
  const recording = await startStream();
  streamAudio(1);
  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);

  expect(await recording.outcome).toEqual({ status: "failed", failure: "stalled" });
  expect(device.calls).toContain("stream.stop");
});

test("a changed sample rate fails", async () => {
  const recording = await startStream();
  streamAudio(0.5);
  streamAudio(0.1, { sampleRate: 16000 });

  expect(await recording.outcome).toEqual({ status: "failed", failure: "sampleRateChanged" });
});

test("leaving the app fails", async () => {
  const recording = await startStream();
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]("background");

  expect(await recording.outcome).toEqual({ status: "failed", failure: "backgrounded" });
});

test("a denied permission plays and opens nothing", async () => {
  device.isPermissionGranted = false;
  const recording = await startCountIn();

  expect(await recording.outcome).toEqual({ status: "failed", failure: "permissionDenied" });
  expect(device.calls).toEqual(["requestPermission"]);
});

test("a granted permission is not requested again", async () => {
  device.wasPermissionGranted = true;
  const recording = await startCountIn();
  recording.cancel();

  expect(device.calls[0]).toBe("setAudioMode playsInSilentMode=true");
});

test("a busy microphone fails and restores playback", async () => {
  device.isMicrophoneBusy = true;
  const recording = await startStream();

  expect(await recording.outcome).toEqual({ status: "failed", failure: "unavailable" });
  expect(device.calls.at(-1)).toBe(SET_PLAYBACK_MODE);
});

test("a count-in that never starts fails", async () => {
  const recording = startRecording(
    { microphone: createExpoMicrophone(), audioOutput: createExpoAudioOutput() },
    plan,
  );
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await recording.outcome).toEqual({ status: "failed", failure: "unavailable" });
});

test("cancelling during the count-in never opens the microphone", async () => {
  const recording = await startCountIn();
  recording.cancel();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(device.calls.at(-1)).toBe("player.release");
});

test("the beat carries on after the clicks", async () => {
  const recording = await startStream();
  streamAudio(2.5);

  expect(useRecordingState.getState()).toMatchObject({ beatIndex: 1, noteIndex: 0 });
  recording.cancel();
});
