import { getButton, getText, runDevAction, startAsGuest, startAsPremiumGuest } from "./support/app";
import { CATALOGUE_URL, editCatalogue, getNextLessonCard } from "./support/lessons";
import { captureScreen } from "./support/screens";
import { expect, test } from "./support/test";

test("home on first run, and offline", async ({ page, context }) => {
  await startAsGuest(page);
  await expect(getNextLessonCard(page)).toBeVisible();
  await captureScreen(page, "home-first-run");
  await context.setOffline(true);
  await captureScreen(page, "home-offline");
});

test("home with history", async ({ page }) => {
  await startAsPremiumGuest(page);
  await runDevAction(page, "Load sample history");
  await expect(getText(page, /^Next goal/)).toBeVisible();
  await captureScreen(page, "home");
});

test("home with a locked lesson", async ({ page }) => {
  await startAsGuest(page, { instrument: "Euphonium", level: "Intermediate" });
  await expect(getText(page, "Your next free lesson")).toBeVisible();
  await captureScreen(page, "home-locked");
});

test("home without a catalogue", async ({ page }) => {
  await page.route(CATALOGUE_URL, (route) => route.abort());
  await startAsGuest(page, { instrument: "Oboe" });
  await expect(getText(page, "Couldn't load lessons")).toBeVisible();
  await captureScreen(page, "home-unreachable");
});

test("home with a complete level", async ({ page }) => {
  await editCatalogue(page, (lessons) => [lessons[0], lessons[lessons.length - 1]]);
  await startAsPremiumGuest(page, { instrument: "Horn", level: "Advanced" });
  await getNextLessonCard(page).click();
  await getButton(page, "Mark complete").click();
  await getButton(page, "Back").click();
  await expect(getText(page, "Your level is complete")).toBeVisible();
  await captureScreen(page, "home-complete");
});
