import { GUEST_ACCOUNT } from "@/src/domain/account";
import { createAppServices } from "@/src/services/appServices";
import { readEntitlement, writeEntitlement } from "@/src/services/billing/entitlementCache";
import { findSession, insertSession } from "@/src/storage/sessions";
import { getScope } from "@/src/testing/accounts";
import { buildSession, NOW } from "@/src/testing/fixtures";
import { createJsonResponse, stubServer } from "@/src/testing/stubServer";
import { createTestAdapters } from "@/src/testing/testAdapters";

const ACCOUNT = { id: "account-1", email: "player@example.com" };
const ENTITLEMENT = {
  active: true,
  productId: null,
  expiresAt: null,
  checkedAt: NOW.toISOString(),
};

const SIGN_IN_ROUTES = {
  "POST /auth/guest": () => createJsonResponse({ token: "guest-token" }),
  "POST /auth/email/verify": () => createJsonResponse({ token: "account-token", account: ACCOUNT }),
};

let routes;

beforeEach(() => {
  routes = { ...SIGN_IN_ROUTES };
  stubServer(routes);
});

const createRefusalHandler = (code) => () => createJsonResponse({ code, message: code }, 401);
const flushRequests = () => new Promise((resolve) => setTimeout(resolve, 20));

/** Starts a paying guest who has one session, and links the account unless `isGuest`. */
async function startPlayer({ isGuest = false } = {}) {
  const adapters = await createTestAdapters();
  const services = await createAppServices(adapters);
  await services.auth.continueAsGuest();
  await services.auth.ensureToken();
  await writeEntitlement(getScope(services), ENTITLEMENT, NOW);
  await insertSession(getScope(services), buildSession(), NOW);
  if (!isGuest) await services.auth.signInWithCode(ACCOUNT.email, "123456");
  return { ...services, adapters, scope: getScope(services) };
}

async function reinstallApp({ tokenStore }) {
  const { auth } = await createAppServices(await createTestAdapters({ tokenStore }));
  await auth.continueAsGuest();
  return auth.state.getState();
}

test("linking carries the guest's rows and cached entitlement", async () => {
  const { scope } = await startPlayer();

  expect(scope.accountId).toBe(ACCOUNT.id);
  expect(await findSession(scope, "session-1")).not.toBeNull();
  expect(await readEntitlement(scope, NOW)).toMatchObject({ active: true });
});

test("a refused token signs out and locks premium, and keeps the rows", async () => {
  const { api, auth, scope } = await startPlayer();
  routes["GET /entitlement"] = createRefusalHandler("invalid_token");

  await api.GET("/entitlement");

  expect(auth.state.getState()).toEqual({ account: null, token: null, refusal: "invalid_token" });
  expect(await readEntitlement(scope, NOW)).toBeNull();
  expect(await findSession(scope, "session-1")).not.toBeNull();
});

test.each(["invalid_token", "account_deleted"])(
  "%s for a guest ends only premium",
  async (code) => {
    const { api, auth, scope } = await startPlayer({ isGuest: true });
    routes["GET /entitlement"] = createRefusalHandler(code);

    await api.GET("/entitlement");

    expect(auth.state.getState()).toMatchObject({ account: GUEST_ACCOUNT, token: null });
    expect(await readEntitlement(scope, NOW)).toBeNull();
    expect(await findSession(scope, "session-1")).not.toBeNull();
  },
);

test("a proxy's 401 changes nothing", async () => {
  const { api, auth } = await startPlayer();
  routes["GET /entitlement"] = () => new Response("Log in to Wi-Fi", { status: 401 });

  await api.GET("/entitlement");

  expect(auth.state.getState().account).toEqual(ACCOUNT);
});

test("a late refusal of the guest's token does not sign out the linked account", async () => {
  const { api, auth } = await startPlayer({ isGuest: true });
  routes["GET /entitlement"] = async () => {
    await auth.signInWithCode(ACCOUNT.email, "123456");
    return createRefusalHandler("invalid_token")();
  };

  await api.GET("/entitlement");

  expect(auth.state.getState().account).toEqual(ACCOUNT);
});

test("the token of an offline sign-out is revoked at the next start", async () => {
  const { adapters, auth } = await startPlayer();
  await auth.signOut();
  await flushRequests();
  const revokeToken = jest.fn(() => new Response(null, { status: 204 }));
  routes["POST /auth/sign-out"] = revokeToken;

  await createAppServices(adapters);
  await flushRequests();

  expect(revokeToken.mock.calls[0][0].headers.get("Authorization")).toBe("Bearer account-token");
  expect(await adapters.tokenStore.read("account")).toBeNull();
});

test("an account's token that outlived an uninstall is not used by a guest", async () => {
  expect((await reinstallApp(await startPlayer())).token).toBeNull();
});

test("a guest's token that outlived an uninstall is used again", async () => {
  expect((await reinstallApp(await startPlayer({ isGuest: true }))).token).toBe("guest-token");
});

test("a database restored without its token starts on Welcome, with an explanation", async () => {
  const { adapters } = await startPlayer();
  await adapters.tokenStore.write("account", null);

  const { auth } = await createAppServices(adapters);

  expect(auth.state.getState()).toMatchObject({ account: null, refusal: "invalid_token" });
});

test("a deletion whose first response was lost finishes on the retry", async () => {
  const { auth, scope } = await startPlayer();
  routes["DELETE /account"] = createRefusalHandler("account_deleted");

  await auth.deleteAccount();

  expect(await findSession(scope, "session-1")).toBeNull();
});

test("a deletion with a refused token fails and erases nothing", async () => {
  const { auth, scope } = await startPlayer();
  routes["DELETE /account"] = createRefusalHandler("invalid_token");

  await expect(auth.deleteAccount()).rejects.toMatchObject({ code: "invalid_token" });

  expect(await findSession(scope, "session-1")).not.toBeNull();
});
