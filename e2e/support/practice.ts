import { expect, type Locator, type Page } from "@playwright/test";

import { getButton, getRadio, openTab, setDevMode, startAsPremiumGuest, type Player } from "./app";

const RECORDING_TIMEOUT_MS = 45_000;

/** Starts as a premium guest on the Practice tab, with a synthesized microphone. */
export async function startPractising(
  page: Page,
  microphoneMode: string,
  player?: Player,
): Promise<void> {
  await startAsPremiumGuest(page, player);
  await setDevMode(page, "Microphone", microphoneMode);
  await openTab(page, "Practice");
}

/** Opens the Scale screen with eighth notes, which halves the time that a recording takes. */
export async function openShortScale(page: Page): Promise<void> {
  await getButton(page, /^Scale/).click();
  await getRadio(page, "Eighth").click();
}

export async function waitForResult(page: Page): Promise<void> {
  await expect(getButton(page, "Done")).toBeVisible({ timeout: RECORDING_TIMEOUT_MS });
}

export async function recordToResult(page: Page): Promise<void> {
  await getButton(page, "Record").click();
  await waitForResult(page);
}

/** Reads a score on Result: `readScore(page, "Pitch")`. */
export async function readScore(page: Page, label: string): Promise<number> {
  const score = page.getByRole("img", { name: new RegExp(`^${label} \\d+`) });
  return Number((await score.getAttribute("aria-label"))?.match(/\d+/)?.[0]);
}

/** Taps the centre of a decorative element, which passes the touch to the control over it. */
export async function tapAt(page: Page, element: Locator): Promise<void> {
  await element.evaluate((node) => node.scrollIntoView({ block: "center" }));
  const box = await element.boundingBox();
  if (!box) throw new Error("element is not visible");
  await page.mouse.click(box.x + box.width / 2, box.y + box.height / 2, { delay: 100 });
}
