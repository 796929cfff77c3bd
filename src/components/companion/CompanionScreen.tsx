import { StyleSheet } from "react-native";

import { Button } from "@/src/components/ui/Button";
import { Card } from "@/src/components/ui/Card";
import { NavigationHeader } from "@/src/components/ui/NavigationHeader";
import { Screen } from "@/src/components/ui/Screen";
import { StaffLines } from "@/src/components/ui/StaffLines";
import { Text } from "@/src/components/ui/Text";
import { DRILL_KINDS } from "@/src/domain/drills/types";
import { useDrillBests } from "@/src/hooks/useDrillRound";
import { usePremium } from "@/src/hooks/useEntitlement";
import { useProfile } from "@/src/hooks/useProfile";
import type { ScreenProps } from "@/src/navigation/routes";
import { spacing } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

import { DrillCard } from "./DrillCard";

export function CompanionScreen({ navigation }: ScreenProps<"Companion">) {
  const { colors } = useTheme();
  const { instrument, level } = useProfile();
  const { isPremium } = usePremium();
  const { data: bests } = useDrillBests();
  const openPaywall = () => navigation.navigate("Paywall");
  return (
    <Screen
      header={<NavigationHeader title="Theory & Ear" />}
      footer={!isPremium && <Button label="Unlock with Premium" onPress={openPaywall} />}
    >
      <Card background="hero" style={styles.intro}>
        <StaffLines color={colors.onHero} style={styles.lines} />
        <Text role="heading" variant="headline" color="onHero">
          Read it, hear it, sing it
        </Text>
        <Text color="onHero">
          Rounds of ten, set for {level} {instrument}. They work offline and count towards your
          daily target.
        </Text>
      </Card>
      {DRILL_KINDS.map((kind) => (
        <DrillCard
          key={kind}
          kind={kind}
          best={bests?.[kind]}
          isLocked={!isPremium}
          onPress={isPremium ? () => navigation.navigate("Drill", { kind }) : openPaywall}
        />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.xs, padding: spacing.gutter, paddingTop: 84 },
  lines: { top: 4, height: 80 },
});
