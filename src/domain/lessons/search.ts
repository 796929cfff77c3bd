import type { Lesson } from "./lesson";

export const MAX_QUERY_LENGTH = 80;

/** `title` and `text` are normalized. `text` includes the title. */
type IndexEntry = { lesson: Lesson; title: string; text: string };
export type SearchIndex = readonly IndexEntry[];

const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'‘’]/g;
const ASCII_FLAT = /\b([a-g])b(?=\d|\b)/g;
const SEPARATORS = /[\s!-/:-@[-`{-~“”–—…·]+/g;
/** A note with an accidental and an optional octave is one term, and so is any other word. */
const TERM = /[a-g] (?:flat|sharp)\b(?: \d\b)?|\S+/g;
const NOTE_LETTER = /^[a-g]$/;

/**
 * Returns lower-case words without accents, with a space before and after each. "B♭", "Bb" and
 * "B-flat" all become " b flat ".
 */
function normalizeText(text: string): string {
  const words = text
    .normalize("NFD")
    .toLowerCase()
    .replace(ACCENTS_AND_APOSTROPHES, "")
    .replace(ASCII_FLAT, "$1 flat ")
    .replace(/♭/g, " flat ")
    .replace(/[♯#]/g, " sharp ");
  return ` ${words} `.replace(SEPARATORS, " ");
}

/** A term matches the start of a word, but a lone note letter matches only itself. */
function getTermPattern(term: string): string {
  return NOTE_LETTER.test(term) ? ` ${term} ` : ` ${term}`;
}

export function buildSearchIndex(lessons: readonly Lesson[]): SearchIndex {
  return lessons.map((lesson) => {
    const { title, level, category, description, practiceSteps } = lesson;
    const text = [title, level, category, description, ...practiceSteps].join(" ");
    return { lesson, title: normalizeText(title), text: normalizeText(text) };
  });
}

/**
 * Returns the lessons that contain every term of `query`. Matches in the title come first, then
 * matches of the whole phrase, then the rest, each in the order of `index`.
 */
export function searchLessons(index: SearchIndex, query: string): Lesson[] {
  const phrase = normalizeText(query).trimEnd();
  const patterns = (phrase.match(TERM) ?? []).map(getTermPattern);
  if (patterns.length === 0) return [];

  const hasEveryTerm = (text: string): boolean => patterns.every((term) => text.includes(term));
  const titleMatches: Lesson[] = [];
  const phraseMatches: Lesson[] = [];
  const otherMatches: Lesson[] = [];
  for (const { lesson, title, text } of index) {
    if (!hasEveryTerm(text)) continue;
    if (hasEveryTerm(title)) titleMatches.push(lesson);
    else if (text.includes(phrase)) phraseMatches.push(lesson);
    else otherMatches.push(lesson);
  }
  return [...titleMatches, ...phraseMatches, ...otherMatches];
}
