import type { Page } from "@playwright/test";

import { getButton, openTab, startAsGuest } from "./support/app";
import { expect, test } from "./support/test";

type MetroModule = { isInitialized: boolean; verboseName: string };
type MetroGlobal = { __r: { getModules(): Map<number, MetroModule> } };

/** Reads the module registry that Metro exposes in a development bundle. */
function isVexFlowEvaluated(page: Page): Promise<boolean> {
  return page.evaluate(() =>
    [...(globalThis as unknown as MetroGlobal).__r.getModules().values()].some(
      ({ isInitialized, verboseName }) =>
        isInitialized && verboseName.includes("node_modules/vexflow/"),
    ),
  );
}

test("VexFlow is not evaluated until a screen shows notation", async ({ page }) => {
  await startAsGuest(page);
  expect(await isVexFlowEvaluated(page)).toBe(false);

  await openTab(page, "Practice");
  await getButton(page, /^Scale/).click();

  await expect.poll(() => isVexFlowEvaluated(page)).toBe(true);
});
