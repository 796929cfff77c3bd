import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Ellipse, G, Line, Path } from "react-native-svg";

import { Card } from "@/src/components/ui/Card";
import { Text } from "@/src/components/ui/Text";
import { formatExerciseSummary, type Exercise } from "@/src/domain/music/exercise";
import { useBestScore } from "@/src/hooks/useAttempts";
import { useHasLargeText } from "@/src/theme/breakpoints";
import { spacing } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

const STAFF_LINE_YS = [22, 34, 46, 58, 70];
const SCALE_NOTE_COUNT = 5;

function drawScale(color: string): ReactNode {
  return Array.from({ length: SCALE_NOTE_COUNT }, (_, index) => (
    <G key={index} transform={`translate(${32 + index * 25} ${70 - index * 6})`}>
      <Ellipse rx={7.5} ry={5.5} transform="rotate(-22)" fill={color} />
      <Line
        x1={6.4}
        x2={6.4}
        y1={-2}
        y2={-36}
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </G>
  ));
}

function drawLongTone(color: string): ReactNode {
  return (
    <G fill="none" stroke={color} strokeLinecap="round" strokeWidth={3}>
      <Ellipse cx={36} cy={52} rx={9} ry={5.5} />
      <Path d="M25 16a11 11 0 0 1 22 0M36 14v.1M56 52q5-13 10 0t10 0q5-8 10 0t10 0q5-3 10 0h38" />
    </G>
  );
}

type Props = { title: string; exercise: Exercise; onPress: () => void };

/** Opens an exercise, and shows the settings that it will open with. */
export function ExerciseTile({ title, exercise, onPress }: Props) {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const bestScore = useBestScore(exercise);
  const isScale = exercise.kind === "scale";
  const contentColor = isScale ? "onHero" : "onAccentSoft";
  const artColor = colors[isScale ? "onHero" : "accent"];
  return (
    <Card
      isFlush
      background={isScale ? "hero" : "accentSoft"}
      onPress={onPress}
      style={!hasLargeText && styles.column}
    >
      <View aria-hidden style={styles.art}>
        <Svg width="100%" height="100%" viewBox="0 0 170 84">
          {STAFF_LINE_YS.map((y) => (
            <Line
              key={y}
              x1={-400}
              x2={570}
              y1={y}
              y2={y}
              stroke={artColor}
              strokeOpacity={0.3}
              strokeWidth={1.2}
            />
          ))}
          {isScale ? drawScale(artColor) : drawLongTone(artColor)}
        </Svg>
      </View>
      <View style={styles.texts}>
        <Text variant="subheadline" color={contentColor}>
          {title}
        </Text>
        <Text variant="small" color={contentColor}>
          {formatExerciseSummary(exercise)}
        </Text>
        <Text variant="smallBold" color={contentColor}>
          {bestScore === null ? "No score yet" : `Best ${bestScore}`}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  art: { height: 92, marginTop: spacing.lg },
  texts: {
    gap: 2,
    padding: spacing.lg,
    paddingTop: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
});
