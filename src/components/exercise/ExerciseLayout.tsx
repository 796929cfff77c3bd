import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { NavigationHeader } from "@/src/components/ui/NavigationHeader";
import { getContentStyle, Screen } from "@/src/components/ui/Screen";
import { Skeleton } from "@/src/components/ui/Skeleton";
import type { Exercise } from "@/src/domain/music/exercise";
import { useIsWide } from "@/src/theme/breakpoints";
import { spacing } from "@/src/theme/tokens";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RecordButton } from "./RecordButton";
import { SheetMusicCard } from "./SheetMusicCard";

const SETTINGS_WIDTH = 380;

type Props<Value> = {
  title: string;
  /** Undefined while the last settings load. */
  exercise: Value | undefined;
  onRecord: (exercise: Value) => void;
  /** The settings. */
  children: ReactNode;
};

/** Stacks the sheet music on the settings, or from 700 dp puts them side by side. */
export function ExerciseLayout<Value extends Exercise>({
  title,
  exercise,
  onRecord,
  children,
}: Props<Value>) {
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const header = <NavigationHeader title={title} />;
  if (!exercise) {
    return (
      <Screen header={header} isWide={isWide}>
        <Skeleton height={240} />
        <Skeleton height={280} />
      </Screen>
    );
  }

  const sheetMusic = <SheetMusicCard exercise={exercise} />;
  const recordButton = <RecordButton exercise={exercise} onRecord={() => onRecord(exercise)} />;
  const settings = (
    <View testID="exercise-settings" style={styles.settings}>
      {children}
    </View>
  );
  if (!isWide) {
    return (
      <Screen header={header} footer={recordButton}>
        {sheetMusic}
        {settings}
      </Screen>
    );
  }
  return (
    <Screen header={header} isWide isScrollable={false}>
      <View
        style={[
          getContentStyle(true),
          styles.columns,
          { paddingBottom: spacing.md + insets.bottom },
        ]}
      >
        <ScrollView style={styles.musicColumn}>{sheetMusic}</ScrollView>
        <View style={styles.settingsColumn}>
          <ScrollView style={styles.settingsScroll}>{settings}</ScrollView>
          {recordButton}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  settings: { gap: spacing.md },
  columns: { flex: 1, flexDirection: "row", gap: spacing.gutter },
  musicColumn: { flex: 1 },
  settingsColumn: { width: SETTINGS_WIDTH, maxWidth: "50%", gap: spacing.md },
  settingsScroll: { flexGrow: 0 },
});
