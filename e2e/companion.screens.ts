import {
  getButton,
  getText,
  runDevAction,
  setDevMode,
  startAsGuest,
  startAsPremiumGuest,
} from "./support/app";
import { answerWithFirstChoices, getChoices, openCompanion } from "./support/companion";
import { captureScreen } from "./support/screens";
import { expect, test } from "./support/test";

test("companion and theory", async ({ page }) => {
  await startAsGuest(page, { instrument: "Horn", level: "Intermediate" });
  await openCompanion(page);
  await captureScreen(page, "companion-locked");

  await runDevAction(page, "Buy premium");
  await getButton(page, /^Theory Note names/).click();
  await captureScreen(page, "drill-note-name");
  await getChoices(page).first().click();
  await getButton(page, "Next").click();
  await getChoices(page).first().click();
  await captureScreen(page, "drill-key-signature-answered");
  await getButton(page, "Next").click();
  await captureScreen(page, "drill-concert-pitch");
  await answerWithFirstChoices(page, 2);
  await captureScreen(page, "drill-summary");

  await getButton(page, "Done").click();
  await captureScreen(page, "companion");
});

test("ear training and solfège", async ({ page }) => {
  await startAsPremiumGuest(page, { instrument: "Trombone", level: "Advanced" });
  await setDevMode(page, "Microphone", "silent");
  await openCompanion(page);
  await getButton(page, /^Ear training/).click();
  await getChoices(page).first().click();
  await captureScreen(page, "drill-interval-answered");

  await getButton(page, "End round").click();
  await getButton(page, /^Solfège/).click();
  await expect(getText(page, "Listening…")).toBeVisible();
  await captureScreen(page, "drill-solfege");

  await setDevMode(page, "Microphone", "correct");
  await getButton(page, "Hear do again").click();
  await expect(getButton(page, "Next")).toBeVisible();
  await captureScreen(page, "drill-solfege-answered");
});
