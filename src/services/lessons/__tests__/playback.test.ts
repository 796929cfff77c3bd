import type { VideoPlayer } from "expo-video";

import type { WatchReport } from "@/src/storage/lessonProgress";
import { FakeVideoPlayer } from "@/src/testing/fakeVideoPlayer";

import { BUFFERING_TIMEOUT_MS, createPlayback } from "../playback";

const DURATION_SEC = 300;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startPlayback({ startPositionSec = 0, isReady = true } = {}) {
  const player = new FakeVideoPlayer();
  const reports: WatchReport[] = [];
  const saveReport = jest.fn(async (report: WatchReport) => void reports.push(report));
  const options = { startPositionSec, durationSec: DURATION_SEC, saveReport };
  const playback = createPlayback(player as unknown as VideoPlayer, options);
  const disconnect = playback.connectPlayer();
  if (isReady) player.setStatus("readyToPlay");
  const getPlayedSec = () => reports.reduce((total, { playedSec }) => total + playedSec, 0);
  return { player, playback, reports, saveReport, disconnect, getPlayedSec };
}

test("it starts at the resume position once the video is ready", () => {
  const { player } = startPlayback({ startPositionSec: 90 });
  expect(player).toMatchObject({ currentTime: 90, playing: true });
});

test("a pause while the video loads is honoured", () => {
  const { player, playback } = startPlayback({ isReady: false });
  playback.pause();
  player.setStatus("readyToPlay");
  expect(player.playing).toBe(false);
});

test("it reports every five seconds, and the rest on leaving", () => {
  const { player, reports, disconnect } = startPlayback();
  player.advanceTime(12);
  disconnect();
  expect(reports).toEqual([
    { playedSec: 5, positionSec: 5 },
    { playedSec: 5, positionSec: 10 },
    { playedSec: 2, positionSec: 12 },
  ]);
});

test("fractions of a second carry over pauses", () => {
  const { player, playback, getPlayedSec } = startPlayback();
  for (let count = 0; count < 4; count++) {
    playback.play();
    player.advanceTime(0.75);
    playback.pause();
    player.advanceTime(30);
  }
  expect(getPlayedSec()).toBe(3);
});

test("seeks add no watch time", () => {
  const { player, playback, disconnect, getPlayedSec } = startPlayback();
  for (const positionSec of [1, 200, 20]) {
    playback.seekTo(positionSec);
    player.advanceTime(1);
  }
  disconnect();
  expect(getPlayedSec()).toBe(3);
});

test("a position from before a seek that arrives late adds no watch time", () => {
  const { player, playback, disconnect, getPlayedSec } = startPlayback();
  playback.seekTo(200);
  player.events.emit("timeUpdate", { currentTime: 0 });
  player.advanceTime(1.25);
  disconnect();
  expect(getPlayedSec()).toBe(1);
});

test.each([0.5, 2])("at %d× the watch time is real time", (rate) => {
  const { player, playback, getPlayedSec } = startPlayback();
  playback.setRate(rate);
  player.advanceTime(10);
  expect(getPlayedSec()).toBe(10);
});

test("the speed of a paused video is applied only when it plays", () => {
  const { player, playback } = startPlayback();
  playback.pause();
  playback.setRate(2);
  expect(player.playbackRate).toBe(1);
  playback.play();
  expect(player.playbackRate).toBe(2);
});

test("the speed does not change the pitch", () => {
  expect(startPlayback().player.preservesPitch).toBe(true);
});

test("a video that never loads fails, and reports nothing", () => {
  const { player, playback, reports, disconnect } = startPlayback({
    isReady: false,
    startPositionSec: 90,
  });
  player.advanceTime(10);
  jest.advanceTimersByTime(BUFFERING_TIMEOUT_MS);
  disconnect();
  expect(playback.store.getState().hasFailed).toBe(true);
  expect(reports).toEqual([]);
});

test.each([
  ["loading", true],
  ["readyToPlay", false],
] as const)("a stall that is %s at the timeout has hasFailed=%s", (status, expected) => {
  const { player, playback } = startPlayback();
  player.setStatus("loading");
  player.setPlaying(false);
  jest.advanceTimersByTime(BUFFERING_TIMEOUT_MS - 1);
  player.setStatus(status);
  jest.advanceTimersByTime(1);
  expect(playback.store.getState().hasFailed).toBe(expected);
});

test("a pause by the system shows as paused", () => {
  const { player, playback } = startPlayback();
  player.setPlaying(false);
  expect(playback.store.getState().isPlaying).toBe(false);
});

test.each(["idle", "loading"] as const)("status %s after the end is no failure", (status) => {
  const { player, playback } = startPlayback();
  player.events.emit("playToEnd");
  player.setStatus(status);
  jest.advanceTimersByTime(BUFFERING_TIMEOUT_MS);
  expect(playback.store.getState()).toMatchObject({ hasEnded: true, hasFailed: false });
});

test("playing after the end starts over", () => {
  const { player, playback } = startPlayback({ startPositionSec: 290 });
  player.events.emit("playToEnd");
  playback.play();
  expect(player).toMatchObject({ currentTime: 0, playing: true });
});

test("time whose save failed goes into the next report", async () => {
  const { player, reports, saveReport } = startPlayback();
  saveReport.mockRejectedValueOnce(new Error("database or disk is full"));
  player.advanceTime(5);
  await jest.advanceTimersByTimeAsync(0);
  player.advanceTime(5);
  expect(reports).toEqual([{ playedSec: 10, positionSec: 10 }]);
});
