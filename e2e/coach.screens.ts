import { getButton, getText, openTab, runDevAction, startAsGuest } from "./support/app";
import { askCoach, getLastReply, stubUsedQuota } from "./support/coach";
import { captureScreen } from "./support/screens";
import { expect, test } from "./support/test";

test("coach", async ({ page, context }) => {
  await startAsGuest(page);
  await runDevAction(page, "Load sample history");
  await openTab(page, "Coach");
  await captureScreen(page, "coach-locked");

  await runDevAction(page, "Buy premium");
  await captureScreen(page, "coach-empty");

  await getButton(page, "What should I practise?").click();
  await expect(getLastReply(page)).toBeVisible();
  await captureScreen(page, "coach");

  await page.route("**/coach/messages", () => undefined);
  await askCoach(page, "My high notes keep cracking in band");
  await captureScreen(page, "coach-typing");

  await page.reload();
  await openTab(page, "Coach");
  await expect(getButton(page, "Retry")).toBeVisible();
  await captureScreen(page, "coach-failed");

  await context.setOffline(true);
  await captureScreen(page, "coach-offline");

  await stubUsedQuota(page);
  await context.setOffline(false);
  await expect(getText(page, "all your questions for today")).toBeVisible();
  await captureScreen(page, "coach-quota");
});
