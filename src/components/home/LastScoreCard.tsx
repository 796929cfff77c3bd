import { useNavigation } from "@react-navigation/native";
import AudioLines from "lucide-react-native/icons/audio-lines";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Lock from "lucide-react-native/icons/lock";
import Target from "lucide-react-native/icons/target";
import { StyleSheet, View } from "react-native";

import { Card } from "@/src/components/ui/Card";
import { Icon } from "@/src/components/ui/Icon";
import { IconBadge } from "@/src/components/ui/IconBadge";
import { ProgressRing } from "@/src/components/ui/ProgressRing";
import { Row } from "@/src/components/ui/Row";
import { Skeleton } from "@/src/components/ui/Skeleton";
import { Text } from "@/src/components/ui/Text";
import { buildGoal } from "@/src/domain/feedback/goal";
import { formatScoreChange } from "@/src/domain/home/phrases";
import { formatExerciseTitle } from "@/src/domain/music/exercise";
import { MAX_SCORE } from "@/src/domain/scoring/constants";
import { usePremium } from "@/src/hooks/useEntitlement";
import { useLastScore } from "@/src/hooks/useHomeSummary";
import { useServices } from "@/src/hooks/useServices";
import { radii, spacing } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

function FirstScoreCard() {
  const navigation = useNavigation();
  const { isPremium } = usePremium();
  return (
    <Card style={styles.card} onPress={() => navigation.navigate(isPremium ? "Scale" : "Paywall")}>
      <Row gap="lg">
        <IconBadge icon={AudioLines} size={56} />
        <View style={styles.texts}>
          <Text variant="overline" color="textMuted">
            Last score
          </Text>
          <Text variant="strong">Get your first score</Text>
          <Text variant="small" color="textMuted">
            {isPremium
              ? "Play a scale to see every note, and what to practise next."
              : "Premium scores your pitch, rhythm and tone."}
          </Text>
        </View>
        <Icon source={isPremium ? ChevronRight : Lock} color="textMuted" />
      </Row>
    </Card>
  );
}

export function LastScoreCard() {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { clock } = useServices();
  const { data: lastScore } = useLastScore();
  if (lastScore === undefined) return <Skeleton height={104} />;
  if (lastScore === null) return <FirstScoreCard />;

  const { attempt, previousAttempt } = lastScore;
  const { headline, finding } = buildGoal(attempt);
  const hasImproved = previousAttempt !== null && attempt.overall > previousAttempt.overall;
  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate("Result", { attemptId: attempt.id })}
    >
      <Row gap="lg">
        <ProgressRing fraction={attempt.overall / MAX_SCORE} size={72} strokeWidth={7}>
          <Text variant="headline" maxFontSizeMultiplier={1.1}>
            {attempt.overall}
          </Text>
        </ProgressRing>
        <View style={styles.texts}>
          <Text variant="overline" color="textMuted">
            Last score
          </Text>
          <Text variant="strong">{formatExerciseTitle(attempt.exercise)}</Text>
          <Text
            variant={hasImproved ? "smallBold" : "small"}
            color={hasImproved ? "inTune" : "textMuted"}
          >
            {formatScoreChange(attempt, previousAttempt, clock.getNow())}
          </Text>
        </View>
        <Icon source={ChevronRight} color="textMuted" />
      </Row>
      <Row style={[styles.goal, { backgroundColor: colors.accentSoft }]}>
        <Icon source={Target} color="onAccentSoft" />
        <View style={styles.texts}>
          <Text variant="smallBold" color="onAccentSoft">
            Next goal: {headline}
          </Text>
          {finding !== "" && (
            <Text variant="small" color="onAccentSoft">
              {finding}
            </Text>
          )}
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: "center" },
  texts: { flex: 1, gap: 2 },
  goal: { padding: spacing.md, borderRadius: radii.small },
});
