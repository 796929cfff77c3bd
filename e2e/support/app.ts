import { expect, type Locator, type Page } from "@playwright/test";

type Tab = "Home" | "Lessons" | "Practice" | "Coach" | "Progress";
export type Player = { instrument?: string; transposition?: string; level?: string };

/** A string name must match exactly. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name, exact: true });
}

export function getRadio(page: Page, name: string | RegExp): Locator {
  return page.getByRole("radio", { name, exact: true });
}

/** Skips the text of screens that are mounted behind the current one. */
export function getText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).and(page.locator(':visible:not([aria-hidden="true"] *)'));
}

export async function openTab(page: Page, name: Tab): Promise<void> {
  await page.getByRole("tab", { name }).click();
}

export async function completeSetup(page: Page, player: Player = {}): Promise<void> {
  const { instrument = "Trumpet", transposition, level = "Beginner" } = player;
  await getRadio(page, new RegExp(`^${instrument}`)).click();
  await getButton(page, "Continue").click();
  await getRadio(page, new RegExp(`^${level}`)).click();
  if (transposition) await getRadio(page, transposition).click();
  await getButton(page, "Start practising").click();
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
}

export async function startAsGuest(page: Page, player: Player = {}): Promise<void> {
  await page.goto("/");
  await getButton(page, "Continue as guest").click();
  await completeSetup(page, player);
}

export async function startAsPremiumGuest(page: Page, player: Player = {}): Promise<void> {
  await startAsGuest(page, player);
  await runDevAction(page, "Buy premium");
}

export async function openDevMenu(page: Page): Promise<Locator> {
  // Dispatched, since screenshots hide the handle.
  await page.getByTestId("dev-menu-handle").dispatchEvent("click");
  return page.getByRole("dialog", { name: "Dev menu" });
}

export async function runDevAction(page: Page, label: string): Promise<void> {
  const menu = await openDevMenu(page);
  await menu.getByRole("button", { name: label }).click();
  await expect(menu).toBeHidden({ timeout: 60_000 });
}

/** Sets a stand-in's mode: `setDevMode(page, "Microphone", "sharp")`. */
export async function setDevMode(page: Page, group: string, mode: string): Promise<void> {
  const menu = await openDevMenu(page);
  await menu
    .getByRole("radiogroup", { name: group })
    .getByRole("radio", { name: mode, exact: true })
    .click();
  await menu.getByRole("button", { name: "Close" }).click();
  await expect(menu).toBeHidden();
}

export async function openPaywall(page: Page): Promise<void> {
  await openTab(page, "Practice");
  await getButton(page, "See Premium").click();
  await expect(getButton(page, "Restore purchase")).toBeVisible();
}
