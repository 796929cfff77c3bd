import { StyleSheet, View } from "react-native";

import { SignInOptions } from "@/src/components/sign-in/SignInOptions";
import { Banner } from "@/src/components/ui/Banner";
import { Button } from "@/src/components/ui/Button";
import { Screen } from "@/src/components/ui/Screen";
import { Text } from "@/src/components/ui/Text";
import { useGuestEntry, useRefusal } from "@/src/hooks/useAuth";
import { brandColors } from "@/src/theme/palette";
import { spacing } from "@/src/theme/tokens";

import { WelcomeArt } from "./WelcomeArt";

const REFUSAL_MESSAGES = {
  invalid_token: "You've been signed out. Sign in again to carry on: your practice is safe.",
  account_deleted: "Your account and practice history have been deleted.",
};

export function WelcomeScreen() {
  const refusal = useRefusal();
  const guestEntry = useGuestEntry();
  return (
    <Screen heroColor={brandColors.background}>
      <WelcomeArt />
      <View style={styles.titles}>
        <Text role="heading" variant="display" color="onHero">
          Windway
        </Text>
        <Text style={styles.tagline}>
          Play a scale. See every note.{"\n"}Know what to practise next.
        </Text>
      </View>
      {refusal && <Banner message={REFUSAL_MESSAGES[refusal]} />}
      {guestEntry.isError && <Banner variant="error" message="Couldn't start. Please try again." />}
      <SignInOptions isOnHero />
      <Button label="Continue as guest" variant="heroPlain" onPress={() => guestEntry.mutate()} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  titles: { gap: spacing.xs, marginBottom: spacing.lg },
  tagline: { color: brandColors.textMuted, fontSize: 18, lineHeight: 26 },
});
