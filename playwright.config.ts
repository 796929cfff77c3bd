import { defineConfig, type PlaywrightTestConfig } from "@playwright/test";

import { getChromiumOptions } from "./scripts/chromium";
import {
  getServerPython,
  getTestDatabaseUrl,
  TEST_API_PORT,
  TEST_SERVER_ARGS,
} from "./scripts/serverEnvironment";

const APP_PORT = 8181;
const PREVIEW_DIRECTORY = "../artifacts/preview";

const testServers: PlaywrightTestConfig["webServer"] = [
  {
    name: "server",
    command: `"${getServerPython()}" -m dev ${TEST_SERVER_ARGS.join(" ")}`,
    cwd: "server",
    env: { DATABASE_URL: getTestDatabaseUrl("e2e") },
    url: `http://127.0.0.1:${TEST_API_PORT}/health`,
    timeout: 120_000,
  },
  {
    name: "preview",
    command:
      `npx expo export --platform web --dev --output-dir ${PREVIEW_DIRECTORY}` +
      ` && npx serve ${PREVIEW_DIRECTORY} --no-clipboard --no-request-logging --listen tcp://127.0.0.1:${APP_PORT}`,
    cwd: "dev",
    env: { API_PORT: String(TEST_API_PORT), NO_UPDATE_CHECK: "1" },
    url: `http://127.0.0.1:${APP_PORT}`,
    timeout: 600_000,
  },
];

export default defineConfig({
  testDir: "e2e",
  outputDir: "artifacts/e2e",
  fullyParallel: true,
  workers: 2,
  forbidOnly: !!process.env.CI,
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    // E2E_APP_URL points the tests at a running `npm run dev` instead of at servers of their own.
    baseURL: process.env.E2E_APP_URL ?? `http://127.0.0.1:${APP_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: getChromiumOptions(),
  },
  projects: [
    { name: "flows", testMatch: "*.spec.ts" },
    { name: "screens", testMatch: "*.screens.ts", timeout: 600_000 },
  ],
  webServer: process.env.E2E_APP_URL ? [] : testServers,
});
