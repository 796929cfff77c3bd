import { confirmAction, openSettings, readServerRows, startSignedIn } from "./support/accounts";
import { getButton, getRadio, getText, runDevAction, startAsGuest } from "./support/app";
import { expect, test } from "./support/test";

test("profile changes are saved at once and synced", async ({ page }) => {
  const email = await startSignedIn(page);
  await openSettings(page);

  await getButton(page, /^Trumpet/).click();
  await getRadio(page, /^Saxophone/).click();
  await getRadio(page, "Tenor").click();
  await getRadio(page, "Advanced").click();
  await getButton(page, "Increase daily target").click();
  await getButton(page, "Decrease reference pitch").click({ clickCount: 2 });

  await expect
    .poll(async () => (await readServerRows(email)).profile, { timeout: 40_000 })
    .toMatchObject([
      { transposition: "tenorSaxophone", level: "advanced", dailyTargetMin: 35, a4Hz: 440 },
    ]);
});

test("the subscription shows its status, and how to cancel", async ({ page }) => {
  await startAsGuest(page);
  await openSettings(page);
  await expect(getButton(page, /^Free plan/)).toBeVisible();

  await runDevAction(page, "Buy premium");

  await expect(getText(page, /^Paid until/)).toBeVisible();
  await expect(getText(page, /^Cancel at any time/)).toBeVisible();
});

test("a deletion that cannot reach the server says so, and keeps the account", async ({
  page,
  context,
}) => {
  const email = await startSignedIn(page);
  await openSettings(page);
  await context.setOffline(true);

  await confirmAction(page, "Delete account", "Delete everything");

  await expect(page.getByRole("alert")).toHaveText(/Couldn't delete/);
  await getButton(page, "Cancel").click();
  await expect(getText(page, email)).toBeVisible();
});

test("Licences credits the art, and shows a font's licence text", async ({ page }) => {
  await startAsGuest(page);
  await openSettings(page);
  await getButton(page, "Licences").click();
  await expect(getText(page, /Caro Asercion and Delapouite, from game-icons.net/)).toBeVisible();

  await getButton(page, /^Bravura/).click();

  await expect(page.getByRole("dialog")).toContainText("SIL Open Font License, Version 1.1");
});
