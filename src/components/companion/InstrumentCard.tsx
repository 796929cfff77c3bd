import { StyleSheet, type ViewStyle } from "react-native";

import { Card } from "@/src/components/ui/Card";
import { InstrumentArt } from "@/src/components/ui/InstrumentArt";
import { StaffLines } from "@/src/components/ui/StaffLines";
import { useProfile } from "@/src/hooks/useProfile";
import { useTheme } from "@/src/theme/useTheme";

type Props = { style: ViewStyle };

/** Illustrates a question that has neither notation nor sound. */
export function InstrumentCard({ style }: Props) {
  const { colors } = useTheme();
  const { instrument } = useProfile();
  return (
    <Card background="accentSoft" style={[styles.card, style]}>
      <StaffLines color={colors.accent} style={styles.lines} />
      <InstrumentArt instrument={instrument} size={104} color={colors.accent} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center" },
  lines: { top: "20%", height: "60%" },
});
