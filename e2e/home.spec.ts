import { getButton, getText, runDevAction, startAsGuest, startAsPremiumGuest } from "./support/app";
import {
  CATALOGUE_URL,
  editCatalogue,
  getLessonRow,
  getNextLessonCard,
  waitForVideoTime,
} from "./support/lessons";
import { expect, test } from "./support/test";

test("acceptance 1: a new trumpet player sees the first lesson and 0 of 30 minutes", async ({
  page,
}) => {
  await startAsGuest(page, { instrument: "Trumpet" });

  await expect(getNextLessonCard(page)).toContainText("Your first buzz");
  await expect(getNextLessonCard(page)).toContainText("Fundamentals · 1 of 21");
  await expect(getText(page, "0 of 30 minutes")).toBeVisible();
});

test("a locked next lesson opens the Paywall, and the free one beside it plays", async ({
  page,
}) => {
  await startAsGuest(page, { level: "Intermediate" });

  await getNextLessonCard(page).click();
  await expect(getButton(page, "Start Premium")).toBeVisible();
  await getButton(page, "Close").click();

  await getButton(page, /Your next free lesson/).click();
  await waitForVideoTime(page, 1);
});

test("the last score shows its goal and opens its Result", async ({ page }) => {
  await startAsPremiumGuest(page);
  await runDevAction(page, "Load sample history");

  await getButton(page, /Last score.*Next goal: Bring/i).click();

  await expect(getText(page, /^Rhythm$|^Sustain$/).first()).toBeVisible();
});

test("the premium banner goes after a purchase", async ({ page }) => {
  await startAsGuest(page);

  await getButton(page, /^Go further with Premium/).click();
  await getButton(page, "Start Premium").click();

  await expect(getNextLessonCard(page)).toBeVisible();
  await expect(getText(page, "Go further with Premium")).toBeHidden();
});

test("today's minutes roll over at midnight, and the streak stays", async ({ page }) => {
  await page.clock.install({ time: new Date(2027, 2, 10, 20) });
  await startAsGuest(page);
  await runDevAction(page, "Load sample history");
  await expect(getButton(page, /^Today: [1-9].*6-day streak/)).toBeVisible();

  await page.clock.fastForward("04:00:00");

  await expect(getButton(page, /^Today: 0 of 30.*6-day streak/)).toBeVisible();
});

test("Home offers a retry while the server is down", async ({ page }) => {
  await page.route(CATALOGUE_URL, (route) => route.abort());
  await startAsGuest(page);
  await expect(getText(page, "Couldn't load lessons")).toBeVisible();

  await page.unroute(CATALOGUE_URL);
  await getButton(page, "Try again").click();

  await expect(getNextLessonCard(page)).toBeVisible();
});

test("Home says when every lesson is complete", async ({ page }) => {
  await editCatalogue(page, (lessons) => lessons.slice(0, 1));
  await startAsGuest(page);
  await getNextLessonCard(page).click();
  await getButton(page, "Mark complete").click();
  await getButton(page, "Back").click();

  await expect(getText(page, "Every lesson complete")).toBeVisible();
  await getButton(page, "Browse lessons").click();
  await expect(getLessonRow(page, "Your first buzz")).toHaveAccessibleName(/complete/);
});
