import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/src/components/ui/Text";
import { spacing } from "@/src/theme/tokens";

type Props = { title: string; children: ReactNode };

export function SettingsSection({ title, children }: Props) {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="section">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.md },
});
