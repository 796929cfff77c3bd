import { expect, type Locator, type Page } from "@playwright/test";

import { getButton, openTab } from "./app";

export const ROUND_LENGTH = 10;

export async function openCompanion(page: Page): Promise<void> {
  await openTab(page, "Practice");
  await getButton(page, /^Theory & Ear/).click();
}

export function getChoices(page: Page): Locator {
  return page.getByRole("group", { name: "Answers" }).getByRole("button");
}

/** Takes the first choice of each question from `firstIndex`, and returns how many were right. */
export async function answerWithFirstChoices(page: Page, firstIndex = 0): Promise<number> {
  let correctCount = 0;
  for (let index = firstIndex; index < ROUND_LENGTH; index++) {
    await getChoices(page).first().click();
    const feedback = page.getByRole("status").filter({ hasText: /That's right|Not quite/ });
    await expect(feedback).toBeVisible();
    if ((await feedback.innerText()).includes("That's right")) correctCount++;
    await getButton(page, /^(Next|See your score)$/).click();
  }
  return correctCount;
}
