import {
  getButton,
  getText,
  openTab,
  setDevMode,
  startAsGuest,
  startAsPremiumGuest,
} from "./support/app";
import { answerWithFirstChoices, openCompanion, ROUND_LENGTH } from "./support/companion";
import { expect, test } from "./support/test";

test("a free player's drill opens the Paywall", async ({ page }) => {
  await startAsGuest(page);
  await openCompanion(page);
  await getButton(page, /^Ear training/).click();
  await expect(getButton(page, "Start Premium")).toBeVisible();
});

test("a theory round stores its best, offline", async ({ page, context }) => {
  await startAsPremiumGuest(page, { instrument: "Tuba" });
  await openCompanion(page);
  await context.setOffline(true);
  await getButton(page, /^Theory Note names/).click();

  const correctCount = await answerWithFirstChoices(page);
  await getButton(page, "Done").click();

  await expect(getButton(page, /^Theory Note names/)).toContainText(`Best ${correctCount} of 10`);
});

test("an ear training round logs its minutes", async ({ page }) => {
  await startAsPremiumGuest(page);
  await openCompanion(page);
  await getButton(page, /^Ear training/).click();

  await answerWithFirstChoices(page);
  await getButton(page, "Done").click();
  await getButton(page, "Back").click();
  await openTab(page, "Progress");

  await expect(getText(page, "Theory & Ear: Ear training")).toBeVisible();
});

test("a solfège round hears ten correct phrases", async ({ page }) => {
  await startAsPremiumGuest(page, { instrument: "Saxophone" });
  await setDevMode(page, "Microphone", "correct");
  await openCompanion(page);
  await getButton(page, /^Solfège/).click();

  for (let index = 0; index < ROUND_LENGTH; index++) {
    await getButton(page, /^(Next|See your score)$/).click();
  }

  await expect(getText(page, "A perfect round")).toBeVisible();
});

test("solfège explains a denied microphone", async ({ page }) => {
  await startAsPremiumGuest(page);
  await setDevMode(page, "Microphone", "denied");
  await openCompanion(page);
  await getButton(page, /^Solfège/).click();
  await expect(getButton(page, "Open settings")).toBeVisible();
});
