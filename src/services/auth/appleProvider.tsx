import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from "expo-apple-authentication";
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";
import { StyleSheet, useColorScheme } from "react-native";

import {
  PROVIDER_BUTTON_HEIGHT,
  type IdentityProvider,
  type ProviderCredential,
} from "./identityProvider";

const CANCELLED_ERROR_CODE = "ERR_REQUEST_CANCELED";
const CORNER_RADIUS = 16;

type Props = { onPress: () => void };

function AppleButton({ onPress }: Props) {
  const { BLACK, WHITE } = AppleAuthenticationButtonStyle;
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={useColorScheme() === "dark" ? WHITE : BLACK}
      cornerRadius={CORNER_RADIUS}
      onPress={onPress}
      style={styles.button}
    />
  );
}

/** Apple signs the nonce's digest, so only the holder of the nonce can use the token. */
async function requestCredential(): Promise<ProviderCredential | null> {
  const nonce = randomUUID();
  try {
    const { identityToken, authorizationCode } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.EMAIL],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    });
    // signInAsync rejects when either of these is missing.
    return {
      provider: "apple",
      idToken: identityToken!,
      authorizationCode: authorizationCode!,
      nonce,
    };
  } catch (error) {
    if ((error as { code?: string }).code === CANCELLED_ERROR_CODE) return null;
    throw error;
  }
}

export const appleProvider: IdentityProvider = {
  id: "apple",
  Button: AppleButton,
  requestCredential,
};

const styles = StyleSheet.create({
  button: { width: "100%", height: PROVIDER_BUTTON_HEIGHT },
});
