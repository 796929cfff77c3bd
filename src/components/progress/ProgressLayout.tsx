import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { getContentStyle } from "@/src/components/ui/Screen";
import { spacing } from "@/src/theme/tokens";
import { useIsWide } from "@/src/theme/useTheme";

import { SessionList } from "./SessionList";

type Props = { charts: ReactNode };

/** The charts sit above the sessions, or beside them on a wide screen. */
export function ProgressLayout({ charts }: Props) {
  const isWide = useIsWide();
  if (!isWide) return <SessionList header={charts} contentStyle={getContentStyle(true)} />;
  return (
    <View style={[getContentStyle(true), styles.panes]}>
      <View style={styles.charts}>
        <ScrollView>{charts}</ScrollView>
      </View>
      <View style={styles.sessions}>
        <SessionList />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row", gap: spacing.gutter },
  charts: { flex: 5 },
  sessions: { flex: 4 },
});
