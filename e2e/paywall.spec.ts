import type { Page } from "@playwright/test";

import {
  getButton,
  getText,
  openPaywall,
  runDevAction,
  setDevMode,
  startAsGuest,
  startAsPremiumGuest,
} from "./support/app";
import { expect, test } from "./support/test";

const HOUR_MS = 60 * 60 * 1000;
const UNLOCKED_MESSAGE = "Premium is on";

async function openPaywallWithStore(page: Page, mode: string) {
  await startAsGuest(page);
  await setDevMode(page, "Store", mode);
  await openPaywall(page);
}

async function restartWithoutServer(page: Page, hoursLater: number) {
  await page.route("**/entitlement", (route) => route.abort());
  await page.clock.setSystemTime(Date.now() + hoursLater * HOUR_MS);
  await page.reload();
}

test("a cancelled purchase says that nothing was charged", async ({ page }) => {
  await openPaywallWithStore(page, "cancel");
  await getButton(page, "Start Premium").click();
  await expect(getText(page, "You haven't been charged")).toBeVisible();
});

test("a failed purchase can be tried again", async ({ page }) => {
  await openPaywallWithStore(page, "fail");
  await getButton(page, "Start Premium").click();
  await expect(getText(page, "The purchase didn't finish")).toBeVisible();

  await setDevMode(page, "Store", "succeed");
  await getButton(page, "Start Premium").click();
  await expect(getText(page, UNLOCKED_MESSAGE)).toBeVisible();
});

test("a slow purchase shows progress until it completes", async ({ page }) => {
  await openPaywallWithStore(page, "slow");
  await getButton(page, "Start Premium").click();
  await expect(getButton(page, "Start Premium")).toHaveAttribute("aria-busy", "true");
  await expect(getText(page, UNLOCKED_MESSAGE)).toBeVisible();
});

test("restoring with no subscription says so", async ({ page }) => {
  await openPaywallWithStore(page, "succeed");
  await getButton(page, "Restore purchase").click();
  await expect(getText(page, "couldn't find an active subscription")).toBeVisible();
});

test("with no store, the Paywall offers nothing to buy", async ({ page }) => {
  await openPaywallWithStore(page, "noStore");
  await expect(getText(page, "isn't on sale here yet")).toBeVisible();
  await expect(getButton(page, "Start Premium")).toBeHidden();
});

test("an expired subscription locks premium", async ({ page }) => {
  await startAsPremiumGuest(page);
  await runDevAction(page, "Expire premium");
  await openPaywall(page);
  await expect(getText(page, "Your Premium has ended")).toBeVisible();
});

test("premium survives a restart 71 hours after the last check", async ({ page }) => {
  await startAsPremiumGuest(page);
  await restartWithoutServer(page, 71);
  await page.getByRole("tab", { name: "Practice" }).click();
  await expect(getButton(page, /^Tuner/)).toBeVisible();
  await expect(getButton(page, "See Premium")).toBeHidden();
});

test("premium locks 73 hours after the last check, and Restore unlocks it", async ({ page }) => {
  await startAsPremiumGuest(page);
  await restartWithoutServer(page, 73);
  await openPaywall(page);
  await expect(getText(page, "haven't been able to check your subscription")).toBeVisible();

  await page.unroute("**/entitlement");
  await getButton(page, "Restore purchase").click();
  await expect(getText(page, UNLOCKED_MESSAGE)).toBeVisible();
});
