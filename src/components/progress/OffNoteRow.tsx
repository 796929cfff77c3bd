import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/src/components/ui/Icon";
import { Row } from "@/src/components/ui/Row";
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

type Props = { note: OffNote; hasDivider: boolean };

/** Opens a long tone on the note. */
export function OffNoteRow({ note: { name, meanCents, fix }, hasDivider }: Props) {
  const { colors } = useTheme();
  const { transposition } = useProfile();
  const openExercise = useOpenExercise();
  const deviation = formatDeviation(meanCents);
  return (
    <Touchable
      aria-label={`${formatSpokenNoteName(name)}, ${deviation}. ${fix ?? ""} Play a long tone`}
      onPress={() => openExercise({ ...createDefaultLongTone(transposition), note: name })}
      style={[styles.row, hasDivider && styles.divided, { borderColor: colors.border }]}
    >
      <Row gap="sm">
        <Text variant="bodyBold">{formatNoteName(name)}</Text>
        <Text variant="bodyBold" color={getDirection(meanCents)} style={styles.shrinking}>
          {deviation}
        </Text>
      </Row>
      {fix && (
        <Text variant="small" color="textMuted">
          {fix}
        </Text>
      )}
      <View style={styles.link}>
        <Text variant="smallBold" color="accent" style={styles.shrinking}>
          Play a long tone on {formatNoteName(name)}
        </Text>
        <Icon source={ChevronRight} color="accent" size={16} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2 },
  divided: { paddingTop: spacing.md, borderTopWidth: 1 },
  link: { flexDirection: "row", alignItems: "center", marginTop: 2 },
  shrinking: { flexShrink: 1 },
});
