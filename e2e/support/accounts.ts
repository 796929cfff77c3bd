import "@/scripts/registerSqlImports";

import { expect, type Page } from "@playwright/test";

import { getLocalDate } from "@/src/domain/time";
import type { AppServices } from "@/src/services/appServices";
import { saveProfile } from "@/src/storage/profiles";
import { insertSession, type NewSession } from "@/src/storage/sessions";
import { getScope, syncOnce } from "@/src/testing/accounts";
import { buildSession, TRUMPET_PROFILE } from "@/src/testing/fixtures";

import { completeSetup, getButton, getText, openDevMenu, openTab, type Player } from "./app";
import { API_URL, createEmail, createSignedInDevice } from "./devices";
import { readSnapshot, type Snapshot } from "./snapshot";

/** Waits for the `messageCount`th message to `email` in the server's SMTP inbox. */
export async function readCode(email: string, messageCount = 1): Promise<string> {
  let message = { code: "", messageCount: 0 };
  await expect(async () => {
    const response = await fetch(`${API_URL}/dev/inbox?email=${encodeURIComponent(email)}`);
    message = await response.json();
    expect(message.messageCount).toBe(messageCount);
  }).toPass({ timeout: 30_000, intervals: [250] });
  return message.code;
}

export async function requestCode(page: Page, email: string): Promise<void> {
  await getButton(page, "Continue with email").click();
  await page.getByRole("textbox", { name: "Email address" }).fill(email);
  await getButton(page, "Send code").click();
  await expect(getText(page, "Check your email")).toBeVisible();
}

export async function enterCode(page: Page, code: string): Promise<void> {
  await page.getByRole("textbox", { name: "Code" }).fill(code);
}

/** Signs in from Welcome or from Link an account. */
export async function signInWith(
  page: Page,
  provider: "Apple" | "Google",
  email: string,
): Promise<void> {
  const menu = await openDevMenu(page);
  await menu.getByRole("textbox", { name: "Test login" }).fill(email);
  await menu.getByRole("button", { name: "Close" }).click();
  await expect(menu).toBeHidden();
  await getButton(page, provider).click();
  await expect(getButton(page, provider)).toBeHidden();
}

/** Creates an account, completes Setup and returns the account's email address. */
export async function startSignedIn(page: Page, player: Player = {}): Promise<string> {
  const email = createEmail();
  await page.goto("/");
  await signInWith(page, "Google", email);
  await completeSetup(page, player);
  return email;
}

export async function openSettings(page: Page): Promise<void> {
  await openTab(page, "Home");
  await getButton(page, "Settings").click();
  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
}

/** Presses a row of Settings, then the button of its confirmation. */
export async function confirmAction(page: Page, row: string, confirmation: string): Promise<void> {
  await getButton(page, row).click();
  await page.getByRole("dialog").getByRole("button", { name: confirmation }).click();
}

export async function signOut(page: Page): Promise<void> {
  await openSettings(page);
  await confirmAction(page, "Sign out", "Sign out");
  await expect(getButton(page, "Continue as guest")).toBeVisible();
}

/** Returns what a new device would pull for `email`. */
export async function readServerRows(email: string): Promise<Snapshot> {
  const device = await createSignedInDevice(email);
  await syncOnce(device);
  return readSnapshot(getScope(device));
}

export async function listServerMinutes(email: string): Promise<number[]> {
  return (await readServerRows(email)).sessions.map(({ minutes }) => minutes);
}

/** Creates a horn player's account that holds `sessions`, and returns its email and device. */
export async function createAccount(
  sessions: NewSession[],
): Promise<{ email: string; device: AppServices }> {
  const email = createEmail();
  const device = await createSignedInDevice(email);
  const scope = getScope(device);
  await saveProfile(
    scope,
    { ...TRUMPET_PROFILE, instrument: "horn", transposition: "horn" },
    new Date(),
  );
  for (const session of sessions) await insertSession(scope, session, new Date());
  await syncOnce(device);
  return { email, device };
}

export function buildTodaySession(overrides: Partial<NewSession> = {}): NewSession {
  const now = new Date();
  return buildSession({ date: getLocalDate(now), startedAt: now.toISOString(), ...overrides });
}
