import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";

import { radii, spacing } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

import { Row } from "./Row";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 8000;
/** Clears the tab bar or a screen's footer button. */
const BOTTOM_OFFSET = 84;

type Toast = { message: string; action?: { label: string; onPress: () => void } };

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));
const hideToast = (): void => useToastStore.setState({ toast: null });

/** Shows a brief message above every screen, in place of the one before it. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function ToastHost() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(hideToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <View style={[styles.host, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <Row role="status" style={[styles.toast, { backgroundColor: colors.text }]}>
        <Text color="background" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <Text variant="bodyBold" color="background">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: "absolute",
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    width: "100%",
    maxWidth: 480,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
  },
  message: { flex: 1, paddingVertical: 14 },
  action: { justifyContent: "center" },
});
