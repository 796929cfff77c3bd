import { useNavigation } from "@react-navigation/native";
import Ear from "lucide-react-native/icons/ear";
import Gauge from "lucide-react-native/icons/gauge";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/src/components/ui/Badge";
import { Banner } from "@/src/components/ui/Banner";
import { Card } from "@/src/components/ui/Card";
import { IconBadge } from "@/src/components/ui/IconBadge";
import { ListRow } from "@/src/components/ui/ListRow";
import { Screen } from "@/src/components/ui/Screen";
import { Skeleton } from "@/src/components/ui/Skeleton";
import { TitleHeader } from "@/src/components/ui/TitleHeader";
import { usePremium } from "@/src/hooks/useEntitlement";
import { useLastLongTone, useLastScale } from "@/src/hooks/useLastExercise";
import { useProfile } from "@/src/hooks/useProfile";
import { useHasLargeText } from "@/src/theme/breakpoints";
import { spacing } from "@/src/theme/tokens";

import { ExerciseTile } from "./ExerciseTile";
import { RecentScores } from "./RecentScores";

const TILE_HEIGHT = 202;

export function PracticeScreen() {
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const { transposition } = useProfile();
  const { isPremium, isLoading } = usePremium();
  const isLocked = !isPremium && !isLoading;
  const scale = useLastScale(transposition).exercise;
  const longTone = useLastLongTone(transposition).exercise;

  return (
    <Screen header={<TitleHeader title="Practice" />}>
      {scale && longTone ? (
        <View style={[styles.tiles, !hasLargeText && styles.tileRow]}>
          <ExerciseTile
            title="Scale"
            exercise={scale}
            onPress={() => navigation.navigate("Scale")}
          />
          <ExerciseTile
            title="Long Tone"
            exercise={longTone}
            onPress={() => navigation.navigate("LongTone")}
          />
        </View>
      ) : (
        <Skeleton height={TILE_HEIGHT} />
      )}
      {isLocked && (
        <Banner
          message="Premium scores your playing."
          action={{ label: "See Premium", onPress: () => navigation.navigate("Paywall") }}
        />
      )}
      <Card isFlush>
        <ListRow
          title="Tuner"
          subtitle="Check a note, or match a tone"
          leading={<IconBadge icon={Gauge} />}
          onPress={() => navigation.navigate("Tuner")}
        />
        <ListRow
          title="Manual Log"
          subtitle="Add a rehearsal or other practice"
          leading={<IconBadge icon={NotebookPen} />}
          onPress={() => navigation.navigate("ManualLog")}
        />
        <ListRow
          title="Theory & Ear"
          subtitle="Drills and solfège"
          leading={<IconBadge icon={Ear} />}
          trailing={isLocked ? <Badge label="Premium" /> : undefined}
          onPress={() => navigation.navigate("Companion")}
        />
      </Card>
      <RecentScores />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: spacing.md },
  tileRow: { flexDirection: "row" },
});
