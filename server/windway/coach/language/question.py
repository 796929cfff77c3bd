from dataclasses import dataclass

from windway.coach.language.follow_ups import FollowUp, find_follow_up
from windway.coach.language.mentions import (
    NoteMention,
    find_instrument_names,
    find_minutes,
    find_notes,
    normalize_text,
)
from windway.coach.language.terms import Analyzer, Terms


@dataclass(frozen=True)
class Question:
    text: str
    corrected_text: str
    terms: Terms
    notes: list[NoteMention]
    minutes: int | None
    instrument_names: list[str]
    follow_up: FollowUp | None

    def has_word(self, *words: str) -> bool:
        return any(f" {word} " in f" {self.corrected_text} " for word in words)


def parse_question(text: str, analyzer: Analyzer) -> Question:
    normalized_text = normalize_text(text)
    corrected_text = analyzer.correct_text(text)
    return Question(
        text=text,
        corrected_text=corrected_text,
        terms=analyzer.extract_terms(text),
        notes=find_notes(normalized_text),
        minutes=find_minutes(normalized_text),
        instrument_names=find_instrument_names(corrected_text),
        follow_up=find_follow_up(corrected_text),
    )
