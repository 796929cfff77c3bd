import type { Page } from "@playwright/test";

import {
  buildTodaySession,
  confirmAction,
  createAccount,
  enterCode,
  listServerMinutes,
  openSettings,
  readCode,
  readServerRows,
  requestCode,
  signInWith,
  signOut,
  startSignedIn,
} from "./support/accounts";
import {
  completeSetup,
  getButton,
  getText,
  openTab,
  runDevAction,
  setDevMode,
  startAsGuest,
  startAsPremiumGuest,
} from "./support/app";
import { createEmail } from "./support/devices";
import { getPracticeTotal, logPractice } from "./support/progress";
import { expect, test } from "./support/test";

async function expectEmptyLog(page: Page): Promise<void> {
  await openTab(page, "Progress");
  await expect(getText(page, "Log your first practice to see charts.")).toBeVisible();
}

async function expectPracticeTotal(page: Page, total: string): Promise<void> {
  await openTab(page, "Progress");
  await expect(getPracticeTotal(page)).toHaveText(total);
}

async function linkAccount(page: Page, email: string): Promise<void> {
  await openSettings(page);
  await getButton(page, /^Link an account/).click();
  await signInWith(page, "Apple", email);
}

test("a code from the SMTP inbox signs in, whatever the case and spaces", async ({ page }) => {
  const email = createEmail();
  await page.goto("/");
  await requestCode(page, ` ${email.toUpperCase()} `);
  const code = await readCode(email);

  await enterCode(page, `${code.slice(0, 3)} ${code.slice(3)}`);

  await completeSetup(page);
  await page.reload();
  await openSettings(page);
  await expect(getText(page, email)).toBeVisible();
});

test("a malformed address shows its error and keeps the text", async ({ page }) => {
  await page.goto("/");
  await getButton(page, "Continue with email").click();
  await page.getByRole("textbox", { name: "Email address" }).fill("player@");

  await getButton(page, "Send code").click();

  await expect(page.getByRole("alert")).toHaveText("That doesn't look like an email address.");
  await expect(page.getByRole("textbox", { name: "Email address" })).toHaveValue("player@");
});

test("after a wrong code, a resent code signs in", async ({ page }) => {
  const email = createEmail();
  await page.clock.install();
  await page.goto("/");
  await requestCode(page, email);
  await enterCode(page, (await readCode(email)) === "000000" ? "111111" : "000000");
  await expect(page.getByRole("alert")).toHaveText(/That code isn't right/);

  await page.clock.fastForward(31_000);
  await getButton(page, "Send a new code").click();
  await expect(page.getByRole("textbox", { name: "Code" })).toBeEmpty();
  await enterCode(page, await readCode(email, 2));

  await expect(getText(page, "What do you play?")).toBeVisible();
});

test("a provider that the server has not configured is hidden", async ({ page }) => {
  await page.route("**/auth/providers", async (route) =>
    route.fulfill({ response: await route.fetch(), json: { providers: ["google"] } }),
  );

  await page.goto("/");

  await expect(getButton(page, "Google")).toBeVisible();
  await expect(getButton(page, "Apple")).toBeHidden();
});

test("a provider's failure is explained, and a cancellation is not", async ({ page }) => {
  await page.goto("/");
  await setDevMode(page, "Apple and Google", "fail");
  await getButton(page, "Apple").click();
  await expect(page.getByRole("alert")).toHaveText(/Couldn't sign you in/);

  await setDevMode(page, "Apple and Google", "cancel");
  await getButton(page, "Apple").click();

  await expect(page.getByRole("alert")).toBeHidden();
  await expect(getButton(page, "Continue with email")).toBeVisible();
});

test("linking by email uploads the guest's practice and keeps premium", async ({ page }) => {
  const email = createEmail();
  await startAsPremiumGuest(page);
  await logPractice(page, { minutes: 25 });
  await openSettings(page);
  await getButton(page, /^Link an account/).click();
  await requestCode(page, email);

  await enterCode(page, await readCode(email));

  await expectPracticeTotal(page, "25 min");
  await expect.poll(() => listServerMinutes(email)).toEqual([25]);
  await openSettings(page);
  await expect(getText(page, /^Paid until/)).toBeVisible();
});

test("linking to an existing account keeps its profile and joins both logs", async ({ page }) => {
  const { email } = await createAccount([buildTodaySession({ minutes: 10 })]);
  await startAsGuest(page, { instrument: "Flute" });
  await logPractice(page, { minutes: 25 });

  await linkAccount(page, email);

  await expectPracticeTotal(page, "35 min");
  await openSettings(page);
  await expect(getButton(page, /^Horn/)).toBeVisible();
  expect((await readServerRows(email)).profile).toMatchObject([{ instrument: "horn" }]);
});

test("guest mode is empty after the guest has linked and signed out", async ({ page }) => {
  await startAsGuest(page);
  await logPractice(page, { minutes: 25 });
  await linkAccount(page, createEmail());
  await signOut(page);

  await getButton(page, "Continue as guest").click();

  await completeSetup(page);
  await expectEmptyLog(page);
});

test("a refused token returns to Welcome, and the data is there after signing in", async ({
  page,
}) => {
  const email = await startSignedIn(page);
  await page.route("**/sync*", (route) => route.abort());
  await logPractice(page, { minutes: 25 });

  await runDevAction(page, "Revoke token");

  await expect(getText(page, /You've been signed out/)).toBeVisible();
  await signInWith(page, "Google", email);
  await expectPracticeTotal(page, "25 min");
});

test("a guest whose token is refused stays in the app, without premium", async ({ page }) => {
  await startAsPremiumGuest(page);
  await openSettings(page);

  await runDevAction(page, "Revoke token");

  await expect(getText(page, "Free plan")).toBeVisible();
  await runDevAction(page, "Buy premium");
  await expect(getText(page, /^Paid until/)).toBeVisible();
});

test("signing out offline warns of unsynced changes, and another account never gets them", async ({
  page,
  context,
}) => {
  const email = await startSignedIn(page);
  await expect.poll(async () => (await readServerRows(email)).profile).toHaveLength(1);
  await page.route("**/sync*", (route) => route.abort());
  await logPractice(page, { minutes: 25 });
  await openSettings(page);
  await context.setOffline(true);
  await getButton(page, "Sign out").click();
  await expect(getText(page, /You have 1 unsynced change\./)).toBeVisible();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await expect(getButton(page, "Continue as guest")).toBeVisible();
  await page.unroute("**/sync*");
  await context.setOffline(false);

  const otherEmail = createEmail();
  await signInWith(page, "Google", otherEmail);
  await completeSetup(page);
  await expectEmptyLog(page);
  await signOut(page);
  await signInWith(page, "Google", email);

  await expect.poll(() => listServerMinutes(email)).toEqual([25]);
  expect(await listServerMinutes(otherEmail)).toEqual([]);
});

test("deleting the account erases it here and on the server", async ({ page }) => {
  const { email } = await createAccount([buildTodaySession()]);
  await page.goto("/");
  await signInWith(page, "Google", email);
  await openSettings(page);

  await confirmAction(page, "Delete account", "Delete everything");

  await expect(getText(page, /have been deleted/)).toBeVisible();
  await signInWith(page, "Google", email);
  await completeSetup(page);
  await expectEmptyLog(page);
});

test("a deletion on another device returns this one to Welcome", async ({ page }) => {
  const { email, device } = await createAccount([buildTodaySession()]);
  await page.goto("/");
  await signInWith(page, "Google", email);
  await expectPracticeTotal(page, "25 min");

  await device.auth.deleteAccount();

  await expect(getText(page, /have been deleted/)).toBeVisible();
});

test("a guest can delete their data offline", async ({ page, context }) => {
  await startAsGuest(page);
  await logPractice(page, { minutes: 25 });
  await openSettings(page);
  await context.setOffline(true);

  await confirmAction(page, "Delete my data", "Delete everything");

  await getButton(page, "Continue as guest").click();
  await completeSetup(page);
  await expectEmptyLog(page);
});
