import type { Locator } from "@playwright/test";

import { getButton, getRadio, getText, openTab, runDevAction, startAsGuest } from "./support/app";
import { fillLog, getSessionButton, saveLog } from "./support/progress";
import { captureScreen } from "./support/screens";
import { test } from "./support/test";

function scrollToTop(locator: Locator): Promise<void> {
  return locator.evaluate((element) => element.scrollIntoView({ block: "start" }));
}

test("manual log", async ({ page }) => {
  await startAsGuest(page, { instrument: "Clarinet" });
  await openTab(page, "Progress");
  await getText(page, "Log your first practice to see charts.").waitFor();
  await captureScreen(page, "progress-empty");

  await getButton(page, "Log practice").click();
  await captureScreen(page, "manual-log");

  await fillLog(page, { minutes: 700, date: "2999-01-01" });
  await getButton(page, "Save").click();
  await captureScreen(page, "manual-log-errors");

  await getButton(page, "Back").click();
  await captureScreen(page, "manual-log-discard");

  await getButton(page, "Keep editing").click();
  await getRadio(page, "Today").click();
  await fillLog(page, { minutes: 20, type: "Repertoire", note: "Second movement, slowly" });
  await saveLog(page);
  await captureScreen(page, "progress-first-session");
});

test("progress", async ({ page }) => {
  await startAsGuest(page);
  await runDevAction(page, "Load sample history");
  await openTab(page, "Progress");
  await getRadio(page, "7 days").waitFor();
  await captureScreen(page, "progress");

  await scrollToTop(getButton(page, /^Choose an exercise/));
  await captureScreen(page, "progress-trend");

  await scrollToTop(page.getByRole("heading", { name: "Intonation map" }));
  await captureScreen(page, "progress-intonation");

  await getRadio(page, "90 days").click();
  await page.getByRole("slider", { name: /^Minutes per day.*90 days/ }).click();
  await captureScreen(page, "progress-90-days");

  await page.getByRole("slider", { name: /^Scores/ }).click();
  await scrollToTop(getButton(page, /^Choose an exercise/));
  await captureScreen(page, "progress-trend-90-days");

  await getButton(page, /^Choose an exercise/).click();
  await captureScreen(page, "progress-exercise-picker");
  await getButton(page, "Close").click();
  await page.getByRole("dialog").waitFor({ state: "hidden" });

  await getButton(page, "Scales, 3 min, 3 sessions").first().click();
  await scrollToTop(page.getByRole("heading", { name: "Sessions" }));
  await captureScreen(page, "progress-sessions");

  await getSessionButton(page, "Edit", "Long tone").first().click();
  await getButton(page, "Delete session").waitFor();
  await captureScreen(page, "manual-log-edit");
});
