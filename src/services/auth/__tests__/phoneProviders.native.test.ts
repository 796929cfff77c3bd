import { GoogleSignin } from "@react-native-google-signin/google-signin";
import { signInAsync } from "expo-apple-authentication";
import { Platform } from "react-native";

import { getAppConfig } from "@/src/services/config";

import { appleProvider } from "../appleProvider";
import { createGoogleProvider } from "../googleProvider";
import { createPhoneIdentityProviders } from "../phoneProviders";

jest.mock("@/src/services/config");
jest.mock("expo-apple-authentication", () => ({
  ...jest.requireActual("expo-apple-authentication"),
  signInAsync: jest.fn(),
}));
jest.mock("expo-crypto", () => ({
  CryptoDigestAlgorithm: { SHA256: "SHA-256" },
  randomUUID: () => "raw-nonce",
  digestStringAsync: async (algorithm, text) => `${algorithm} of ${text}`,
}));

test.each([
  [{}, { ios: ["apple"], android: [] }],
  [{ googleWebClientId: "web" }, { ios: ["apple"], android: ["google"] }],
  [
    { googleWebClientId: "web", googleIosClientId: "ios" },
    { ios: ["apple", "google"], android: ["google"] },
  ],
])("the configuration %j offers %j", (config, expectedIds) => {
  jest.mocked(getAppConfig).mockReturnValue(config);

  expect(createPhoneIdentityProviders().map(({ id }) => id)).toEqual(expectedIds[Platform.OS]);
});

test("Apple gets the nonce's digest, and the server gets the nonce", async () => {
  jest.mocked(signInAsync).mockResolvedValue({ identityToken: "jwt", authorizationCode: "code" });

  const credential = await appleProvider.requestCredential();

  expect(signInAsync).toHaveBeenCalledWith(
    expect.objectContaining({ nonce: "SHA-256 of raw-nonce" }),
  );
  expect(credential).toEqual({
    provider: "apple",
    idToken: "jwt",
    authorizationCode: "code",
    nonce: "raw-nonce",
  });
});

test("closing Apple's sheet gives no credential", async () => {
  jest.mocked(signInAsync).mockRejectedValue({ code: "ERR_REQUEST_CANCELED" });

  expect(await appleProvider.requestCredential()).toBeNull();
});

test("Google's ID token becomes the credential", async () => {
  jest
    .spyOn(GoogleSignin, "signIn")
    .mockResolvedValue({ type: "success", data: { idToken: "jwt" } });

  expect(await createGoogleProvider("web").requestCredential()).toEqual({
    provider: "google",
    idToken: "jwt",
  });
});

test("closing Google's sheet gives no credential", async () => {
  jest.spyOn(GoogleSignin, "signIn").mockResolvedValue({ type: "cancelled", data: null });

  expect(await createGoogleProvider("web").requestCredential()).toBeNull();
});
