import {
  getButton,
  getRadio,
  getText,
  openTab,
  runDevAction,
  setDevMode,
  startAsGuest,
} from "./support/app";
import {
  openShortScale,
  recordToResult,
  startPractising,
  tapAt,
  waitForResult,
} from "./support/practice";
import { captureScreen } from "./support/screens";
import { expect, test } from "./support/test";

test("practice hub and exercise settings", async ({ page }) => {
  await startAsGuest(page);
  await openTab(page, "Practice");
  await captureScreen(page, "practice-free");

  await getButton(page, /^Scale/).click();
  await getRadio(page, "D").click();
  await captureScreen(page, "scale");

  await getRadio(page, "F").click();
  await getRadio(page, "Harmonic minor").click();
  await getRadio(page, "2 octaves").click();
  await getRadio(page, "Eighth").click();
  await captureScreen(page, "scale-out-of-range");

  await getButton(page, "Back").click();
  await getButton(page, /^Long Tone/).click();
  await captureScreen(page, "long-tone");
});

test("recording a scale", async ({ page }) => {
  await startPractising(page, "correct");
  await getButton(page, /^Scale/).click();
  await getRadio(page, "Chromatic").click();
  await getRadio(page, "G").click();
  await getRadio(page, "2 octaves").click();
  await getButton(page, "Record").click();
  await expect(getText(page, /^In tune/)).toBeVisible();
  await captureScreen(page, "recording");
  await waitForResult(page);
  await captureScreen(page, "result-chromatic");
});

test("scale result", async ({ page }) => {
  await startPractising(page, "sharp");
  await openShortScale(page);
  await recordToResult(page);
  await captureScreen(page, "result");
  await tapAt(page, page.getByText("+30", { exact: true }));
  await captureScreen(page, "result-note");

  await setDevMode(page, "Microphone", "correct");
  await getButton(page, "Retry").click();
  await expect(getButton(page, "Stop")).toBeVisible();
  await waitForResult(page);
  await captureScreen(page, "result-best");
  await getButton(page, "Delete take").click();
  await captureScreen(page, "result-delete");

  await getButton(page, "Keep it").click();
  await getButton(page, "Done").click();
  await getButton(page, "Back").click();
  await captureScreen(page, "practice");
});

test("past results", async ({ page }) => {
  await startAsGuest(page, { instrument: "Clarinet" });
  await runDevAction(page, "Load sample history");
  await openTab(page, "Practice");
  await getButton(page, /scale, scored/)
    .first()
    .click();
  await captureScreen(page, "result-past");
});

test("long tone result", async ({ page }) => {
  await startPractising(page, "sharp", { instrument: "Tuba" });
  await getButton(page, /^Long Tone/).click();
  await recordToResult(page);
  await captureScreen(page, "result-long-tone");
});

for (const microphoneMode of ["denied", "silent", "stalled"]) {
  test(`recording with a ${microphoneMode} microphone`, async ({ page }) => {
    await startPractising(page, microphoneMode);
    await openShortScale(page);
    await getButton(page, "Record").click();
    await expect(getButton(page, "Try again")).toBeVisible();
    await captureScreen(page, `recording-${microphoneMode}`);
  });
}

test("tuner", async ({ page }) => {
  await startPractising(page, "sharp", { instrument: "Saxophone" });
  await getButton(page, /^Tuner/).click();
  await expect(getText(page, /^Sharp/)).toBeVisible();
  await captureScreen(page, "tuner");
  await getButton(page, "Play reference tone").click();
  await captureScreen(page, "tuner-tone");
});
