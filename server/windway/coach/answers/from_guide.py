"""Answers from a guide entry, with the player's own figures where they bear on its topic."""

from collections.abc import Callable
from dataclasses import replace
from functools import partial

from windway.coach.answers import figures
from windway.coach.answers.answer import Answer
from windway.coach.answers.entries import format_entry
from windway.coach.answers.glossary import define_terms
from windway.coach.answers.notes import describe_concert_note
from windway.coach.guide import Entry
from windway.coach.language.question import Question
from windway.coach.player import Player

FIGURES_BY_TOPIC: dict[str, Callable[[Player], str]] = {
    "tone": partial(figures.describe_skill, skill="tone"),
    "wobble": partial(figures.describe_skill, skill="tone"),
    "rhythm": partial(figures.describe_skill, skill="rhythm"),
    "rushing": partial(figures.describe_skill, skill="rhythm"),
    "scales": partial(figures.describe_skill, skill="rhythm"),
    "breath-length": partial(figures.describe_skill, skill="sustain"),
    "breathing": partial(figures.describe_skill, skill="sustain"),
    "long-tones": figures.describe_long_tones,
    "pitch-drift": figures.describe_long_tones,
    "tuning": figures.describe_tuning,
    "cents": figures.describe_tuning,
    "scoring": figures.describe_weakest_skill,
    "plateau": figures.describe_trend,
    "practice-amount": figures.describe_week,
    "practice-habit": figures.describe_week,
    "motivation": figures.describe_week,
}


def answer_from_guide(entry: Entry, question: Question, player: Player) -> Answer:
    answer = format_entry(entry, player)
    if entry.topic == "music-terms":
        answer = define_terms(question, player, answer)
    opening = describe_concert_note(question, player) if entry.topic == "transposition" else ""
    describe_figures = FIGURES_BY_TOPIC.get(entry.topic)
    paragraphs = (
        opening,
        *answer.paragraphs,
        _choose_detail(answer, question, player),
        describe_figures(player) if describe_figures else "",
    )
    return replace(answer, paragraphs=paragraphs)


def _choose_detail(answer: Answer, question: Question, player: Player) -> str:
    """Return `why` if asked, or else the part with terms of the question that the answer lacks."""
    if question.has_word("why"):
        return answer.why
    analyzer = player.knowledge.analyzer
    missing_terms = set(analyzer.remove_stop_terms(question.terms)) - analyzer.neutral_terms
    missing_terms -= set(analyzer.extract_terms(f"{answer.text} {player.context.instrument} play"))
    counts = {
        detail: len(missing_terms.intersection(analyzer.extract_terms(detail)))
        for detail in (answer.more, answer.why)
    }
    detail = max(counts, key=counts.__getitem__)
    return detail if counts[detail] else ""
