"""Text analysis for the search: spelling correction, stemming and synonyms."""

import re
from collections import Counter
from collections.abc import Iterable
from functools import lru_cache

import snowballstemmer
from rapidfuzz import process
from rapidfuzz.distance import OSA
from spellchecker import SpellChecker

from windway.coach.guide import CommaSeparated
from windway.coach.language.mentions import normalize_text, replace_mentions
from windway.music.base import MusicModel

MIN_CORRECTED_LENGTH = 4
MIN_LENGTH_FOR_TWO_EDITS = 7
WORD_CACHE_SIZE = 20_000
# Counts in pyspellchecker's English dictionary.
MIN_ENGLISH_WORD_COUNT = 100

_SUFFIXES = ("s", "ed", "ing")
_WORD = re.compile(r"[a-z0-9]+")

Terms = tuple[str, ...]


class Vocabulary(MusicModel):
    """content/coach/vocabulary.yaml, which explains each field."""

    spellings: dict[str, CommaSeparated]
    synonyms: dict[str, CommaSeparated]
    unstemmed_words: CommaSeparated
    linking_words: CommaSeparated
    stop_words: CommaSeparated
    neutral_words: CommaSeparated
    music_words: CommaSeparated
    off_topic_words: CommaSeparated


def split_words(text: str) -> list[str]:
    return _WORD.findall(text.lower())


class Analyzer:
    def __init__(self, vocabulary: Vocabulary, guide_texts: Iterable[str]) -> None:
        self._unstemmed_words = frozenset(vocabulary.unstemmed_words)
        self._spellings = {
            variant: word for word, variants in vocabulary.spellings.items() for variant in variants
        }
        self._word_counts = Counter(
            word
            for text in (*guide_texts, vocabulary.model_dump_json(exclude={"spellings"}))
            for word in split_words(normalize_text(text))
        )
        self._english = SpellChecker()
        inflections = {word + suffix for word in self._word_counts for suffix in _SUFFIXES}
        self._known_words = sorted(self._english.known(inflections).union(self._word_counts))
        self._correct_word = lru_cache(WORD_CACHE_SIZE)(self._find_correction)
        self._synonyms = {
            self._stem_words(phrase): self._stem_words(canonical)
            for canonical, phrases in vocabulary.synonyms.items()
            for phrase in phrases
        }
        self._max_synonym_length = max(len(phrase) for phrase in self._synonyms)
        self.linking_terms = self._collect_terms(vocabulary.linking_words)
        self.stop_terms = self._collect_terms(vocabulary.stop_words) | self.linking_terms
        self.neutral_terms = self._collect_terms(vocabulary.neutral_words)
        self.off_topic_terms = self._collect_terms(vocabulary.off_topic_words)
        self.music_terms = self._collect_terms(vocabulary.music_words)

    def correct_text(self, text: str) -> str:
        """Return the words of `text` in lower case and corrected, joined by single spaces."""
        return " ".join(self._correct_word(word) for word in split_words(normalize_text(text)))

    def extract_terms(self, text: str) -> Terms:
        """Return the terms of `text` in order, stop terms included."""
        stems = self._stem_words(self.correct_text(replace_mentions(normalize_text(text))))
        terms: list[str] = []
        index = 0
        while index < len(stems):
            phrase = self._find_synonym_phrase(stems, index)
            terms.extend(self._synonyms.get(phrase, phrase))
            index += len(phrase)
        return tuple(terms)

    def remove_stop_terms(self, terms: Terms) -> Terms:
        return tuple(term for term in terms if term not in self.stop_terms)

    def _collect_terms(self, words: Iterable[str]) -> frozenset[str]:
        return frozenset(term for word in words for term in self.extract_terms(word))

    def _find_synonym_phrase(self, stems: Terms, index: int) -> Terms:
        """Return the longest synonym that starts at `index`, or else the single stem there."""
        for length in range(self._max_synonym_length, 1, -1):
            if stems[index : index + length] in self._synonyms:
                return stems[index : index + length]
        return stems[index : index + 1]

    def _stem_words(self, text: str) -> Terms:
        # The prefix keeps an unstemmed word apart from an equal stem: "improv" and "improve".
        return tuple(
            f"={word}" if word in self._unstemmed_words else _stem_word(word)
            for word in split_words(text)
        )

    def _find_correction(self, word: str) -> str:
        if word in self._spellings:
            return self._spellings[word]
        if word in self._word_counts or len(word) < MIN_CORRECTED_LENGTH or not word.isalpha():
            return word
        if self._english[word] >= MIN_ENGLISH_WORD_COUNT:
            return word
        max_edits = 2 if len(word) >= MIN_LENGTH_FOR_TWO_EDITS else 1
        matches = process.extract(
            word, self._known_words, scorer=OSA.distance, score_cutoff=max_edits, limit=None
        )
        # A missing or swapped letter is likelier than a wrong or extra one.
        ranked_matches = [
            (
                distance,
                not Counter(word) <= Counter(candidate),
                -self._word_counts[candidate],
                candidate,
            )
            for candidate, distance, _ in matches
            if distance == 1 or candidate[0] == word[0]
        ]
        return min(ranked_matches)[-1] if ranked_matches else word


@lru_cache(maxsize=WORD_CACHE_SIZE)
def _stem_word(word: str) -> str:
    # A stemmer holds state, so threads cannot share one.
    return str(snowballstemmer.stemmer("english").stemWord(word))
