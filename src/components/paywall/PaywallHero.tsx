import { StyleSheet, View } from "react-native";

import { NavigationHeader } from "@/src/components/ui/NavigationHeader";
import { getContentStyle } from "@/src/components/ui/Screen";
import { StaffLines } from "@/src/components/ui/StaffLines";
import { Text } from "@/src/components/ui/Text";
import { brandColors } from "@/src/theme/palette";
import { spacing } from "@/src/theme/tokens";

export function PaywallHero() {
  return (
    <View style={styles.hero}>
      <StaffLines color={brandColors.text} style={styles.lines} />
      <View style={getContentStyle()}>
        <NavigationHeader closeLabel="Close" color="onHero" />
        <Text variant="overline" style={styles.overline}>
          Windway Premium
        </Text>
        <Text role="heading" variant="title" color="onHero" style={styles.title}>
          Hear what your teacher hears
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { paddingBottom: spacing.xl, backgroundColor: brandColors.background },
  lines: { top: 8, height: 92 },
  overline: { marginTop: 48, marginBottom: spacing.xs, color: brandColors.highlight },
  title: { maxWidth: 330 },
});
