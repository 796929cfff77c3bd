import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

const OUTPUT_DIRECTORY = "artifacts/screenshots";
const MINIMUM_TARGET_SIZE = 44;
/** Covers the longest animation, and a layout pass after a resize. */
const SETTLE_MS = 800;

type Variant = {
  name: string;
  width: number;
  height: number;
  colorScheme: "light" | "dark";
  fontScale?: number;
};

const PHONE = { width: 390, height: 844 };
const BASE_VARIANT: Variant = { name: "390-light", ...PHONE, colorScheme: "light" };
const VARIANTS: Variant[] = [
  BASE_VARIANT,
  { name: "390-dark", ...PHONE, colorScheme: "dark" },
  { name: "320-light", width: 320, height: 640, colorScheme: "light" },
  { name: "320-dark", width: 320, height: 640, colorScheme: "dark" },
  { name: "800-light", width: 800, height: 1100, colorScheme: "light" },
  { name: "800-dark", width: 800, height: 1100, colorScheme: "dark" },
  { name: "landscape", width: 844, height: 390, colorScheme: "light" },
  { name: "large-text", ...PHONE, colorScheme: "light", fontScale: 2 },
];

/** `SCREEN_VARIANTS` is a comma-separated list of names. It defaults to all of them. */
function listVariants(): Variant[] {
  const names = process.env.SCREEN_VARIANTS?.split(",");
  return VARIANTS.filter(({ name }) => names?.includes(name) ?? true);
}

/** Enlarges text as a phone's font scale does, with the limits of the app's `Text` component. */
function scaleText(page: Page, fontScale: number): Promise<void> {
  return page.evaluate((scale) => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea')) {
      const computed = getComputedStyle(element);
      element.dataset.textSize ??= `${parseFloat(computed.fontSize)},${parseFloat(computed.lineHeight)}`;
      const [fontSize, lineHeight] = element.dataset.textSize.split(",").map(Number);
      const sizeLimit = fontSize >= 26 ? 1.4 : 2;
      const factor = Math.min(scale, element.closest('[role="tab"]') ? 1.2 : sizeLimit);
      element.style.fontSize = `${fontSize * factor}px`;
      element.style.lineHeight = `${lineHeight * factor}px`;
    }
  }, fontScale);
}

async function applyVariant(page: Page, { width, height, colorScheme }: Variant): Promise<void> {
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme });
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  // Both rules are about a web page's keyboard focus, which a phone's screens do not have.
  const { violations } = await new AxeBuilder({ page })
    .disableRules(["scrollable-region-focusable", "aria-hidden-focus"])
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 80)} ${node.failureSummary}`),
    );
}

function listSmallTargets(page: Page): Promise<string[]> {
  const controls = page.locator(
    '[role="button"], [role="radio"], [role="tab"], [role="link"], input, textarea',
  );
  return controls.filter({ visible: true }).evaluateAll(
    (elements: HTMLElement[], minimumSize) =>
      elements
        .filter((element) => element.isConnected)
        .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minimumSize)
        .map((element) => element.ariaLabel ?? element.innerText),
    MINIMUM_TARGET_SIZE,
  );
}

/** Saves the current state in each variant, and checks it with axe and for small touch targets. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await page.addStyleTag({ content: '[data-testid="dev-menu-handle"] { display: none }' });
  for (const variant of listVariants()) {
    await applyVariant(page, variant);
    await page.waitForTimeout(SETTLE_MS);
    if (variant.fontScale) await scaleText(page, variant.fontScale);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${variant.name}.png` });
    if (variant.fontScale) await scaleText(page, 1);
    expect.soft(await listSmallTargets(page), `${name} ${variant.name}`).toEqual([]);
    if (variant.name.startsWith("390")) {
      expect.soft(await listSeriousViolations(page), `${name} ${variant.name}`).toEqual([]);
    }
  }
  await applyVariant(page, BASE_VARIANT);
}
