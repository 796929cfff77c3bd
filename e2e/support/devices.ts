import "@/scripts/registerSqlImports";

import { randomUUID } from "node:crypto";

import { TEST_API_PORT } from "@/scripts/serverEnvironment";
import { createAppServices, type Adapters, type AppServices } from "@/src/services/appServices";
import { systemClock } from "@/src/services/clock";
import { signInAs } from "@/src/testing/accounts";
import { createTestAdapters } from "@/src/testing/testAdapters";

/** The server of `npm run dev` listens on 8000. */
export const API_URL =
  process.env.E2E_API_URL ?? `http://127.0.0.1:${process.env.E2E_APP_URL ? 8000 : TEST_API_PORT}`;

export function createEmail(): string {
  return `player-${randomUUID().slice(0, 13)}@example.com`;
}

/** The app's services in Node, on an in-memory database, against the real server. */
export async function createDevice(overrides: Partial<Adapters> = {}): Promise<AppServices> {
  return createAppServices(
    await createTestAdapters({ apiBaseUrl: API_URL, clock: systemClock, ...overrides }),
  );
}

export async function createSignedInDevice(
  email: string,
  overrides: Partial<Adapters> = {},
): Promise<AppServices> {
  const device = await createDevice(overrides);
  await signInAs(device, email);
  return device;
}
