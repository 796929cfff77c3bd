import { useNavigation } from "@react-navigation/native";
import Mail from "lucide-react-native/icons/mail";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/src/components/ui/Banner";
import { Button } from "@/src/components/ui/Button";
import { Row } from "@/src/components/ui/Row";
import { useIdentityProviders, useProviderSignIn } from "@/src/hooks/useAuth";
import { spacing } from "@/src/theme/tokens";

import { getSignInErrorMessage } from "./signInErrors";

/** The narrowest that Apple allows its button to be. */
const PROVIDER_MIN_WIDTH = 140;

type Props = { isOnHero?: boolean };

/** Email, and the providers that are available. */
export function SignInOptions({ isOnHero }: Props) {
  const navigation = useNavigation();
  const providers = useIdentityProviders();
  const signIn = useProviderSignIn();
  return (
    <View style={styles.options}>
      {signIn.error && <Banner variant="error" message={getSignInErrorMessage(signIn.error)} />}
      <Button
        label={signIn.isPending ? "Signing in…" : "Continue with email"}
        icon={Mail}
        variant={isOnHero ? "heroPrimary" : "primary"}
        isLoading={signIn.isPending}
        onPress={() => navigation.navigate("EmailSignIn")}
      />
      {providers.length > 0 && (
        <Row style={styles.providers}>
          {providers.map((provider) => (
            <View key={provider.id} style={styles.provider}>
              <provider.Button onPress={() => !signIn.isPending && signIn.mutate(provider)} />
            </View>
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.md },
  providers: { flexWrap: "wrap", rowGap: spacing.md },
  provider: { flexGrow: 1, flexBasis: PROVIDER_MIN_WIDTH },
});
