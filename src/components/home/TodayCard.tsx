import { useNavigation } from "@react-navigation/native";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Flame from "lucide-react-native/icons/flame";
import { StyleSheet, View } from "react-native";

import { Card } from "@/src/components/ui/Card";
import { Icon } from "@/src/components/ui/Icon";
import { ProgressRing } from "@/src/components/ui/ProgressRing";
import { Row } from "@/src/components/ui/Row";
import { Skeleton } from "@/src/components/ui/Skeleton";
import { Text } from "@/src/components/ui/Text";
import { formatDate } from "@/src/domain/progress/dates";
import { formatCount } from "@/src/domain/text";
import { usePracticeWeek } from "@/src/hooks/useHomeSummary";
import { useProfile } from "@/src/hooks/useProfile";
import { useToday } from "@/src/hooks/useToday";
import { radii, spacing } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

const DAY_RING_SIZE = 34;

export function TodayCard() {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { dailyTargetMin } = useProfile();
  const today = useToday();
  const { data: week } = usePracticeWeek(today);
  if (!week) return <Skeleton height={132} />;

  const { days, todayMinutes, streakDays } = week;
  const practiceDayCount = days.filter(({ minutes }) => minutes > 0).length;
  const spokenSummary = [
    `Today: ${todayMinutes} of ${dailyTargetMin} minutes`,
    `${formatCount(practiceDayCount, "day")} of practice this week`,
    streakDays > 0 ? `${streakDays}-day streak` : "no streak yet",
  ];
  return (
    <Card
      aria-label={spokenSummary.join(", ")}
      onPress={() => navigation.navigate("Tabs", { screen: "Progress" })}
      style={styles.card}
    >
      <Row isSpread>
        <View style={styles.shrink}>
          <Text variant="overline" color="textMuted">
            Today
          </Text>
          <Row gap="sm">
            <Text color="textMuted" style={[styles.shrink, styles.minutes]}>
              <Text variant="subheadline">{todayMinutes}</Text> of {dailyTargetMin} minutes
            </Text>
            {todayMinutes >= dailyTargetMin && <Icon source={CircleCheck} color="inTune" />}
          </Row>
        </View>
        <Row gap="xs">
          <Icon source={Flame} color={streakDays > 0 ? "sharp" : "textMuted"} size={18} />
          <Text variant="smallBold" color={streakDays > 0 ? "sharp" : "textMuted"}>
            {streakDays > 0 ? formatCount(streakDays, "day") : "Start a streak"}
          </Text>
        </Row>
      </Row>
      <View style={styles.week}>
        {days.map(({ date, minutes }) => (
          <View key={date} style={styles.day}>
            <ProgressRing
              fraction={Math.min(1, minutes / dailyTargetMin)}
              size={DAY_RING_SIZE}
              strokeWidth={4}
            >
              <Text
                variant="captionBold"
                color={date === today ? "text" : "textMuted"}
                maxFontSizeMultiplier={1.3}
              >
                {formatDate(date, "EEEEE")}
              </Text>
            </ProgressRing>
            {date === today && (
              <View style={[styles.todayMark, { backgroundColor: colors.accent }]} />
            )}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: "space-between" },
  shrink: { flexShrink: 1 },
  minutes: { lineHeight: 30 },
  week: { flexDirection: "row", justifyContent: "space-between", marginBottom: -spacing.xs },
  day: { alignItems: "center", gap: spacing.xs },
  todayMark: { width: 5, height: 5, borderRadius: radii.pill },
});
