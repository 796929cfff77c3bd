import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsNarrow } from "@/src/theme/breakpoints";
import { sizes, spacing } from "@/src/theme/tokens";

import { Row } from "./Row";
import { Text } from "./Text";

type Props = { title: string; overline?: string; children?: ReactNode };

/** The large title of a tab. Its children sit at the trailing edge. */
export function TitleHeader({ title, overline, children }: Props) {
  const isNarrow = useIsNarrow();
  return (
    <Row isSpread gap="sm" style={styles.header}>
      <View style={styles.titles}>
        {overline && (
          <Text variant="overline" color="textMuted">
            {overline}
          </Text>
        )}
        <Text role="heading" variant={isNarrow ? "headline" : "title"}>
          {title}
        </Text>
      </View>
      {children && <Row gap="sm">{children}</Row>}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  titles: { flexShrink: 1, justifyContent: "center", minHeight: sizes.touchTarget },
});
