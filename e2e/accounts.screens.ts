import {
  buildTodaySession,
  confirmAction,
  createAccount,
  enterCode,
  openSettings,
  requestCode,
  signInWith,
  startSignedIn,
} from "./support/accounts";
import { getButton, getText, runDevAction, setDevMode } from "./support/app";
import { createEmail } from "./support/devices";
import { captureScreen } from "./support/screens";
import { expect, test } from "./support/test";

test("email sign-in", async ({ page }) => {
  await page.goto("/");
  await getButton(page, "Continue with email").click();
  await captureScreen(page, "sign-in-email");

  await page.getByRole("textbox", { name: "Email address" }).fill("player@");
  await getButton(page, "Send code").click();
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "sign-in-email-error");

  await getButton(page, "Back").click();
  await requestCode(page, createEmail());
  await captureScreen(page, "sign-in-code");

  await enterCode(page, "123456");
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "sign-in-code-error");
});

test("welcome's notices", async ({ page }) => {
  const email = await startSignedIn(page);
  await runDevAction(page, "Revoke token");
  await expect(getButton(page, "Apple")).toBeVisible();
  await captureScreen(page, "welcome-signed-out");

  await signInWith(page, "Apple", email);
  await openSettings(page);
  await confirmAction(page, "Delete account", "Delete everything");
  await expect(getButton(page, "Apple")).toBeVisible();
  await setDevMode(page, "Apple and Google", "fail");
  await getButton(page, "Apple").click();
  await captureScreen(page, "welcome-deleted-and-failed");
});

test("first sync", async ({ page }) => {
  const { email } = await createAccount(
    Array.from({ length: 299 }, (_, index) => buildTodaySession({ id: `${index}` })),
  );
  await page.route("**/sync?since=0*", (route) => route.abort());
  await page.route("**/sync?since=200*", () => undefined);
  await page.goto("/");
  await signInWith(page, "Google", email);
  await expect(getButton(page, "Try again")).toBeVisible();
  await captureScreen(page, "restore-failed");

  await page.unroute("**/sync?since=0*");
  await page.reload();
  await expect(getText(page, "200 of 300 entries")).toBeVisible();
  await captureScreen(page, "restore-progress");
});
