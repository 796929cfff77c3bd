import type { Page } from "@playwright/test";

import { getButton, getRadio, getText, openTab, setDevMode, startAsGuest } from "./support/app";
import {
  openShortScale,
  readScore,
  recordToResult,
  startPractising,
  tapAt,
  waitForResult,
} from "./support/practice";
import { expect, test } from "./support/test";

async function expectNothingSaved(page: Page): Promise<void> {
  await page.reload();
  await openTab(page, "Progress");
  await expect(getText(page, "Log your first practice to see charts.")).toBeVisible();
}

async function measureColumns(page: Page, width: number) {
  await page.setViewportSize({ width, height: 900 });
  await expect(page.getByTestId("notation").locator("svg").first()).toBeVisible();
  const music = await page.getByTestId("sheet-music").boundingBox();
  const settings = await page.getByTestId("exercise-settings").boundingBox();
  if (!music || !settings) return null;
  return {
    isBeside: settings.x >= music.x + music.width && settings.y < music.y + music.height,
    isBelow: settings.y >= music.y + music.height,
  };
}

test("acceptance 4: a correct C major scale scores at least 80 and is logged", async ({ page }) => {
  await startPractising(page, "correct");
  await getButton(page, /^Scale C major · 80 BPM/).click();
  await expect(getRadio(page, "1 octave")).toBeChecked();

  await recordToResult(page);

  for (const label of ["Overall score", "Pitch", "Rhythm", "Tone"]) {
    expect(await readScore(page, label), label).toBeGreaterThanOrEqual(80);
  }
  await getButton(page, "Done").click();
  await getButton(page, "Back").click();
  await openTab(page, "Progress");
  await expect(getText(page, /^C major scale/).first()).toBeVisible();
});

test("acceptance 5: a note 30 cents sharp shows +30 and is named in the goal", async ({ page }) => {
  await startPractising(page, "sharp");
  await openShortScale(page);

  await recordToResult(page);

  await expect(page.getByTestId("next-goal")).toContainText("Your D4 was 30 cents sharp.");
  await tapAt(page, page.getByText("+30", { exact: true }));
  await expect(page.getByTestId("note-details")).toContainText(/D4.*note 2 of 15.*30 cents sharp/);
});

test("acceptance 6: a denied microphone is explained and nothing is saved", async ({ page }) => {
  await startPractising(page, "denied");
  await openShortScale(page);

  await getButton(page, "Record").click();

  await expect(getText(page, "Windway needs the microphone")).toBeVisible();
  await expect(getButton(page, "Open settings")).toBeVisible();
  await expectNothingSaved(page);
});

test("acceptance 7: silence is rejected and nothing is saved", async ({ page }) => {
  await startPractising(page, "silent");
  await openShortScale(page);

  await getButton(page, "Record").click();

  await expect(getText(page, "Couldn't hear clearly — move closer and try again")).toBeVisible();
  await expectNothingSaved(page);
});

test("acceptance 11: notation and settings are side by side at 800 dp and stacked at 400", async ({
  page,
}) => {
  await startAsGuest(page);
  await openTab(page, "Practice");
  await getButton(page, /^Scale/).click();

  await expect.poll(() => measureColumns(page, 800)).toEqual({ isBeside: true, isBelow: false });
  await expect.poll(() => measureColumns(page, 400)).toEqual({ isBeside: false, isBelow: true });
});

test("a free player can listen to a scale, and Record opens the Paywall", async ({ page }) => {
  await startAsGuest(page);
  await openTab(page, "Practice");
  await getButton(page, /^Scale/).click();

  await getButton(page, "Listen").click();
  await expect(page.getByTestId("note-cursor")).toBeVisible();
  await getButton(page, "Record with Premium").click();

  await expect(getButton(page, /^Restore/)).toBeVisible();
});

test("the last settings are remembered after a restart", async ({ page }) => {
  await startAsGuest(page);
  await openTab(page, "Practice");
  await getButton(page, /^Scale/).click();
  await getRadio(page, "E flat").click();
  await getButton(page, "Back").click();
  await expect(getButton(page, /^Scale E♭ major/)).toBeVisible();

  await page.reload();
  await openTab(page, "Practice");

  await expect(getButton(page, /^Scale E♭ major/)).toBeVisible();
});

test("the goal opens the worst note as a long tone, which is scored for sustain", async ({
  page,
}) => {
  await startPractising(page, "sharp");
  await openShortScale(page);
  await recordToResult(page);
  await setDevMode(page, "Microphone", "correct");

  await getButton(page, "Practise D4 as a long tone").click();
  await getButton(page, "Record").click();
  await expect(getText(page, /^Hold for/)).toBeVisible();
  await waitForResult(page);

  await expect(getText(page, "Your D4 over time")).toBeVisible();
  expect(await readScore(page, "Sustain")).toBeGreaterThanOrEqual(95);
});

test("a better retry shows the previous score and a personal best", async ({ page }) => {
  await startPractising(page, "sharp");
  await openShortScale(page);
  await recordToResult(page);
  const firstScore = await readScore(page, "Overall score");
  await setDevMode(page, "Microphone", "correct");

  await getButton(page, "Retry").click();

  await expect(getText(page, `Personal best! You beat ${firstScore}.`)).toBeVisible({
    timeout: 45_000,
  });
  await expect(getText(page, `from ${firstScore}`)).toBeVisible();
});

test("a take can be heard and then deleted with its session", async ({ page }) => {
  await startPractising(page, "correct");
  await openShortScale(page);
  await recordToResult(page);

  await getButton(page, /^Hear your take/).click();
  await getButton(page, /^Stop your take/).click();
  await getButton(page, "Delete take").click();
  await getButton(page, "Delete").click();

  await expect(getButton(page, "Record")).toBeVisible();
  await expectNothingSaved(page);
});

test("cancelling a recording returns to the settings and saves nothing", async ({ page }) => {
  await startPractising(page, "correct");
  await getButton(page, /^Scale/).click();
  await getButton(page, "Record").click();
  await expect(getText(page, /^In tune/)).toBeVisible();

  await getButton(page, "Cancel recording").click();

  await expect(getButton(page, "Record")).toBeVisible();
  await expectNothingSaved(page);
});

test("a stalled microphone is explained, and trying again records", async ({ page }) => {
  await startPractising(page, "stalled");
  await openShortScale(page);
  await getButton(page, "Record").click();
  await expect(getText(page, "The microphone stopped")).toBeVisible();

  await setDevMode(page, "Microphone", "correct");
  await getButton(page, "Try again").click();

  await waitForResult(page);
});

test("the tuner is free and reads in written pitch", async ({ page }) => {
  await startAsGuest(page);
  await setDevMode(page, "Microphone", "sharp");
  await openTab(page, "Practice");

  await getButton(page, /^Tuner/).click();

  await expect(getText(page, "Sharp · +30 cents")).toBeVisible();
  await expect(page.getByRole("img", { name: "B 4" })).toBeVisible();
  await expect(getText(page, /^Concert A4/)).toBeVisible();
});

test("the tuner rests while its reference tone plays", async ({ page }) => {
  await startPractising(page, "correct");
  await getButton(page, /^Tuner/).click();

  await getButton(page, "Play reference tone").click();
  await expect(getText(page, "Concert F4 · 350.8 Hz")).toBeVisible();
  await getButton(page, "Stop tone").click();

  await expect(getText(page, /^In tune/)).toBeVisible();
});
