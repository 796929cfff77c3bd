import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { TrendChart } from "@/src/components/charts/TrendChart";
import { useChartSelection } from "@/src/components/charts/useChartSelection";
import { Button } from "@/src/components/ui/Button";
import { Card } from "@/src/components/ui/Card";
import { Row } from "@/src/components/ui/Row";
import { Text } from "@/src/components/ui/Text";
import { formatDate } from "@/src/domain/progress/dates";
import {
  describeScoreChange,
  getLatestPoint,
  getScoreChange,
  type ScoreTrend,
} from "@/src/domain/progress/scoreTrends";

import { ExercisePicker } from "./ExercisePicker";

/** `trends` must not be empty. */
type Props = { trends: ScoreTrend[] };

export function ScoreTrendCard({ trends }: Props) {
  const navigation = useNavigation();
  const [exerciseId, setExerciseId] = useState<string | null>(null);
  const trend = trends.find((candidate) => candidate.exerciseId === exerciseId) ?? trends[0];
  const selection = useChartSelection(trend.points.map((point) => point.id));
  const { selectedIndex } = selection;
  const point = selectedIndex === null ? getLatestPoint(trend) : trend.points[selectedIndex];
  const change = getScoreChange(trend);
  return (
    <Card>
      <Row style={styles.header}>
        <ExercisePicker trends={trends} value={trend} onChange={setExerciseId} />
        {change !== 0 && (
          <Text
            variant="strong"
            color={change > 0 ? "inTune" : "textMuted"}
            aria-label={describeScoreChange(change)}
          >
            {change > 0 ? "▲" : "▼"} {Math.abs(change)}
          </Text>
        )}
      </Row>
      {trend.points.length > 1 ? (
        <TrendChart {...selection} trend={trend} />
      ) : (
        <Text color="textMuted">
          One take so far, which scored {point.overall}. Record it again to see a trend.
        </Text>
      )}
      <Button
        label={`See result from ${formatDate(point.recordedAt, "d MMM")}`}
        variant="secondary"
        isCompact
        onPress={() => navigation.navigate("Result", { attemptId: point.id })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "flex-start" },
});
