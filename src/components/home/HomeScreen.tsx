import { useNavigation } from "@react-navigation/native";
import Settings from "lucide-react-native/icons/settings";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/src/components/ui/IconButton";
import { Screen } from "@/src/components/ui/Screen";
import { TitleHeader } from "@/src/components/ui/TitleHeader";
import { getInstrument } from "@/src/domain/music/instruments";
import { useGreeting } from "@/src/hooks/useHomeSummary";
import { useProfile } from "@/src/hooks/useProfile";
import { useIsWide } from "@/src/theme/breakpoints";
import { spacing } from "@/src/theme/tokens";

import { LastScoreCard } from "./LastScoreCard";
import { NextLessonSection } from "./NextLessonSection";
import { PremiumBanner } from "./PremiumBanner";
import { TodayCard } from "./TodayCard";
import { UpcomingLessons } from "./UpcomingLessons";

export function HomeScreen() {
  const navigation = useNavigation();
  const { instrument, level } = useProfile();
  const greeting = useGreeting();
  const isWide = useIsWide();
  return (
    <Screen isWide>
      <View style={styles.header}>
        <TitleHeader overline={`${getInstrument(instrument).name} · ${level}`} title={greeting}>
          <IconButton
            icon={Settings}
            label="Settings"
            background="surface"
            onPress={() => navigation.navigate("Settings")}
          />
        </TitleHeader>
      </View>
      <NextLessonSection />
      <View style={[styles.cards, isWide && styles.cardRow]}>
        <View style={isWide && styles.cardColumn}>
          <LastScoreCard />
        </View>
        <View style={isWide && styles.cardColumn}>
          <TodayCard />
        </View>
      </View>
      <PremiumBanner />
      {isWide && <UpcomingLessons />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: -spacing.xs, marginBottom: -spacing.sm },
  cards: { gap: spacing.md },
  cardRow: { flexDirection: "row" },
  cardColumn: { flex: 1 },
});
