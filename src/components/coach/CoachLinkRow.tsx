import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import CirclePlay from "lucide-react-native/icons/circle-play";
import Mic from "lucide-react-native/icons/mic";
import { StyleSheet } from "react-native";

import { Icon } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import type { CoachLink } from "@/src/domain/coach/messages";
import { resolvePreset } from "@/src/domain/music/exercise";
import { getTransposition } from "@/src/domain/music/instruments";
import { useOpenExercise } from "@/src/hooks/useOpenExercise";
import { radii, spacing } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

type Props = { link: CoachLink };

export function CoachLinkRow({ link }: Props) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const openExercise = useOpenExercise();
  const { instrument, id: transposition } = getTransposition(link.transposition);

  function openLink(): void {
    if (link.kind === "exercise") openExercise(resolvePreset(link.exercise, transposition));
    else navigation.navigate("LessonPlayer", { instrument, lessonId: link.lessonId });
  }

  return (
    <Touchable
      aria-label={`${link.kind === "lesson" ? "Watch" : "Practise"}: ${link.label}`}
      onPress={openLink}
      style={[styles.row, { backgroundColor: colors.accentSoft }]}
    >
      <Icon source={link.kind === "lesson" ? CirclePlay : Mic} color="onAccentSoft" />
      <Text variant="bodyBold" color="onAccentSoft" style={styles.label}>
        {link.label}
      </Text>
      <Icon source={ChevronRight} color="onAccentSoft" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.small,
  },
  label: { flex: 1 },
});
