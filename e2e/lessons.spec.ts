import { getButton, getRadio, getText, openTab, startAsGuest } from "./support/app";
import {
  CATALOGUE_URL,
  editCatalogue,
  getLessonRow,
  getNextLessonCard,
  switchInstrument,
  waitForVideoTime,
} from "./support/lessons";
import { expect, test } from "./support/test";

test("acceptance 2: a locked lesson opens the Paywall", async ({ page }) => {
  await startAsGuest(page);
  await openTab(page, "Lessons");

  await getButton(page, /, locked$/)
    .first()
    .click();

  await expect(getButton(page, "Start Premium")).toBeVisible();
});

test("acceptance 3: after a purchase, another instrument's lesson plays", async ({ page }) => {
  await startAsGuest(page);
  await openTab(page, "Lessons");
  await switchInstrument(page, "Bassoon");
  await getRadio(page, "Advanced").click();
  await getButton(page, /, locked$/)
    .first()
    .click();

  await getButton(page, "Start Premium").click();

  const firstRow = getButton(page, /, \d+:\d\d$/).first();
  await expect(firstRow).toBeVisible();
  await expect(getButton(page, /, locked$/)).toHaveCount(0);
  await firstRow.click();
  await waitForVideoTime(page, 1);
});

test("the list opens on the player's level", async ({ page }) => {
  await startAsGuest(page, { level: "Advanced" });
  await openTab(page, "Lessons");

  await expect(getRadio(page, "Advanced")).toBeChecked();
  await expect(getButton(page, /, next, locked$/)).toBeVisible();
});

test("browsing another instrument frees none of its lessons and keeps the profile", async ({
  page,
}) => {
  await startAsGuest(page);
  await openTab(page, "Lessons");

  await switchInstrument(page, "Flute");

  await expect(getButton(page, /, next, locked$/)).toBeVisible();
  await expect(getButton(page, /, free$/)).toHaveCount(0);
  await openTab(page, "Home");
  await expect(getNextLessonCard(page)).toContainText("Your first buzz");
});

test("search finds a flat by its spelling on a keyboard, in every level", async ({ page }) => {
  await startAsGuest(page);
  await openTab(page, "Lessons");
  await getButton(page, "Search").click();

  await page.getByLabel("Search lessons").fill("Bb");

  await expect(getButton(page, /B♭.*, Beginner, /).first()).toBeVisible();
  await expect(getButton(page, /, Intermediate, /).first()).toBeVisible();
});

test("offline with an empty cache there are no lessons, until the network returns", async ({
  page,
  context,
}) => {
  await startAsGuest(page);
  await openTab(page, "Lessons");
  await context.setOffline(true);

  await switchInstrument(page, "Oboe");
  await expect(getText(page, "No lessons available offline")).toBeVisible();

  await context.setOffline(false);
  await expect(getText(page, "0 of 21 complete")).toBeVisible();
});

test("after a restart the cached list opens while the server is down", async ({ page }) => {
  await startAsGuest(page);
  await expect(getNextLessonCard(page)).toBeVisible();

  await page.route(CATALOGUE_URL, (route) => route.abort());
  await page.reload();
  await openTab(page, "Lessons");

  await expect(getText(page, "These are your saved lessons")).toBeVisible();
  await expect(getLessonRow(page, "Your first buzz")).toBeVisible();
});

test("a list of 6,300 lessons renders only the rows near the viewport", async ({ page }) => {
  // The browser's SQLite worker is slow to store megabytes, so these lessons have no body text.
  await editCatalogue(page, ([lesson]) =>
    Array.from({ length: 6300 }, (_, index) => ({
      ...lesson,
      id: `lesson-${index}`,
      order: index + 1,
      description: "",
      practiceSteps: [],
    })),
  );
  await startAsGuest(page);
  await openTab(page, "Lessons");
  await expect(getText(page, "0 of 6300 complete")).toBeVisible({ timeout: 60_000 });
  const rows = getLessonRow(page, "Your first buzz");

  await expect.poll(() => rows.count()).toBeGreaterThan(20);
  await rows.nth(20).scrollIntoViewIfNeeded();
  await expect.poll(() => rows.count()).toBeGreaterThan(40);

  expect(await rows.count()).toBeLessThan(100);
});
