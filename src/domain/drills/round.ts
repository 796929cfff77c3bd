import type { Level, Transposition } from "@/src/domain/music/instruments";

import { createConcertPitchQuestion } from "./concertPitchQuestion";
import { createIntervalQuestion, createTuningQuestion } from "./earQuestions";
import { createKeySignatureQuestion } from "./keySignatureQuestion";
import { createNoteNameQuestion } from "./noteNameQuestion";
import { createSolfegeQuestion } from "./solfegeQuestion";
import type { DrillKind, Question, QuestionContext, Random } from "./types";

export const ROUND_LENGTH = 10;
/** Time beyond this on one question is taken to be a break, and is not logged. */
export const MAX_LOGGED_QUESTION_SEC = 60;
const MAX_DRAW_COUNT = 20;

export const DRILL_TITLES: Record<DrillKind, string> = {
  theory: "Theory",
  ear: "Ear training",
  solfege: "Solfège",
};

/** A round cycles through its drill's kinds of question. */
const QUESTION_FACTORIES: Record<DrillKind, ((context: QuestionContext) => Question)[]> = {
  theory: [createNoteNameQuestion, createKeySignatureQuestion, createConcertPitchQuestion],
  ear: [createIntervalQuestion, createTuningQuestion],
  solfege: [createSolfegeQuestion],
};

function getQuestionKey(question: Question): string {
  return question.kind === "choice"
    ? question.explanation
    : question.key + question.semitones.join();
}

/** Draws again for a repeated question, until the level has no new one to give. */
export function createRound(
  kind: DrillKind,
  player: { transposition: Transposition; level: Level },
  random: Random,
): Question[] {
  const factories = QUESTION_FACTORIES[kind];
  const usedKeys = new Set<string>();
  return Array.from({ length: ROUND_LENGTH }, (_, index) => {
    const drawQuestion = (): Question =>
      factories[index % factories.length]({ ...player, index, random });
    let question = drawQuestion();
    for (let count = 1; count < MAX_DRAW_COUNT && usedKeys.has(getQuestionKey(question)); count++) {
      question = drawQuestion();
    }
    usedKeys.add(getQuestionKey(question));
    return question;
  });
}
