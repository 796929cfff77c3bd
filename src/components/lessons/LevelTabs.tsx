import { StyleSheet, View } from "react-native";

import { LevelControl } from "@/src/components/profile/LevelControl";
import { ProgressBar } from "@/src/components/ui/ProgressBar";
import { Row } from "@/src/components/ui/Row";
import { Text } from "@/src/components/ui/Text";
import type { LevelOutline } from "@/src/domain/lessons/outline";
import { type Level } from "@/src/domain/music/instruments";
import { formatMinutes, getLoggedMinutes } from "@/src/domain/time";
import { spacing } from "@/src/theme/tokens";

type Props = { level: Level; outline: LevelOutline; onChange: (level: Level) => void };

export function LevelTabs({ level, outline, onChange }: Props) {
  const { lessonCount, completeCount, remainingSec } = outline;
  const isComplete = completeCount === lessonCount;
  return (
    <View style={styles.tabs}>
      <LevelControl value={level} onChange={onChange} />
      {lessonCount > 0 && (
        <View style={styles.progress}>
          <Row isSpread>
            <Text variant="small" color="textMuted">
              {completeCount} of {lessonCount} complete
            </Text>
            <Text variant="small" color={isComplete ? "inTune" : "textMuted"}>
              {isComplete ? "Well done" : `${formatMinutes(getLoggedMinutes(remainingSec))} left`}
            </Text>
          </Row>
          <ProgressBar fraction={completeCount / lessonCount} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { gap: spacing.md },
  progress: { gap: 6 },
});
