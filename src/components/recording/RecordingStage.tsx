import { useKeepAwake } from "expo-keep-awake";
import Square from "lucide-react-native/icons/square";
import { useCallback, useRef } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { ExerciseNotation } from "@/src/components/notation/ExerciseNotation";
import { Button } from "@/src/components/ui/Button";
import { Card } from "@/src/components/ui/Card";
import { NavigationHeader } from "@/src/components/ui/NavigationHeader";
import { getContentStyle, Screen } from "@/src/components/ui/Screen";
import { formatExerciseSummary, type Exercise } from "@/src/domain/music/exercise";
import type { PerformancePlan } from "@/src/domain/music/performancePlan";
import { useRecording } from "@/src/hooks/useRecording";
import { useRecordingState, type RecordingOutcome } from "@/src/services/audio/recorder";
import { spacing } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

import { LiveReadout } from "./LiveReadout";

type Props = {
  exercise: Exercise;
  plan: PerformancePlan;
  isSaving: boolean;
  onOutcome: (outcome: RecordingOutcome) => void;
};

/** Records for as long as it is mounted. */
export function RecordingStage({ exercise, plan, isSaving, onOutcome }: Props) {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const finishRecording = useRecording(plan, onOutcome);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const scrollView = useRef<ScrollView>(null);
  const scrollToSystem = useCallback((top: number) => scrollView.current?.scrollTo({ y: top }), []);

  return (
    <Screen
      isWide
      isScrollable={false}
      heroColor={colors.hero}
      header={
        <NavigationHeader
          title={formatExerciseSummary(exercise)}
          closeLabel="Cancel recording"
          color="onHero"
        />
      }
      footer={
        <Button
          variant="heroSecondary"
          label={isSaving ? "Scoring" : "Stop"}
          icon={Square}
          isLoading={isSaving}
          onPress={finishRecording}
        />
      }
    >
      <View style={[getContentStyle(true), styles.stage, isLandscape && styles.columns]}>
        <Card isFlush style={isLandscape ? styles.musicColumn : styles.music}>
          <ScrollView ref={scrollView} contentContainerStyle={styles.musicContent}>
            <ExerciseNotation
              exercise={exercise}
              cursor={useRecordingState}
              onCursorSystemChange={scrollToSystem}
            />
          </ScrollView>
        </Card>
        <View style={isLandscape ? styles.readoutColumn : styles.readout}>
          {!isSaving && <LiveReadout exercise={exercise} plan={plan} />}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, gap: spacing.md },
  columns: { flexDirection: "row", gap: spacing.xl },
  music: { flexShrink: 1, maxHeight: "50%" },
  musicColumn: { flex: 3, alignSelf: "center", maxHeight: "100%" },
  musicContent: { padding: spacing.md },
  readout: { flexGrow: 1, flexShrink: 0 },
  readoutColumn: { flex: 2 },
});
