import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/src/components/ui/Card";
import { Row } from "@/src/components/ui/Row";
import { Text } from "@/src/components/ui/Text";
import { formatDay } from "@/src/domain/progress/dates";
import type { SessionDay } from "@/src/domain/progress/sessionDays";
import type { LocalDate } from "@/src/domain/records";
import { formatMinutes } from "@/src/domain/time";
import { spacing } from "@/src/theme/tokens";

import { SessionGroup } from "./SessionGroup";
import { SessionRow } from "./SessionRow";

type Props = { day: SessionDay; today: LocalDate };

export const SessionDayCard = memo(function SessionDayCard({ day, today }: Props) {
  // Holds the members of open groups, so that a group stays open when one of them is deleted.
  const [expandedIds, setExpandedIds] = useState<string[]>([]);
  return (
    <View style={styles.day}>
      <Row isSpread style={styles.header}>
        <Text role="heading" variant="smallBold">
          {formatDay(day.date, today)}
        </Text>
        <Text variant="small" color="textMuted">
          {formatMinutes(day.minutes)}
        </Text>
      </Row>
      <Card isFlush style={styles.card}>
        {day.groups.map((sessions) => {
          const ids = sessions.map((session) => session.id);
          if (ids.length === 1) return <SessionRow key={ids[0]} session={sessions[0]} />;
          const isExpanded = ids.some((id) => expandedIds.includes(id));
          const otherIds = expandedIds.filter((id) => !ids.includes(id));
          return (
            <SessionGroup
              key={ids[0]}
              sessions={sessions}
              isExpanded={isExpanded}
              onToggle={() => setExpandedIds(isExpanded ? otherIds : [...otherIds, ...ids])}
            />
          );
        })}
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  day: { gap: spacing.sm, paddingBottom: spacing.lg },
  header: { paddingHorizontal: spacing.xs },
  card: { paddingVertical: spacing.xs },
});
