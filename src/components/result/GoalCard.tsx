import ChevronRight from "lucide-react-native/icons/chevron-right";
import Target from "lucide-react-native/icons/target";
import { StyleSheet } from "react-native";

import { Card } from "@/src/components/ui/Card";
import { Icon } from "@/src/components/ui/Icon";
import { Row } from "@/src/components/ui/Row";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import { formatChallenge, type Goal } from "@/src/domain/feedback/goal";
import type { Exercise } from "@/src/domain/music/exercise";
import { createDefaultLongTone } from "@/src/domain/music/exerciseSettings";
import { formatNoteName } from "@/src/domain/music/notes";
import { useOpenExercise } from "@/src/hooks/useOpenExercise";
import { radii, spacing } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

function GoalAction({ label, onPress }: { label: string; onPress: () => void }) {
  const { colors } = useTheme();
  return (
    <Touchable onPress={onPress} style={[styles.action, { backgroundColor: colors.surface }]}>
      <Text variant="bodyBold" color="accent" style={styles.actionLabel}>
        {label}
      </Text>
      <Icon source={ChevronRight} color="accent" />
    </Touchable>
  );
}

type Props = { goal: Goal; exercise: Exercise };

export function GoalCard({ goal, exercise }: Props) {
  const openExercise = useOpenExercise();
  const { headline, finding, fix, worstNote, challenge } = goal;
  const isReadyToMoveOn = challenge !== null && worstNote?.verdict === "inTune";
  const offersLongTone = exercise.kind === "scale" && !isReadyToMoveOn;
  return (
    <Card testID="next-goal" background="accentSoft" style={styles.card}>
      <Row gap="sm">
        <Icon source={Target} color="accent" size={16} />
        <Text variant="overline" color="accent">
          Next goal
        </Text>
      </Row>
      <Text role="heading" variant="section" color="onAccentSoft">
        {headline}
      </Text>
      <Text color="onAccentSoft">{`${finding} ${fix}`.trim()}</Text>
      {offersLongTone && worstNote && (
        <GoalAction
          label={`Practise ${formatNoteName(worstNote.name)} as a long tone`}
          onPress={() =>
            openExercise({ ...createDefaultLongTone(exercise.transposition), note: worstNote.name })
          }
        />
      )}
      {challenge && (
        <GoalAction
          label={`Try it at ${formatChallenge(challenge)}`}
          onPress={() => openExercise(challenge)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  action: {
    flexDirection: "row",
    alignItems: "center",
    marginTop: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.small,
  },
  actionLabel: { flex: 1 },
});
