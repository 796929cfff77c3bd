import { getButton, getText, openPaywall, setDevMode, startAsGuest } from "./support/app";
import { captureScreen } from "./support/screens";
import { expect, test } from "./support/test";

test("paywall", async ({ page, context }) => {
  await startAsGuest(page);
  await openPaywall(page);
  await captureScreen(page, "paywall");

  await context.setOffline(true);
  await captureScreen(page, "paywall-offline");
  await context.setOffline(false);

  await setDevMode(page, "Store", "fail");
  await getButton(page, "Start Premium").click();
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "paywall-failed");
});

test("paywall with no store", async ({ page }) => {
  await startAsGuest(page);
  await setDevMode(page, "Store", "noStore");
  await openPaywall(page);
  await expect(getText(page, "isn't on sale here yet")).toBeVisible();
  await captureScreen(page, "paywall-no-store");
});
