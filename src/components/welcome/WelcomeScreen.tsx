import { useMutation } from "@tanstack/react-query";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/src/components/ui/Banner";
import { Button } from "@/src/components/ui/Button";
import { Screen } from "@/src/components/ui/Screen";
import { Text } from "@/src/components/ui/Text";
import { useServices } from "@/src/hooks/useServices";
import { brandColors } from "@/src/theme/palette";
import { spacing } from "@/src/theme/tokens";

import { WelcomeArt } from "./WelcomeArt";

export function WelcomeScreen() {
  const { auth } = useServices();
  const guestEntry = useMutation({ mutationFn: () => auth.continueAsGuest() });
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
      {guestEntry.isError && <Banner variant="error" message="Couldn't start. Please try again." />}
      <Button label="Continue as guest" variant="heroPlain" onPress={() => guestEntry.mutate()} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  titles: { gap: spacing.xs, marginBottom: spacing.lg },
  tagline: { color: brandColors.textMuted, fontSize: 18, lineHeight: 26 },
});
