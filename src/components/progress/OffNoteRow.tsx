import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import { formatDeviation, getDirection } from "@/src/domain/feedback/intonation";
import { createDefaultLongTone } from "@/src/domain/music/exerciseSettings";
import { formatNoteName, formatSpokenNoteName } from "@/src/domain/music/notes";
import type { OffNote } from "@/src/domain/progress/intonationMap";
import { useOpenExercise } from "@/src/hooks/useOpenExercise";
import { useProfile } from "@/src/hooks/useProfile";
import { spacing } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

type Props = { note: OffNote };

/** Opens a long tone on the note. */
export function OffNoteRow({ note: { name, meanCents, fix } }: Props) {
  const { colors } = useTheme();
  const { transposition } = useProfile();
  const openExercise = useOpenExercise();
  const deviation = formatDeviation(meanCents);
  return (
    <Touchable
      aria-label={`${formatSpokenNoteName(name)}, ${deviation}. ${fix ?? ""} Play a long tone`}
      onPress={() => openExercise({ ...createDefaultLongTone(transposition), note: name })}
      style={[styles.row, { borderColor: colors.border }]}
    >
      <Text variant="bodyBold">
        {formatNoteName(name)}
        {"  "}
        <Text variant="bodyBold" color={getDirection(meanCents)}>
          {deviation}
        </Text>
      </Text>
      {fix && (
        <Text variant="small" color="textMuted">
          {fix}
        </Text>
      )}
      <View style={styles.link}>
        <Text variant="smallBold" color="accent" style={styles.linkText}>
          Play a long tone on {formatNoteName(name)}
        </Text>
        <Icon source={ChevronRight} color="accent" size={16} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingTop: spacing.md, borderTopWidth: 1 },
  link: { flexDirection: "row", alignItems: "center", marginTop: 2 },
  linkText: { flexShrink: 1 },
});
