import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import AudioLines from "lucide-react-native/icons/audio-lines";
import ChartColumn from "lucide-react-native/icons/chart-column";
import CirclePlay from "lucide-react-native/icons/circle-play";
import House from "lucide-react-native/icons/house";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { StyleSheet, View } from "react-native";

import { Icon, type IconSource } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import { radii, sizes, spacing } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

import type { TabParams } from "./routes";

const TAB_ICONS: Record<keyof TabParams, IconSource> = {
  Home: House,
  Lessons: CirclePlay,
  Practice: AudioLines,
  Coach: MessageCircle,
  Progress: ChartColumn,
};

/** Five labels must fit across a 320 dp screen. */
const MAX_LABEL_FONT_SCALE = 1.2;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();
  const frame = {
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  function selectTab(route: (typeof state.routes)[number]): void {
    navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View style={[styles.bar, frame]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? "accent" : "textMuted";
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => selectTab(route)}
              style={styles.tab}
            >
              <View
                style={[
                  styles.icon,
                  { backgroundColor: isSelected ? colors.accentSoft : colors.surface },
                ]}
              >
                <Icon source={TAB_ICONS[route.name as keyof TabParams]} color={color} size={22} />
              </View>
              <Text
                variant="captionBold"
                color={color}
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              >
                {route.name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: "center", borderTopWidth: StyleSheet.hairlineWidth },
  tabs: { flexDirection: "row", width: "100%", maxWidth: sizes.readableWidth },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingVertical: 6 },
  icon: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs, borderRadius: radii.pill },
});
