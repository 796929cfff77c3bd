import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";

import { Notation } from "@/src/components/notation/Notation";
import { Card } from "@/src/components/ui/Card";
import { Icon } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import { getSyllable, isNoteCorrect } from "@/src/domain/drills/solfegeFollower";
import type { SolfegeQuestion } from "@/src/domain/drills/types";
import { useSolfegeState } from "@/src/hooks/useSolfege";
import { radii, spacing } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

const NOTATION_SCALE = 1.2;
const NOTE_STYLES = {
  correct: { background: "inTuneSoft", content: "inTune", icon: Check },
  wrong: { background: "dangerSoft", content: "danger", icon: X },
  current: { background: "accent", content: "onAccent", icon: null },
  upcoming: { background: "surfaceMuted", content: "text", icon: null },
} as const;

type Props = { question: SolfegeQuestion; isListening: boolean };

/** The phrase and its syllables, marked as each note is heard. */
export function SolfegeStaff({ question, isListening }: Props) {
  const { colors } = useTheme();
  const heardSemitones = useSolfegeState((state) => state.heardSemitones);
  const noteStyles = question.semitones.map((_, index) => {
    if (index < heardSemitones.length) {
      return NOTE_STYLES[
        isNoteCorrect(question, heardSemitones[index], index) ? "correct" : "wrong"
      ];
    }
    return NOTE_STYLES[isListening && index === heardSemitones.length ? "current" : "upcoming"];
  });
  const noteColors = heardSemitones.map(
    (_, index) => noteStyles[index] && colors[noteStyles[index].content],
  );
  return (
    <Card>
      <Notation phrase={question.phrase} maxScale={NOTATION_SCALE} noteColors={noteColors} />
      <View style={styles.syllables}>
        {noteStyles.map(({ background, content, icon }, index) => (
          <View key={index} style={[styles.syllable, { backgroundColor: colors[background] }]}>
            {icon && <Icon source={icon} color={content} size={14} />}
            <Text variant="strong" color={content}>
              {getSyllable(question.semitones[index])}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  syllables: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
  syllable: {
    flexGrow: 1,
    flexBasis: 44,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: spacing.md,
    borderRadius: radii.small,
  },
});
