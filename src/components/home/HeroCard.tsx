import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Card } from "@/src/components/ui/Card";
import { InstrumentArt } from "@/src/components/ui/InstrumentArt";
import { StaffLines } from "@/src/components/ui/StaffLines";
import { Text } from "@/src/components/ui/Text";
import { useProfile } from "@/src/hooks/useProfile";
import { useHasLargeText, useIsNarrow } from "@/src/theme/breakpoints";
import { sizes, spacing } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

export const HERO_MIN_HEIGHT = 232;

type Props = {
  overline: string;
  title: string;
  subtitle: string;
  onPress?: () => void;
  "aria-label"?: string;
  /** Sits at the bottom of the card. */
  children?: ReactNode;
};

export function HeroCard({ overline, title, subtitle, children, ...cardProps }: Props) {
  const { colors } = useTheme();
  const { instrument } = useProfile();
  const hasLargeText = useHasLargeText();
  const { width, height } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= sizes.wideBreakpoint;
  const phoneArtSize = useIsNarrow() ? 64 : 88;
  return (
    <Card {...cardProps} background="hero" style={styles.card}>
      <View style={styles.top}>
        <View style={styles.texts}>
          <Text variant="overline" color="onHero">
            {overline}
          </Text>
          <Text variant="headline" color="onHero">
            {title}
          </Text>
          <Text variant="small" color="onHero">
            {subtitle}
          </Text>
        </View>
        {!hasLargeText && (
          <InstrumentArt
            instrument={instrument}
            size={isTablet ? 168 : phoneArtSize}
            color={colors.onHero}
            style={styles.art}
          />
        )}
      </View>
      <View style={[styles.motif, isTablet && styles.tabletMotif]}>
        <StaffLines color={colors.onHero} opacity={0.28} style={styles.lines} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: HERO_MIN_HEIGHT, padding: spacing.gutter, gap: 0 },
  top: { flexDirection: "row", gap: spacing.sm },
  texts: { flex: 1, gap: 6 },
  art: { opacity: 0.88, marginTop: -spacing.xs, marginRight: -spacing.xs },
  motif: { flexGrow: 1, minHeight: 44, marginHorizontal: -spacing.gutter },
  tabletMotif: { minHeight: 88 },
  lines: { top: 0, bottom: 0 },
});
