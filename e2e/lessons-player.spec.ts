import type { Page } from "@playwright/test";

import {
  getButton,
  getRadio,
  getText,
  openTab,
  startAsGuest,
  startAsPremiumGuest,
} from "./support/app";
import {
  editCatalogue,
  getLessonRow,
  getNextLessonCard,
  getVideoTimeSec,
  refuseStreams,
  VIDEO_TIMEOUT,
  VIDEO_URL,
  waitForVideoTime,
} from "./support/lessons";
import { expect, test } from "./support/test";

const SECOND_TITLE = "Holding the trumpet and finding C";

async function playFirstLesson(page: Page) {
  await startAsGuest(page);
  await getNextLessonCard(page).click();
  await waitForVideoTime(page, 0);
}

async function scrubTo(page: Page, fraction: number) {
  const scrubber = page.getByRole("slider", { name: "Playback position" });
  const width = await scrubber.evaluate((element) => element.clientWidth);
  await scrubber.click({ position: { x: width * fraction, y: 20 } });
}

test("acceptance 12: a watched and completed lesson moves Next lesson on", async ({ page }) => {
  await playFirstLesson(page);
  await expect(getText(page, "Up next")).toBeVisible(VIDEO_TIMEOUT);

  await getButton(page, "Mark complete").click();
  await getButton(page, "Back").click();

  await expect(getNextLessonCard(page)).toContainText(SECOND_TITLE);
  await expect(getText(page, "1 of 30 minutes")).toBeVisible();
});

test("the end of a lesson completes it and plays the next in one tap", async ({ page }) => {
  await playFirstLesson(page);
  await scrubTo(page, 0.95);

  await getButton(page, "Complete and continue").click();

  await expect(page.getByRole("heading", { name: SECOND_TITLE })).toBeVisible();
  await waitForVideoTime(page, 1);
  await getButton(page, "Back").click();
  await expect(getNextLessonCard(page)).toContainText(SECOND_TITLE);
});

test("a completion can be undone", async ({ page }) => {
  await playFirstLesson(page);
  await getButton(page, "Mark complete").click();

  await getButton(page, "Undo").click();

  await expect(getButton(page, "Mark complete")).toBeVisible();
});

test("watch time and position survive the app being killed", async ({ page }) => {
  await playFirstLesson(page);
  await waitForVideoTime(page, 9);

  await page.reload();

  await expect(getText(page, "1 of 30 minutes")).toBeVisible();
  await expect(getNextLessonCard(page)).toContainText(/Resume from 0:(0[5-9]|1\d)/);
});

test("a lesson resumes where it was left", async ({ page }) => {
  await playFirstLesson(page);
  await getButton(page, "Pause").click();
  await scrubTo(page, 0.6);
  await getButton(page, "Back").click();
  await expect(getNextLessonCard(page)).toContainText("Resume from 0:10");

  await getNextLessonCard(page).click();
  await waitForVideoTime(page, 0);

  expect(await getVideoTimeSec(page)).toBeGreaterThanOrEqual(10);
});

test("skipping moves ten seconds", async ({ page }) => {
  await playFirstLesson(page);
  await getButton(page, "Pause").click();
  await scrubTo(page, 0.2);
  const startSec = await getVideoTimeSec(page);

  await getButton(page, "Forward 10 seconds").click();
  expect(await getVideoTimeSec(page)).toBeCloseTo(startSec + 10);

  await getButton(page, "Back 10 seconds").click();
  expect(await getVideoTimeSec(page)).toBeCloseTo(startSec);
});

test("the speed applies to the video", async ({ page }) => {
  await playFirstLesson(page);

  await getButton(page, /^Speed/).click();
  await getRadio(page, "0.5×").click();

  await expect(page.locator("video")).toHaveJSProperty("playbackRate", 0.5);
});

test("rotation and full screen keep the same video element", async ({ page }) => {
  await playFirstLesson(page);
  const video = await page.locator("video").elementHandle();

  await page.setViewportSize({ width: 844, height: 390 });
  await getButton(page, "Full screen").click();

  await expect.poll(() => video?.boundingBox()).toMatchObject({ x: 0, y: 0, width: 844 });
});

test("Practise this opens the lesson's exercise, and the lesson waits underneath", async ({
  page,
}) => {
  await startAsGuest(page);
  await openTab(page, "Lessons");
  await getLessonRow(page, SECOND_TITLE).click();
  await waitForVideoTime(page, 0);

  await getButton(page, "Practise this").click();
  await expect(page.getByRole("heading", { name: /Long tone/i })).toBeVisible();
  await expect(page.locator("video")).toHaveCount(0);

  await getButton(page, "Back").click();
  await getButton(page, "Play").click();
  await waitForVideoTime(page, 0);
});

test("an expired video URL shows a retry, which plays", async ({ page }) => {
  await page.route(VIDEO_URL, (route) =>
    route.fulfill({ status: 403, json: { code: "invalid_signature" } }),
  );
  await startAsGuest(page);
  await getNextLessonCard(page).click();
  await expect(getText(page, "Couldn't play this video")).toBeVisible();

  await page.unroute(VIDEO_URL);
  await getButton(page, "Try again").click();

  await waitForVideoTime(page, 1);
});

test("a video that does not load shows a retry and logs no time", async ({ page }) => {
  await page.route(VIDEO_URL, () => undefined);
  await startAsGuest(page);
  await getNextLessonCard(page).click();

  await expect(getButton(page, "Try again")).toBeVisible(VIDEO_TIMEOUT);

  await getButton(page, "Back").click();
  await expect(getText(page, "0 of 30 minutes")).toBeVisible();
});

test("a refused stream locks premium and offers the Paywall", async ({ page }) => {
  await startAsPremiumGuest(page, { level: "Advanced" });
  await page.route("**/entitlement", (route) => route.abort());
  await refuseStreams(page, 403, "premium_required");

  await getNextLessonCard(page).click();
  await getButton(page, "See Premium").click();

  await expect(getButton(page, "Start Premium")).toBeVisible();
});

test("a withdrawn lesson says so, and Home moves past it", async ({ page }) => {
  await startAsGuest(page);
  await expect(getNextLessonCard(page)).toBeVisible();
  await editCatalogue(page, (lessons) => lessons.slice(1));
  await refuseStreams(page, 404, "not_found");

  await getNextLessonCard(page).click();

  await expect(getText(page, "This lesson is no longer available")).toBeVisible();
  await getButton(page, "Back").click();
  await expect(getNextLessonCard(page)).toContainText(SECOND_TITLE);
});
