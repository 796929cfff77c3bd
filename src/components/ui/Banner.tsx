import CircleAlert from "lucide-react-native/icons/circle-alert";
import Info from "lucide-react-native/icons/info";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { StyleSheet } from "react-native";

import { radii, spacing } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

import { Icon } from "./Icon";
import { Row } from "./Row";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useAnnouncement } from "./useAnnouncement";

const VARIANTS = {
  info: { icon: Info, background: "accentSoft", content: "onAccentSoft" },
  offline: { icon: WifiOff, background: "surfaceMuted", content: "text" },
  error: { icon: CircleAlert, background: "dangerSoft", content: "danger" },
} as const;

type Props = {
  message: string;
  variant?: keyof typeof VARIANTS;
  action?: { label: string; onPress: () => void };
};

export function Banner({ message, variant = "info", action }: Props) {
  const { colors } = useTheme();
  const { icon, background, content } = VARIANTS[variant];
  const isError = variant === "error";
  useAnnouncement(isError ? message : undefined);
  return (
    <Row
      role={isError ? "alert" : "status"}
      aria-live={isError ? undefined : "polite"}
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon source={icon} color={content} />
      <Text variant="small" color={content} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="smallBold" color={content} align="center">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, borderRadius: radii.control },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { justifyContent: "center", maxWidth: "40%" },
});
