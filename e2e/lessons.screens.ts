import { getButton, getRadio, getText, openTab, runDevAction, startAsGuest } from "./support/app";
import {
  CATALOGUE_URL,
  editCatalogue,
  getLessonRow,
  getNextLessonCard,
  refuseStreams,
  STREAM_URL,
  switchInstrument,
  VIDEO_TIMEOUT,
  waitForVideoTime,
} from "./support/lessons";
import { captureScreen } from "./support/screens";
import { expect, test } from "./support/test";

test("catalogue", async ({ page }) => {
  await startAsGuest(page);
  await runDevAction(page, "Load sample history");
  await openTab(page, "Lessons");
  await expect(getText(page, "3 of 21 complete")).toBeVisible();
  await captureScreen(page, "lessons");

  await getButton(page, "Search").click();
  await captureScreen(page, "lessons-search-start");
  await page.getByLabel("Search lessons").fill("b flat");
  await captureScreen(page, "lessons-search");
  await page.getByLabel("Search lessons").fill("theremin");
  await captureScreen(page, "lessons-search-empty");
  await getButton(page, "Cancel").click();

  await getButton(page, /switch instrument$/).click();
  await captureScreen(page, "lessons-switcher");
  await getRadio(page, /^Saxophone/).click();
  await captureScreen(page, "lessons-locked");
});

test("catalogue without lessons", async ({ page, context }) => {
  await startAsGuest(page);
  await expect(getNextLessonCard(page)).toBeVisible();
  await openTab(page, "Lessons");
  await context.setOffline(true);
  await captureScreen(page, "lessons-offline-cached");
  await switchInstrument(page, "Oboe");
  await captureScreen(page, "lessons-offline");

  await page.route(CATALOGUE_URL, (route) => route.abort());
  await context.setOffline(false);
  await expect(getText(page, "Couldn't load lessons")).toBeVisible();
  await captureScreen(page, "lessons-unreachable");

  await editCatalogue(page, () => []);
  await switchInstrument(page, "Horn");
  await expect(getText(page, "Lessons are on their way")).toBeVisible();
  await captureScreen(page, "lessons-empty");

  await page.route(CATALOGUE_URL, () => undefined);
  await switchInstrument(page, "Tuba");
  await captureScreen(page, "lessons-loading");
});

test("lesson player", async ({ page }) => {
  await startAsGuest(page);
  await openTab(page, "Lessons");
  await getLessonRow(page, "Holding the trumpet and finding C").click();
  await waitForVideoTime(page, 4);
  await getButton(page, "Pause").click();
  await captureScreen(page, "player");

  await getButton(page, /^Speed/).click();
  await captureScreen(page, "player-speed");
  await getRadio(page, "1.25×").click();

  await getButton(page, "Full screen").click();
  await captureScreen(page, "player-full-screen");
  await getButton(page, "Exit full screen").click();

  await getButton(page, "Play").click();
  await expect(getText(page, "Up next")).toBeVisible(VIDEO_TIMEOUT);
  await getButton(page, "Mark complete").click();
  await captureScreen(page, "player-end");
});

test("lesson player without a video", async ({ page }) => {
  await startAsGuest(page);
  await page.route(STREAM_URL, (route) => route.abort());
  await getNextLessonCard(page).click();
  await expect(getText(page, "Couldn't play this video")).toBeVisible();
  await captureScreen(page, "player-failed");

  await refuseStreams(page, 403, "premium_required");
  await getButton(page, "Try again").click();
  await captureScreen(page, "player-locked");

  await getButton(page, "Back").click();
  await refuseStreams(page, 404, "not_found");
  await editCatalogue(page, (lessons) => lessons.slice(1));
  await getNextLessonCard(page).click();
  await expect(getButton(page, "Browse lessons")).toBeVisible();
  await captureScreen(page, "player-withdrawn");
});
