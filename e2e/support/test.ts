import { test as baseTest, expect, type Page } from "@playwright/test";

/** Keeps Metro's live reload from restarting the app during a test. */
export async function disableLiveReload(page: Page): Promise<void> {
  await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
}

/** Playwright's `test`, which also fails on an uncaught error in the app. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on("pageerror", (error) => errors.push(error.message));
    await disableLiveReload(page);
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export { expect };
