import type { Locator, Page } from "@playwright/test";

import { getButton, openTab, setDevMode } from "./app";

export function getQuestionInput(page: Page): Locator {
  return page.getByRole("textbox", { name: "Your question" });
}

export function getLastReply(page: Page): Locator {
  return page.getByTestId("coach-reply").last();
}

export async function askCoach(page: Page, text: string): Promise<void> {
  await openTab(page, "Coach");
  await getQuestionInput(page).fill(text);
  await getButton(page, "Send").click();
}

export async function setCoachMode(page: Page, mode: string): Promise<void> {
  const response = page.waitForResponse("**/dev/coach");
  await setDevMode(page, "Coach", mode);
  await response;
}

/** Makes the server's quota route report that today's questions are used. */
export async function stubUsedQuota(page: Page): Promise<void> {
  await page.route("**/coach/quota", async (route) => {
    const json = { remainingCount: 0, resetsAt: "2027-03-11T00:00:00.000Z" };
    await route.fulfill({ response: await route.fetch(), json });
  });
}
