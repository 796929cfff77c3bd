import { StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";

import { MinutesChart, TARGET_DASHES } from "@/src/components/charts/MinutesChart";
import { Card } from "@/src/components/ui/Card";
import { Row } from "@/src/components/ui/Row";
import { Text } from "@/src/components/ui/Text";
import {
  describeTargetDays,
  sumMinutes,
  type DayMinutes,
} from "@/src/domain/progress/dailyMinutes";
import { formatMinutes } from "@/src/domain/time";
import { useProfile } from "@/src/hooks/useProfile";
import { spacing } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

const SWATCH_WIDTH = 18;

type Props = { days: DayMinutes[] };

export function PracticeTimeCard({ days }: Props) {
  const { colors } = useTheme();
  const { dailyTargetMin } = useProfile();
  return (
    <Card style={styles.card}>
      <View>
        <Row isSpread>
          <Text role="heading" variant="overline" color="textMuted">
            Practice time
          </Text>
          <Row gap="xs">
            <Svg width={SWATCH_WIDTH} height={2}>
              <Line
                x2={SWATCH_WIDTH}
                y1={1}
                y2={1}
                stroke={colors.textMuted}
                strokeDasharray={TARGET_DASHES}
              />
            </Svg>
            <Text variant="caption" color="textMuted">
              target {dailyTargetMin} min
            </Text>
          </Row>
        </Row>
        <Text variant="headline" testID="practice-total">
          {formatMinutes(sumMinutes(days))}
        </Text>
        <Text variant="small" color="textMuted">
          {describeTargetDays(days, dailyTargetMin)}
        </Text>
      </View>
      <MinutesChart days={days} targetMin={dailyTargetMin} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.xs },
});
