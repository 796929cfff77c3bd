import { getButton, getRadio } from "./support/app";
import { captureScreen } from "./support/screens";
import { expect, test } from "./support/test";

test("welcome and setup", async ({ page }) => {
  await page.goto("/");
  await expect(getButton(page, "Continue as guest")).toBeVisible();
  await captureScreen(page, "welcome");

  await getButton(page, "Continue as guest").click();
  await getRadio(page, /^Saxophone/).click();
  await captureScreen(page, "setup-instrument");

  await getButton(page, "Continue").click();
  await captureScreen(page, "setup-details");
});
