import { expect, type Locator, type Page } from "@playwright/test";

import { getButton, getRadio, openTab } from "./app";

export type LogEntry = { minutes: number | string; type?: string; note?: string; date?: string };

/** Fills the fields of the open Manual Log that `entry` names. */
export async function fillLog(page: Page, { minutes, type, note, date }: LogEntry): Promise<void> {
  if (date) await page.getByLabel("Date", { exact: true }).fill(date);
  await page.getByRole("textbox", { name: "Minutes" }).fill(String(minutes));
  if (type) await getRadio(page, type).click();
  if (note) await page.getByRole("textbox", { name: "Note" }).fill(note);
}

export async function saveLog(page: Page): Promise<void> {
  await getButton(page, "Save").click();
  await expect(page.getByRole("textbox", { name: "Minutes" })).toBeHidden();
}

/** Logs a session from the Progress tab, and ends there. The type defaults to repertoire. */
export async function logPractice(page: Page, entry: LogEntry): Promise<void> {
  await openTab(page, "Progress");
  await getButton(page, "Log practice").click();
  await fillLog(page, { type: "Repertoire", ...entry });
  await saveLog(page);
}

/** The total above the chart of minutes, such as "25 min" or "1 h 5 min". */
export function getPracticeTotal(page: Page): Locator {
  return page.getByTestId("practice-total");
}

/** `description` starts the row's label: "Repertoire, 25 min" or "C major scale, 1 min". */
export function getSessionButton(
  page: Page,
  action: "Edit" | "Delete",
  description: string,
): Locator {
  return getButton(page, new RegExp(`^${action} ${description}`));
}
