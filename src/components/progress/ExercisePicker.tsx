import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/src/components/ui/Icon";
import { RadioCard } from "@/src/components/ui/RadioCard";
import { Sheet } from "@/src/components/ui/Sheet";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import { formatExerciseTitle } from "@/src/domain/music/exercise";
import {
  formatTrendSettings,
  getLatestPoint,
  type ScoreTrend,
} from "@/src/domain/progress/scoreTrends";
import { formatCount } from "@/src/domain/text";
import { useProfile } from "@/src/hooks/useProfile";
import { spacing } from "@/src/theme/tokens";

type Props = { trends: ScoreTrend[]; value: ScoreTrend; onChange: (exerciseId: string) => void };

export function ExercisePicker({ trends, value, onChange }: Props) {
  const { transposition } = useProfile();
  const [isVisible, setIsVisible] = useState(false);
  const title = formatExerciseTitle(value.exercise);
  return (
    <>
      <Touchable
        aria-label={`Choose an exercise, ${title}`}
        onPress={() => setIsVisible(true)}
        style={styles.button}
      >
        <View style={styles.title}>
          <Text variant="strong" style={styles.shrinking}>
            {title}
          </Text>
          <Icon source={ChevronDown} size={18} />
        </View>
        <Text variant="small" color="textMuted">
          {formatTrendSettings(value.exercise, transposition)}
        </Text>
      </Touchable>
      <Sheet isVisible={isVisible} title="Choose an exercise" onClose={() => setIsVisible(false)}>
        <View role="radiogroup" aria-label="Exercise" style={styles.options}>
          {trends.map((trend) => (
            <RadioCard
              key={trend.exerciseId}
              isSelected={trend === value}
              onPress={() => {
                onChange(trend.exerciseId);
                setIsVisible(false);
              }}
            >
              <View style={styles.shrinking}>
                <Text variant="bodyBold">{formatExerciseTitle(trend.exercise)}</Text>
                <Text variant="small" color="textMuted">
                  {formatTrendSettings(trend.exercise, transposition)}
                </Text>
                <Text variant="small" color="textMuted">
                  {formatCount(trend.points.length, "take")} · latest score{" "}
                  {getLatestPoint(trend).overall}
                </Text>
              </View>
            </RadioCard>
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  title: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  shrinking: { flexShrink: 1 },
  options: { gap: spacing.sm },
});
