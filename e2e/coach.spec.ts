import {
  getButton,
  getText,
  openTab,
  runDevAction,
  setDevMode,
  startAsGuest,
  startAsPremiumGuest,
} from "./support/app";
import {
  askCoach,
  getLastReply,
  getQuestionInput,
  setCoachMode,
  stubUsedQuota,
} from "./support/coach";
import { recordToResult } from "./support/practice";
import { logPractice } from "./support/progress";
import { expect, test } from "./support/test";

test("acceptance 3: a purchase opens Coach", async ({ page }) => {
  await startAsGuest(page);
  await openTab(page, "Coach");
  await expect(getQuestionInput(page)).toBeHidden();

  await getButton(page, "Unlock with Premium").click();
  await getButton(page, "Start Premium").click();

  await expect(getQuestionInput(page)).toBeVisible();
  await expect(getText(page, "50 questions left today")).toBeVisible();
});

test("acceptance 10: the reply refers to a recorded long tone", async ({ page }) => {
  await startAsPremiumGuest(page);
  await setDevMode(page, "Microphone", "sharp");
  await openTab(page, "Practice");
  await getButton(page, /^Long Tone/).click();
  await recordToResult(page);
  await getButton(page, "Done").click();
  await getButton(page, "Back").click();

  await askCoach(page, "what should I practise?");

  await expect(getLastReply(page)).toContainText(/long tone/i);
  await expect(getLastReply(page)).toContainText("30 cents sharp");
});

test("acceptance 10: the reply refers to long tones that were only logged", async ({ page }) => {
  await startAsPremiumGuest(page);
  await logPractice(page, { minutes: 17, type: "Long tones" });

  await askCoach(page, "what should I practise?");

  await expect(getLastReply(page)).toContainText(/17 minutes of long tones/i);
});

test("an exercise link opens its preset", async ({ page }) => {
  await startAsPremiumGuest(page);
  await askCoach(page, "How do I get a steadier tone?");

  await getButton(page, /^Practise: Long tone/).click();

  await expect(getButton(page, "Record")).toBeVisible();
});

test("a lesson link opens the player", async ({ page }) => {
  await startAsPremiumGuest(page);
  await askCoach(page, "How do I do lip slurs?");

  await getButton(page, /^Watch: /).click();

  await expect(getButton(page, /Mark complete/i)).toBeVisible();
});

test("the thread is kept across a restart", async ({ page }) => {
  await startAsPremiumGuest(page);
  await setCoachMode(page, "canned");
  await askCoach(page, "Hello");
  await expect(getLastReply(page)).toBeVisible();

  await page.reload();
  await openTab(page, "Coach");

  await expect(getLastReply(page)).toContainText("canned reply");
});

for (const mode of ["fail", "refuse"]) {
  test(`a message that fails in mode "${mode}" is retried and counted once`, async ({ page }) => {
    await startAsPremiumGuest(page);
    await setCoachMode(page, mode);
    await askCoach(page, "How do I breathe?");
    await expect(getButton(page, "Retry")).toBeVisible();

    await setCoachMode(page, "composer");
    await getButton(page, "Retry").click();

    await expect(getLastReply(page)).toBeVisible();
    await expect(getText(page, "49 questions left today")).toBeVisible();
  });
}

test("a message that was being sent when the app was killed is failed", async ({ page }) => {
  await startAsPremiumGuest(page);
  await page.route("**/coach/messages", () => undefined);
  await askCoach(page, "How do I breathe?");
  await expect(page.getByRole("progressbar", { name: "The coach is typing" })).toBeVisible();

  await page.reload();
  await openTab(page, "Coach");

  await expect(getButton(page, "Retry")).toBeVisible();
});

test("a lost reply can be retried after the log has changed", async ({ page }) => {
  await startAsPremiumGuest(page);
  await page.route("**/coach/messages", (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await askCoach(page, "What should I practise?");
  await expect(getButton(page, "Retry")).toBeVisible();
  await runDevAction(page, "Load sample history");

  await getButton(page, "Retry").click();

  await expect(getLastReply(page)).toBeVisible();
});

test("offline, the banner shows and sending is disabled", async ({ page, context }) => {
  await startAsPremiumGuest(page);
  await openTab(page, "Coach");
  await getQuestionInput(page).fill("Hello");

  await context.setOffline(true);

  await expect(getText(page, "You're offline")).toBeVisible();
  await expect(getButton(page, "Send")).toBeDisabled();
});

test("a question past 1,000 characters is kept but cannot be sent", async ({ page }) => {
  await startAsPremiumGuest(page);
  await openTab(page, "Coach");

  await getQuestionInput(page).fill("a".repeat(1002));

  await expect(getText(page, "2 characters too many")).toBeVisible();
  await expect(getButton(page, "Send")).toBeDisabled();
});

test.describe("in Tokyo", () => {
  test.use({ timezoneId: "Asia/Tokyo" });

  test("a used quota shows its reset in local time", async ({ page }) => {
    await startAsPremiumGuest(page);
    await stubUsedQuota(page);

    await openTab(page, "Coach");

    await expect(getText(page, /ask again from 9:00\sAM/)).toBeVisible();
  });
});
