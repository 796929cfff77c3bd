import { StyleSheet, View } from "react-native";

import { Card } from "@/src/components/ui/Card";
import { Row } from "@/src/components/ui/Row";
import { Text } from "@/src/components/ui/Text";
import type { PeriodReport } from "@/src/domain/progress/periodReport";
import { SESSION_TYPE_LABELS } from "@/src/domain/progress/sessionTypes";
import type { SessionType } from "@/src/domain/records";
import { formatMinutes } from "@/src/domain/time";
import { radii, spacing } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

import { SESSION_TYPE_STYLES } from "./sessionTypeStyles";

type Props = { types: PeriodReport["types"] };

/** The legend has the order of the bar's segments, so that colour is not the only link. */
export function ContentTypeCard({ types }: Props) {
  const { colors } = useTheme();
  const getFill = (type: SessionType) => ({
    backgroundColor: colors[SESSION_TYPE_STYLES[type].color],
  });
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="overline" color="textMuted">
        What you practised
      </Text>
      <View aria-hidden style={styles.bar}>
        {types.map(({ type, minutes }) => (
          <View key={type} style={[styles.segment, getFill(type), { flex: minutes }]} />
        ))}
      </View>
      <View style={styles.legend}>
        {types.map(({ type, minutes }) => (
          <Row key={type} accessible gap="sm" testID={`minutes-${type}`}>
            <View style={[styles.dot, getFill(type)]} />
            <Row isSpread style={styles.entry}>
              <Text variant="small">{SESSION_TYPE_LABELS[type]}</Text>
              <Text variant="smallBold">{formatMinutes(minutes)}</Text>
            </Row>
          </Row>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  bar: { flexDirection: "row", gap: 3, height: 14, borderRadius: radii.pill, overflow: "hidden" },
  segment: { minWidth: 4 },
  legend: { gap: spacing.xs + 2 },
  dot: { width: 10, height: 10, borderRadius: radii.pill },
  entry: { flex: 1 },
});
