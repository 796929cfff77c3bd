import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";
import { StyleSheet } from "react-native";

import { Icon } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import { radii, spacing } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

const MARKS = {
  correct: { icon: Check, color: "inTune", spokenLabel: "correct answer" },
  wrong: { icon: X, color: "danger", spokenLabel: "wrong answer" },
} as const;

type Props = { label: string; mark?: keyof typeof MARKS; onPress: () => void };

export function ChoiceButton({ label, mark, onPress }: Props) {
  const { colors } = useTheme();
  const markStyle = mark && MARKS[mark];
  const borderColor = colors[markStyle?.color ?? "surface"];
  return (
    <Touchable
      aria-label={markStyle && `${label}, ${markStyle.spokenLabel}`}
      onPress={onPress}
      style={[styles.choice, { backgroundColor: colors.surface, borderColor }]}
    >
      {markStyle && <Icon source={markStyle.icon} color={markStyle.color} />}
      <Text variant="section" color={markStyle?.color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexGrow: 1,
    flexBasis: "40%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    minHeight: 64,
    padding: spacing.sm,
    borderWidth: 2,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
});
