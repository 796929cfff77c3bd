import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Notation } from "@/src/components/notation/Notation";
import { Card } from "@/src/components/ui/Card";
import { Text } from "@/src/components/ui/Text";
import { describeStaffPosition } from "@/src/domain/drills/noteNameQuestion";
import type { Answer, ChoiceQuestion } from "@/src/domain/drills/types";
import type { Phrase } from "@/src/domain/music/phrase";
import { spacing } from "@/src/theme/tokens";

import { ChoiceButton } from "./ChoiceButton";
import { InstrumentCard } from "./InstrumentCard";
import { ToneCard } from "./ToneCard";

const NOTATION_SCALE = 1.6;

/** The staff's usual spoken label would name the note that is being asked for. */
function describeWithoutAnswer({ clef, notes: [note] }: Phrase): string | undefined {
  return note && `In the ${clef} clef, a note ${describeStaffPosition(note.name, clef)}`;
}

type Props = { question: ChoiceQuestion; onAnswer: (answer: Answer) => void };

export function ChoiceQuestionView({ question, onAnswer }: Props) {
  const { prompt, phrase, tones, choices, answer, explanation } = question;
  const [selectedChoice, setSelectedChoice] = useState<string | null>(null);

  function selectChoice(choice: string): void {
    if (selectedChoice) return;
    setSelectedChoice(choice);
    onAnswer({ isCorrect: choice === answer, explanation });
  }

  function getMark(choice: string): "correct" | "wrong" | undefined {
    if (selectedChoice && choice === answer) return "correct";
    return choice === selectedChoice ? "wrong" : undefined;
  }

  return (
    <>
      <Text role="heading" variant="headline" style={styles.prompt}>
        {prompt}
      </Text>
      {phrase && (
        <Card style={styles.figure}>
          <View style={styles.staff}>
            <Notation
              phrase={phrase}
              maxScale={NOTATION_SCALE}
              spokenLabel={describeWithoutAnswer(phrase)}
            />
          </View>
        </Card>
      )}
      {tones && <ToneCard tones={tones} style={styles.figure} />}
      {!phrase && !tones && <InstrumentCard style={styles.figure} />}
      <View role="group" aria-label="Answers" style={styles.choices}>
        {choices.map((choice) => (
          <ChoiceButton
            key={choice}
            label={choice}
            mark={getMark(choice)}
            onPress={() => selectChoice(choice)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { marginVertical: spacing.sm },
  figure: { flexGrow: 1, maxHeight: 260, justifyContent: "center" },
  staff: { width: "100%", maxWidth: 260, alignSelf: "center" },
  choices: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
});
