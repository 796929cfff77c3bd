import { StyleSheet, View } from "react-native";

import { radii } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

import { Icon, type IconSource } from "./Icon";

type Props = { icon: IconSource; size?: number };

/** An icon on a soft disc of the accent colour. */
export function IconBadge({ icon, size = 40 }: Props) {
  const { colors } = useTheme();
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: colors.accentSoft }]}>
      <Icon source={icon} color="accent" size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", borderRadius: radii.pill },
});
