import { openSettings, startSignedIn } from "./support/accounts";
import { getButton, getText, runDevAction, startAsGuest } from "./support/app";
import { captureScreen } from "./support/screens";
import { expect, test } from "./support/test";

test("a guest's settings", async ({ page }) => {
  await startAsGuest(page);
  await openSettings(page);
  await captureScreen(page, "settings-guest");

  await getButton(page, /^Trumpet/).click();
  await captureScreen(page, "settings-instrument");
  await getButton(page, "Close").click();

  await getButton(page, /^Link an account/).click();
  await expect(getButton(page, "Apple")).toBeVisible();
  await captureScreen(page, "sign-in-link");
  await getButton(page, "Back").click();

  await getButton(page, "Licences").click();
  await captureScreen(page, "licences");
  await getButton(page, /^Figtree/).click();
  await captureScreen(page, "licences-text");
});

test("an account's settings", async ({ page, context }) => {
  await startSignedIn(page, { instrument: "Saxophone" });
  await runDevAction(page, "Buy premium");
  await openSettings(page);
  await expect(getText(page, "Up to date")).toBeVisible();
  await captureScreen(page, "settings-synced");

  await page.route("**/sync*", (route) => route.abort());
  await getButton(page, "Increase daily target").click();
  await getButton(page, "Sync now").click();
  await expect(getText(page, "Couldn't sync")).toBeVisible();
  await captureScreen(page, "settings-sync-failed");

  await context.setOffline(true);
  await captureScreen(page, "settings-offline");

  await getButton(page, "Delete account").scrollIntoViewIfNeeded();
  await captureScreen(page, "settings-premium");

  await getButton(page, "Sign out").click();
  await captureScreen(page, "settings-sign-out");
  await getButton(page, "Cancel").click();

  await getButton(page, "Delete account").click();
  await captureScreen(page, "settings-delete");
});
