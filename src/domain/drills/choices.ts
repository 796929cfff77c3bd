import { shuffler } from "d3-array";

import type { Random } from "./types";

const CHOICE_COUNT = 4;

export function pickItem<Item>(items: readonly Item[], random: Random): Item {
  return items[Math.floor(random() * items.length)];
}

/** Returns `answer` and three other members of `candidates`, in the order of `candidates`. */
export function buildChoices(
  answer: string,
  candidates: readonly string[],
  random: Random,
): string[] {
  const distractors = shuffler(random)(candidates.filter((candidate) => candidate !== answer));
  const choices = [answer, ...distractors.slice(0, CHOICE_COUNT - 1)];
  return candidates.filter((candidate) => choices.includes(candidate));
}
