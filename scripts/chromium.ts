import type { LaunchOptions } from "@playwright/test";
import which from "which";

/** Returns Playwright launch options for the Chromium at `CHROMIUM_PATH`, or else on `PATH`. */
export function getChromiumOptions(): LaunchOptions {
  const executablePath = which.sync(process.env.CHROMIUM_PATH ?? "chromium", { nothrow: true });
  if (!executablePath) {
    throw new Error("Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.");
  }
  return { executablePath, args: ["--autoplay-policy=no-user-gesture-required"] };
}
