import { StyleSheet, View } from "react-native";

import { Text } from "@/src/components/ui/Text";
import type { ColorName } from "@/src/theme/palette";

type Props = { label: string; value: string; color?: ColorName };

export function Statistic({ label, value, color }: Props) {
  return (
    <View accessible style={styles.statistic}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant="smallBold" color={color}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  statistic: { flexGrow: 1 },
});
