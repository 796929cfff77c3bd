import { useNavigation } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ColorName } from "@/src/theme/palette";
import { sizes, spacing } from "@/src/theme/tokens";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

type Props = {
  title?: string;
  /** With a label, the button is a cross rather than a back arrow. */
  closeLabel?: string;
  /** One `IconButton`. */
  action?: ReactNode;
  color?: ColorName;
};

export function NavigationHeader({ title, closeLabel, action, color }: Props) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={closeLabel ? X : ChevronLeft}
        label={closeLabel ?? "Back"}
        color={color}
        onPress={() => navigation.goBack()}
      />
      {title && (
        <Text role="heading" variant="strong" color={color} align="center" style={styles.title}>
          {title}
        </Text>
      )}
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    minHeight: 56,
    marginHorizontal: -spacing.md,
  },
  title: { flex: 1 },
  action: { minWidth: sizes.touchTarget },
});
