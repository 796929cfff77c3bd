import { render, screen, userEvent } from "@testing-library/react-native";

import { App } from "@/src/App";
import { GUEST_ACCOUNT } from "@/src/domain/account";
import type { ProfileSettings } from "@/src/domain/records";
import { createAppServices, type Adapters } from "@/src/services/appServices";
import { writeEntitlement } from "@/src/services/billing/entitlementCache";
import type { AccountScope } from "@/src/storage/database";
import { saveProfile } from "@/src/storage/profiles";

import { NOW, TRUMPET_PROFILE } from "./fixtures";
import { stubServer, type Routes } from "./stubServer";
import { createTestAdapters } from "./testAdapters";

type Options = {
  /** Null starts the app as a fresh install. */
  profile?: ProfileSettings | null;
  isPremium?: boolean;
  adapters?: Partial<Adapters>;
  routes?: Routes;
  /** Stores rows before the app starts. */
  seed?: (scope: AccountScope) => Promise<unknown>;
};

const ACTIVE_ENTITLEMENT = {
  active: true,
  productId: "premium_monthly",
  expiresAt: null,
  checkedAt: NOW.toISOString(),
};

/** Renders the whole app for a guest, and returns the guest's scope for reading stored rows. */
export async function renderApp(options: Options = {}): Promise<AccountScope> {
  const { profile = TRUMPET_PROFILE, isPremium = false, routes = {}, seed } = options;
  stubServer(routes);
  const adapters = await createTestAdapters(options.adapters);
  const { auth, database } = await createAppServices(adapters);
  const scope = { database, accountId: GUEST_ACCOUNT.id };
  if (profile) {
    await auth.continueAsGuest();
    await saveProfile(scope, profile, NOW);
  }
  if (isPremium) await writeEntitlement(scope, ACTIVE_ENTITLEMENT, NOW);
  await seed?.(scope);
  render(<App adapters={adapters} />);
  await screen.findAllByRole("heading");
  return scope;
}

/** Waits for the control, then presses it. */
export async function pressControl(
  role: "button" | "tab" | "radio",
  name: string | RegExp,
): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}
