import { useNavigation } from "@react-navigation/native";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { StyleSheet, View } from "react-native";

import { Button } from "@/src/components/ui/Button";
import { NavigationHeader } from "@/src/components/ui/NavigationHeader";
import { ProgressBar } from "@/src/components/ui/ProgressBar";
import { Row } from "@/src/components/ui/Row";
import { Screen } from "@/src/components/ui/Screen";
import { Text } from "@/src/components/ui/Text";
import { DRILL_TITLES, ROUND_LENGTH } from "@/src/domain/drills/round";
import type { DrillKind } from "@/src/domain/drills/types";
import { useDrillRound } from "@/src/hooks/useDrillRound";

import { AnswerFeedback } from "./AnswerFeedback";
import { ChoiceQuestionView } from "./ChoiceQuestionView";
import { RoundSummary } from "./RoundSummary";
import { SolfegeQuestionView } from "./SolfegeQuestionView";

type Props = { kind: DrillKind; onRestart: () => void };

export function DrillRoundView({ kind, onRestart }: Props) {
  const navigation = useNavigation();
  const round = useDrillRound(kind);
  const { index, question, answers, submitAnswer } = round;
  const answer = answers.at(index);
  const header = <NavigationHeader title={DRILL_TITLES[kind]} closeLabel="End round" />;

  if (!question) {
    const actions = (
      <Row>
        <Button
          label="Again"
          icon={RotateCcw}
          variant="secondary"
          onPress={onRestart}
          style={styles.fill}
        />
        <Button label="Done" onPress={() => navigation.goBack()} style={styles.fill} />
      </Row>
    );
    return (
      <Screen header={header} footer={actions}>
        <RoundSummary round={round} />
      </Screen>
    );
  }

  const nextLabel = index + 1 < ROUND_LENGTH ? "Next" : "See your score";
  return (
    <Screen
      header={header}
      scrollAnchor={answer ? "end" : "start"}
      footer={answer && <Button label={nextLabel} onPress={round.showNextQuestion} />}
    >
      <Row>
        <View style={styles.fill}>
          <ProgressBar fraction={answers.length / ROUND_LENGTH} />
        </View>
        <Text variant="smallBold" color="textMuted">
          {index + 1} of {ROUND_LENGTH}
        </Text>
      </Row>
      {question.kind === "choice" ? (
        <ChoiceQuestionView key={index} question={question} onAnswer={submitAnswer} />
      ) : (
        <SolfegeQuestionView
          key={index}
          question={question}
          isAnswered={!!answer}
          onAnswer={submitAnswer}
        />
      )}
      {answer && <AnswerFeedback answer={answer} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
