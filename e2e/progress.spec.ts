import type { Locator, Page } from "@playwright/test";

import { getButton, getRadio, getText, openTab, runDevAction, startAsGuest } from "./support/app";
import {
  fillLog,
  getPracticeTotal,
  getSessionButton,
  logPractice,
  saveLog,
} from "./support/progress";
import { expect, test } from "./support/test";

const EMPTY_MESSAGE = "Log your first practice to see charts.";

async function openManualLog(page: Page): Promise<void> {
  await startAsGuest(page);
  await openTab(page, "Progress");
  await getButton(page, "Log practice").click();
}

async function openSampleProgress(page: Page): Promise<void> {
  await startAsGuest(page);
  await runDevAction(page, "Load sample history");
  await openTab(page, "Progress");
}

function getChart(page: Page, name: RegExp): Locator {
  return page.getByRole("slider", { name });
}

test("acceptance 9: editing a session and then deleting it updates the chart totals", async ({
  page,
}) => {
  await startAsGuest(page);
  await logPractice(page, { minutes: 10, type: "Etudes" });
  await logPractice(page, { minutes: 25 });
  await expect(getPracticeTotal(page)).toHaveText("35 min");

  await getSessionButton(page, "Edit", "Repertoire, 25 min").click();
  await fillLog(page, { minutes: 40 });
  await saveLog(page);
  await expect(getPracticeTotal(page)).toHaveText("50 min");
  await expect(page.getByTestId("minutes-repertoire")).toContainText("40 min");

  await getSessionButton(page, "Delete", "Repertoire, 40 min").click();
  await expect(getPracticeTotal(page)).toHaveText("10 min");
  await expect(page.getByTestId("minutes-repertoire")).toBeHidden();
});

test("undo brings back a session that was deleted from its form, with its note", async ({
  page,
}) => {
  await startAsGuest(page);
  await logPractice(page, { minutes: 25, note: "合奏の練習 🎺" });
  await getSessionButton(page, "Edit", "Repertoire").click();
  await getButton(page, "Delete session").click();
  await expect(getText(page, EMPTY_MESSAGE)).toBeVisible();

  await getButton(page, "Undo").click();

  await expect(getPracticeTotal(page)).toHaveText("25 min");
  await expect(getText(page, "合奏の練習 🎺")).toBeVisible();
});

test("invalid fields show their errors, and the corrected form saves", async ({ page }) => {
  await openManualLog(page);
  await fillLog(page, { minutes: 601, date: "2999-01-01", note: "a".repeat(501) });
  await getButton(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText([
    "Choose today or an earlier day.",
    "Enter whole minutes from 1 to 600.",
    "Choose what you practised.",
    "501 of 500 characters. Shorten your note to 500 characters.",
  ]);

  await getRadio(page, "Yesterday").click();
  await fillLog(page, { minutes: " ２５ ", type: "Ensemble", note: "🎺".repeat(500) });
  await saveLog(page);

  await expect(getPracticeTotal(page)).toHaveText("25 min");
  await expect(page.getByRole("heading", { name: "Yesterday" })).toBeVisible();
});

test("the focused note stays visible when the viewport shrinks", async ({ page }) => {
  await openManualLog(page);
  const note = page.getByRole("textbox", { name: "Note" });
  await note.focus();

  await page.setViewportSize({ width: 390, height: 420 });

  await expect(note).toBeInViewport({ ratio: 1 });
});

test("typed text is discarded only after a question", async ({ page }) => {
  await openManualLog(page);
  await fillLog(page, { minutes: 25, note: "Bars 12 to 20" });

  await getButton(page, "Back").click();
  await getButton(page, "Keep editing").click();
  await expect(page.getByRole("textbox", { name: "Note" })).toHaveValue("Bars 12 to 20");

  await getButton(page, "Back").click();
  await getButton(page, "Discard").click();
  await expect(getText(page, EMPTY_MESSAGE)).toBeVisible();
});

test("touching a bar shows its day and minutes", async ({ page }) => {
  await startAsGuest(page);
  await logPractice(page, { minutes: 25 });
  const chart = getChart(page, /^Minutes per day/);
  const { width } = (await chart.boundingBox())!;

  await chart.click({ position: { x: width - 10, y: 100 } });
  await expect(chart.getByText("Today · 25 min")).toBeVisible();

  await chart.click({ position: { x: width * (5.5 / 7), y: 100 } });
  await expect(chart.getByText("Yesterday · 0 min")).toBeVisible();
});

test("a grouped automatic session is edited on its own", async ({ page }) => {
  await openSampleProgress(page);
  await getButton(page, "Scales, 3 min, 3 sessions").first().click();

  await getSessionButton(page, "Edit", "C major scale, 1 min").first().click();
  await fillLog(page, { minutes: 5 });
  await saveLog(page);

  await expect(getButton(page, "Scales, 7 min, 3 sessions")).toBeVisible();
});

test("an attempt opens its Result after its session is deleted", async ({ page }) => {
  await openSampleProgress(page);
  await getButton(page, "Scales, 3 min, 3 sessions").first().click();
  await getSessionButton(page, "Delete", "C major scale").first().click();
  await expect(getButton(page, "Scales, 2 min, 2 sessions")).toBeVisible();

  await getButton(page, /^See result from/).click();

  await expect(getText(page, /^Bring \w+ up to \d+/)).toBeVisible();
});

test("the picker changes the exercise of the score trend", async ({ page }) => {
  await openSampleProgress(page);

  await getButton(page, "Choose an exercise, C major scale").click();
  await getRadio(page, /^Long tone on G4/).click();

  await expect(getChart(page, /^Scores for Long tone on G4\. 6 takes/)).toBeVisible();
});

test("the chosen exercise stays when the phone is rotated", async ({ page }) => {
  await openSampleProgress(page);
  await getButton(page, /^Choose an exercise/).click();
  await getRadio(page, /^Long tone on G4/).click();
  const chart = getChart(page, /^Scores for Long tone on G4/);

  await page.setViewportSize({ width: 844, height: 390 });

  await expect.poll(async () => (await chart.boundingBox())?.width).toBeGreaterThan(700);
});

test("a note that is consistently off opens a long tone on it", async ({ page }) => {
  await openSampleProgress(page);

  await getButton(page, /^D 4, \d+ cents sharp\. Push out the third valve slide/).click();

  await expect(page.getByRole("heading", { name: /^Long tone/i })).toBeVisible();
  await expect(getRadio(page, "D")).toBeChecked();
});

test("scrolling loads earlier pages of sessions", async ({ page }) => {
  await page.clock.setFixedTime("2027-03-10T20:00:00Z");
  await openSampleProgress(page);
  await page.getByRole("heading", { name: "Sessions" }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await page.getByRole("heading", { name: /Dec 2026$/ }).count()).toBeGreaterThan(0);
  }).toPass({ intervals: [200] });
});

for (const { timezoneId, instant, date } of [
  { timezoneId: "America/Los_Angeles", instant: "2027-03-10T23:30:00-08:00", date: "10 March" },
  { timezoneId: "Asia/Tokyo", instant: "2027-03-10T00:30:00+09:00", date: "10 March" },
  // The day on which daylight saving ends has 25 hours.
  { timezoneId: "America/Los_Angeles", instant: "2026-11-01T23:30:00-08:00", date: "1 November" },
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test(`practice at ${instant} charts on ${date}`, async ({ page }) => {
      await page.clock.setFixedTime(instant);
      await startAsGuest(page);

      await logPractice(page, { minutes: 25 });

      await expect(getChart(page, new RegExp(`25 min on \\w+ ${date}\\.$`))).toBeVisible();
    });
  });
}
