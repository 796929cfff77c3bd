import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";
import { StyleSheet } from "react-native";
import { create } from "zustand";

import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import type { ApiClient } from "@/src/services/api/client";
import type { IdentityProvider } from "@/src/services/auth/identityProvider";
import { radii, sizes } from "@/src/theme/tokens";

import { postDevRoute } from "./devRoutes";

export const LOGIN_MODES = ["succeed", "cancel", "fail"] as const;

type TestLogin = { email: string; mode: (typeof LOGIN_MODES)[number] };
type IssuedToken = { idToken: string; authorizationCode: string };

/** The identity that the stand-ins for Apple and Google vouch for, and how they answer. */
export const useTestLogin = create<TestLogin>(() => ({
  email: "player@example.com",
  mode: "succeed",
}));

const BUTTON_STYLES = {
  apple: { label: "Apple", backgroundColor: "#000000", color: "#FFFFFF" },
  google: { label: "Google", backgroundColor: "#FFFFFF", color: "#1F1F1F" },
};

function createTestProvider(api: ApiClient, id: IdentityProvider["id"]): IdentityProvider {
  const { label, backgroundColor, color } = BUTTON_STYLES[id];
  return {
    id,
    Button: ({ onPress }) => (
      <Touchable onPress={onPress} style={[styles.button, { backgroundColor }]}>
        <Text variant="strong" style={{ color }}>
          {label}
        </Text>
      </Touchable>
    ),
    async requestCredential() {
      const { email, mode } = useTestLogin.getState();
      if (mode === "cancel") return null;
      if (mode === "fail") throw new Error('The test login is in mode "fail"');
      const nonce = randomUUID();
      const { idToken, authorizationCode } = await postDevRoute<IssuedToken>(api, "/dev/id-token", {
        provider: id,
        email,
        nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
      });
      return id === "apple"
        ? { provider: id, idToken, authorizationCode, nonce }
        : { provider: id, idToken };
    },
  };
}

/** Stand-ins whose ID tokens the server's dev entry signs, and then verifies as it would real ones. */
export function createTestProviders(api: ApiClient): IdentityProvider[] {
  return [createTestProvider(api, "apple"), createTestProvider(api, "google")];
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
  },
});
