import { StyleSheet, View } from "react-native";

import { Icon } from "@/src/components/ui/Icon";
import { Row } from "@/src/components/ui/Row";
import { Text } from "@/src/components/ui/Text";
import type { SessionType } from "@/src/domain/records";
import { radii, spacing } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

import { SESSION_TYPE_STYLES } from "./sessionTypeStyles";

const DISC_SIZE = 36;

type Props = {
  title: string;
  detail: string;
  /** Without a type there is no icon. */
  type?: SessionType;
};

/** The icon and text of a session's or a group's row. */
export function SessionSummary({ title, detail, type }: Props) {
  const { colors } = useTheme();
  const typeStyle = type && SESSION_TYPE_STYLES[type];
  return (
    <Row style={styles.summary}>
      {typeStyle && (
        <View style={[styles.disc, { backgroundColor: colors.background }]}>
          <Icon source={typeStyle.icon} color={typeStyle.color} size={18} />
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="bodyBold" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="small" color="textMuted" numberOfLines={3}>
          {detail}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, paddingLeft: spacing.lg, paddingVertical: spacing.sm + 2 },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  texts: { flex: 1, paddingRight: spacing.xs },
});
