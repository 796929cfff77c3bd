"""Definitions of the musical terms that a question names (content/coach/glossary.yaml)."""

from dataclasses import replace

from windway.coach.answers.answer import Answer
from windway.coach.language.question import Question
from windway.coach.player import Player

MAX_DEFINITIONS = 4


def define_terms(question: Question, player: Player, guide_answer: Answer) -> Answer:
    """Return `guide_answer` if the question names no term of the glossary."""
    definitions = [
        f"{spellings[0].capitalize()}: {definition}."
        for spellings, definition in player.knowledge.glossary.items()
        if question.has_word(*spellings)
    ]
    if not definitions:
        return guide_answer
    return replace(
        guide_answer, paragraphs=tuple(definitions[:MAX_DEFINITIONS]), more=guide_answer.text
    )
