import { act, fireEvent, screen } from "@testing-library/react-native";
import { openSettings } from "expo-linking";

import { StaffSystem } from "@/src/components/notation/StaffSystem";
import { Screen } from "@/src/components/ui/Screen";
import { createDefaultScale } from "@/src/domain/music/exerciseSettings";
import { buildPerformancePlan, listPlanTones } from "@/src/domain/music/performancePlan";
import { INT16_FULL_SCALE } from "@/src/domain/synthesis/audioClip";
import { COUNT_IN_LEAD_SEC } from "@/src/domain/synthesis/countIn";
import { synthesizeTones } from "@/src/domain/synthesis/tones";
import type { Adapters } from "@/src/services/appServices";
import { useRecordingState } from "@/src/services/audio/recorder";
import type { MicrophoneBuffer } from "@/src/services/audio/types";
import { listRecentAttempts, saveAttempt } from "@/src/storage/attempts";
import { pressControl, renderApp } from "@/src/testing/renderApp";

jest.mock("expo-linking", () => ({ openSettings: jest.fn(async () => undefined) }));
jest.mock("@/src/storage/attempts", () => {
  const actual = jest.requireActual("@/src/storage/attempts");
  return { ...actual, saveAttempt: jest.fn(actual.saveAttempt) };
});
jest.mock("@/src/components/ui/Screen", () => {
  const actual = jest.requireActual("@/src/components/ui/Screen");
  return { ...actual, Screen: jest.fn(actual.Screen) };
});
jest.mock("@/src/components/notation/StaffSystem", () => ({ StaffSystem: jest.fn(() => null) }));
jest.useFakeTimers();

const plan = buildPerformancePlan(createDefaultScale("trumpet"), 442);
const scale = synthesizeTones([...listPlanTones(plan), { midi: null, durationSec: 2 }], plan.a4Hz);

/** Opens the Recording screen with the clock stopped just after the first beat. */
async function startRecording(adapters: Partial<Adapters> = {}) {
  let onBuffer: (buffer: MicrophoneBuffer) => void;
  const countInMs = (COUNT_IN_LEAD_SEC + 4 * plan.beatDurationSec) * 1000;
  const playClip = async () => ({
    startedAtMs: Date.now() - countInMs,
    finished: Promise.resolve(),
    stop: jest.fn(),
  });
  const start = async (listener: typeof onBuffer) => {
    onBuffer = listener;
    return { stop: async () => undefined };
  };
  const scope = await renderApp({
    isPremium: true,
    adapters: {
      audioOutput: { playClip, playFile: playClip },
      microphone: { requestPermission: async () => true, start },
      ...adapters,
    },
  });
  await pressControl("tab", "Practice");
  await pressControl("button", /^Scale/);
  const recordButton = await screen.findByRole("button", { name: "Record", disabled: false });
  await act(async () => fireEvent.press(recordButton));

  const bufferLength = scale.sampleRate / 10;
  let offset = 0;
  const play = (durationSec: number) => {
    for (
      const end = offset + durationSec * scale.sampleRate;
      offset < end;
      offset += bufferLength
    ) {
      const samples = Float32Array.from(
        scale.samples.subarray(offset, offset + bufferLength),
        (sample) => sample / INT16_FULL_SCALE,
      );
      act(() => {
        jest.advanceTimersByTime(100);
        onBuffer({ samples, sampleRate: scale.sampleRate });
      });
    }
  };
  return { scope, play };
}

test("the needle and the cursor move without rendering the staff or the screen", async () => {
  const { play } = await startRecording();
  const layoutEvent = { persist: jest.fn(), nativeEvent: { layout: { width: 326 } } };
  await act(async () => fireEvent(screen.getByTestId("notation"), "layout", layoutEvent));
  play(0.5);
  const firstLeft = screen.getByTestId("note-cursor").props.style[1].left;
  expect(StaffSystem).toHaveBeenCalled();
  jest.mocked(StaffSystem).mockClear();
  jest.mocked(Screen).mockClear();

  play(1.5);

  expect(useRecordingState.getState().noteIndex).toBe(2);
  expect(screen.getByTestId("note-cursor").props.style[1].left).toBeGreaterThan(firstLeft);
  expect(screen.getByText(/^In tune/)).toBeOnTheScreen();
  expect(jest.mocked(StaffSystem).mock.calls.length).toBe(0);
  expect(jest.mocked(Screen).mock.calls.length).toBe(0);
});

test("a failed save keeps the score, and trying again saves it once", async () => {
  jest.mocked(saveAttempt).mockRejectedValueOnce(new Error("database or disk is full"));
  const { scope, play } = await startRecording();
  play(13);

  await pressControl("button", "Try again");

  await screen.findByRole("button", { name: "Done" });
  expect(await listRecentAttempts(scope, 5)).toHaveLength(1);
});

test("the score is saved even when its audio cannot be", async () => {
  const save = () => Promise.reject(new Error("no space left on device"));
  const { play } = await startRecording({
    recordingFiles: { save, findUri: () => null, delete: jest.fn() },
  });

  play(13);

  expect(await screen.findByText(/^No audio for this take/)).toBeOnTheScreen();
});

test("a denied microphone offers the system settings", async () => {
  await startRecording({ microphone: { requestPermission: async () => false, start: jest.fn() } });

  await pressControl("button", "Open settings");

  expect(openSettings).toHaveBeenCalled();
});
