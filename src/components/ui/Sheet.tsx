import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes, spacing } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

import { IconButton } from "./IconButton";
import { Row } from "./Row";
import { Text } from "./Text";

type Props = { isVisible: boolean; title: string; onClose: () => void; children: ReactNode };

/** A modal panel at the bottom. The scrim, the cross and Android's back button close it. */
export function Sheet({ isVisible, title, onClose, children }: Props) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const frame = {
    backgroundColor: colors.scrim,
    paddingTop: insets.top + spacing.xl,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <Modal
      visible={isVisible}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, frame]}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View style={[styles.panel, { backgroundColor: colors.background }]}>
          <Row style={styles.header}>
            <Text role="heading" variant="subheadline" style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} label="Close" color="textMuted" onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: spacing.gutter + insets.bottom },
            ]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: "flex-end", alignItems: "center" },
  panel: {
    flexShrink: 1,
    width: "100%",
    maxWidth: sizes.readableWidth,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
  },
  header: { paddingTop: spacing.lg, paddingLeft: spacing.gutter, paddingRight: spacing.sm },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
