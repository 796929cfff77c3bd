import { StyleSheet, View } from "react-native";

import { radii, spacing } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

import { Text } from "./Text";

const VARIANTS = {
  positive: { background: "inTuneSoft", content: "inTune" },
  accent: { background: "accent", content: "onAccent" },
  soft: { background: "accentSoft", content: "onAccentSoft" },
} as const;

type Props = { label: string; variant?: keyof typeof VARIANTS };

export function Badge({ label, variant = "soft" }: Props) {
  const { colors } = useTheme();
  const { background, content } = VARIANTS[variant];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Text variant="captionBold" color={content}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.sm + 2, paddingVertical: 3, borderRadius: radii.pill },
});
