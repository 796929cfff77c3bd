import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ColorName } from "@/src/theme/palette";
import { spacing } from "@/src/theme/tokens";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Props = {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  leading?: ReactNode;
  /** A row with `onPress` shows a chevron unless this is given. */
  trailing?: ReactNode;
  onPress?: () => void;
  "aria-label"?: string;
};

/** A row in a flush `Card`. */
export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  onPress,
  ...props
}: Props) {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant="bodyBold" color={titleColor}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="small" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing === undefined && onPress ? (
        <Icon source={ChevronRight} color="textMuted" />
      ) : (
        trailing
      )}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable {...props} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 1 },
});
