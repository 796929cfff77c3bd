import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useContext, useRef, type ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes, spacing } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

type Props = {
  /** Stays above the content: a `NavigationHeader` or a `TitleHeader`. */
  header?: ReactNode;
  /** Stays below the content and above the keyboard. It holds the main action. */
  footer?: ReactNode;
  /** False when the child scrolls by itself. A list then takes `getContentStyle()`. */
  isScrollable?: boolean;
  /** Lets the content grow past one readable column. */
  isWide?: boolean;
  /** A dark, full-bleed background, which also makes the status bar light. */
  heroColor?: string;
  /** Scrolls to this edge whenever the content or its viewport changes size. */
  scrollAnchor?: "start" | "end";
  children: ReactNode;
};

/** Returns the gutters and maximum width of a screen's content. */
export function getContentStyle(isWide = false): ViewStyle {
  return isWide ? styles.wideColumn : styles.column;
}

/** Keeps content clear of the system bars, the tab bar and the keyboard. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  isWide,
  heroColor,
  scrollAnchor,
  children,
}: Props) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const scrollView = useRef<ScrollView>(null);
  const isFocused = useIsFocused();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const column = getContentStyle(isWide);
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const frame = {
    backgroundColor: heroColor ?? colors.background,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const contentEnd = { paddingBottom: spacing.gutter + (footer ? 0 : bottomInset) };

  function scrollToAnchor(): void {
    if (scrollAnchor === "start") scrollView.current?.scrollTo({ y: 0, animated: false });
    if (scrollAnchor === "end") scrollView.current?.scrollToEnd();
  }

  return (
    <View style={[styles.fill, frame]}>
      {isFocused && heroColor && <StatusBar style="light" />}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header && <View style={column}>{header}</View>}
        {isScrollable ? (
          <ScrollView
            ref={scrollView}
            onLayout={scrollToAnchor}
            onContentSizeChange={scrollToAnchor}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, styles.content, contentEnd]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && (
          <View style={[column, styles.footer, { paddingBottom: spacing.md + bottomInset }]}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const gutters = { width: "100%", alignSelf: "center", paddingHorizontal: spacing.gutter } as const;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { ...gutters, maxWidth: sizes.readableWidth },
  wideColumn: { ...gutters, maxWidth: sizes.wideWidth },
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, paddingTop: spacing.md },
});
