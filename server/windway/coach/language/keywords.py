"""Matching of a topic's keywords against the terms of a question."""

from collections.abc import Iterable
from dataclasses import dataclass
from typing import Self

from windway.coach.language.terms import Analyzer, Terms

EXTRA_TERM_WEIGHT = 0.2
EXTRA_KEYWORD_WEIGHT = 0.25
# The factor for each unrelated content term between the terms of a keyword.
GAP_DECAY = 0.87
MAX_GAP_WITH_STOP_TERM = 1


@dataclass(frozen=True)
class Keyword:
    """Terms that occur near each other in any order, or as a phrase if one is a linking word."""

    terms: Terms
    content_terms: frozenset[str]
    is_phrase: bool

    @classmethod
    def from_terms(cls, terms: Terms, analyzer: Analyzer) -> Self:
        is_phrase = not analyzer.linking_terms.isdisjoint(terms)
        return cls(terms, frozenset(analyzer.remove_stop_terms(terms)), is_phrase)

    def score_terms(self, terms: Terms, stop_terms: frozenset[str]) -> float:
        """Return 0 without a match, and about 1 for a close match."""
        if not all(term in terms for term in self.terms):
            return 0
        weight = 1 + EXTRA_TERM_WEIGHT * (len(self.content_terms) - 1)
        if self.is_phrase:
            return weight if f" {' '.join(self.terms)} " in f" {' '.join(terms)} " else 0
        gap = self._measure_gap(terms, stop_terms)
        if gap > MAX_GAP_WITH_STOP_TERM and not stop_terms.isdisjoint(self.terms):
            return 0
        return weight * GAP_DECAY**gap

    def _measure_gap(self, terms: Terms, stop_terms: frozenset[str]) -> int:
        """Count the other content terms in the tightest span that holds the keyword."""
        last_positions: dict[str, int] = {}
        other_count = 0
        gaps = []
        for term in terms:
            if term in self.terms:
                last_positions[term] = other_count
                if len(last_positions) == len(set(self.terms)):
                    gaps.append(other_count - min(last_positions.values()))
            elif term not in stop_terms:
                other_count += 1
        return min(gaps)


def score_keywords(keywords: Iterable[Keyword], terms: Terms, stop_terms: frozenset[str]) -> float:
    """Return the best keyword's score, plus a share for each one that matches other terms."""
    matches = [(keyword.score_terms(terms, stop_terms), keyword) for keyword in keywords]
    total = 0.0
    matched_terms: set[str] = set()
    for score, keyword in sorted(matches, key=lambda match: -match[0]):
        if score > 0 and not (matched_terms and keyword.content_terms <= matched_terms):
            total += score * (EXTRA_KEYWORD_WEIGHT if total else 1)
            matched_terms |= keyword.content_terms
    return total
