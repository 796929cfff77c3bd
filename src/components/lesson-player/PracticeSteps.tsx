import Music from "lucide-react-native/icons/music";
import { StyleSheet, View } from "react-native";

import { Button } from "@/src/components/ui/Button";
import { Card } from "@/src/components/ui/Card";
import { Text } from "@/src/components/ui/Text";
import type { Lesson } from "@/src/domain/lessons/lesson";
import {
  formatExerciseSettings,
  formatExerciseTitle,
  resolvePreset,
} from "@/src/domain/music/exercise";
import { getInstrument } from "@/src/domain/music/instruments";
import { useOpenExercise } from "@/src/hooks/useOpenExercise";
import { useProfile } from "@/src/hooks/useProfile";
import { radii, spacing } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

type Props = { lesson: Lesson };

export function PracticeSteps({ lesson }: Props) {
  const { colors } = useTheme();
  const profile = useProfile();
  const openExercise = useOpenExercise();
  const transposition =
    lesson.instrument === profile.instrument
      ? profile.transposition
      : getInstrument(lesson.instrument).defaultTransposition;
  const exercise = lesson.exercise && resolvePreset(lesson.exercise, transposition);

  return (
    <Card>
      <Text role="heading" variant="section">
        Your turn
      </Text>
      {lesson.practiceSteps.map((step, index) => (
        <View key={index} style={styles.step}>
          <View style={[styles.number, { backgroundColor: colors.accentSoft }]}>
            <Text variant="smallBold" color="onAccentSoft">
              {index + 1}
            </Text>
          </View>
          <Text style={styles.stepText}>{step}</Text>
        </View>
      ))}
      {exercise && (
        <View style={styles.exercise}>
          <Button
            label="Practise this"
            icon={Music}
            variant="secondary"
            onPress={() => openExercise(exercise)}
          />
          <Text variant="small" color="textMuted" align="center">
            {formatExerciseTitle(exercise)} · {formatExerciseSettings(exercise)}
          </Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
  number: {
    minWidth: 26,
    minHeight: 26,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  stepText: { flex: 1, paddingTop: 1 },
  exercise: { gap: spacing.sm, marginTop: spacing.xs },
});
