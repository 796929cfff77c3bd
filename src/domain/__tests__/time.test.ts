import { formatMinutes, formatPlaybackTime, getEditTimestamp, getLoggedMinutes } from "../time";

const NOW = new Date("2027-03-10T12:00:00.000Z");

test("an edit takes the current time", () => {
  expect(getEditTimestamp(NOW, "2027-03-09T00:00:00.000Z")).toBe("2027-03-10T12:00:00.000Z");
});

test("an edit on a slow clock is still later than the version that it replaces", () => {
  expect(getEditTimestamp(NOW, "2027-03-11T00:00:00.000Z")).toBe("2027-03-11T00:00:00.001Z");
});

test.each([
  [0, 1],
  [60, 1],
  [60.1, 2],
])("%d s is logged as %d min", (durationSec, expected) => {
  expect(getLoggedMinutes(durationSec)).toBe(expected);
});

test.each([
  [0, "0 min"],
  [120, "2 h"],
  [164, "2 h 44 min"],
])("%d minutes reads %s", (minutes, expected) => {
  expect(formatMinutes(minutes)).toBe(expected);
});

test("playback time pads its seconds", () => {
  expect(formatPlaybackTime(305.9)).toBe("5:05");
});
