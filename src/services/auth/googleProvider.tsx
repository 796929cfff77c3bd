import { GoogleSignin, GoogleSigninButton } from "@react-native-google-signin/google-signin";
import { StyleSheet } from "react-native";

import { PROVIDER_BUTTON_HEIGHT, type IdentityProvider } from "./identityProvider";

type Props = { onPress: () => void };

function GoogleButton({ onPress }: Props) {
  return <GoogleSigninButton color="light" onPress={onPress} style={styles.button} />;
}

/** `webClientId` becomes the audience of the ID token. Android ignores `iosClientId`. */
export function createGoogleProvider(webClientId: string, iosClientId?: string): IdentityProvider {
  return {
    id: "google",
    Button: GoogleButton,
    async requestCredential() {
      GoogleSignin.configure({ webClientId, iosClientId });
      await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
      const response = await GoogleSignin.signIn();
      if (response.type === "cancelled") return null;
      // Otherwise Android picks the same Google account next time, without asking.
      await GoogleSignin.signOut();
      const { idToken } = response.data;
      if (!idToken) throw new Error(`Google returned no idToken for webClientId "${webClientId}"`);
      return { provider: "google", idToken };
    },
  };
}

const styles = StyleSheet.create({
  button: { width: "100%", height: PROVIDER_BUTTON_HEIGHT },
});
