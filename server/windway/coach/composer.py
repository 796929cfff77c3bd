"""Composes the answer to a question without a language model."""

from collections.abc import Callable
from dataclasses import dataclass, replace

from windway.coach.answers import conversation, notes, plan, practice, results
from windway.coach.answers.answer import Answer
from windway.coach.answers.from_guide import answer_from_guide
from windway.coach.guide import Entry
from windway.coach.knowledge import Knowledge
from windway.coach.language.question import Question, parse_question
from windway.coach.player import Player, create_player
from windway.coach.schemas import CoachContext

SAFETY_TOPIC = "safety"
UNKNOWN_TOPIC = "unknown"
OTHER_INSTRUMENT_TOPIC = "other-instrument"
RELATED_ENTRY_COUNT = 3

COMPUTED_ANSWERS: dict[str, Callable[[Question, Player], Answer]] = {
    "what-to-practise": practice.recommend_practice,
    "plan": plan.create_plan,
    "progress": results.report_progress,
    "practice-time": results.report_practice_time,
    "last-score": results.report_last_score,
    "note-tuning": notes.explain_note_tuning,
    "note-fingering": notes.explain_note_fingering,
    "scale-notes": notes.list_scale_spelling,
    "greeting": conversation.introduce_coach,
    "thanks": conversation.acknowledge_thanks,
}


@dataclass(frozen=True)
class Draft:
    """A complete answer, with the material from which a language model can write its own."""

    question_text: str
    player: Player
    topic_id: str
    answer: Answer
    related_entries: list[Entry]


def compose_draft(knowledge: Knowledge, text: str, context: CoachContext) -> Draft:
    player = create_player(knowledge, context)
    follow_up = parse_question(text, knowledge.analyzer).follow_up
    earlier_draft = _find_earlier_draft(player) if follow_up else None
    if follow_up is None or earlier_draft is None:
        return _answer_question(text, player)
    answer = conversation.continue_answer(follow_up, earlier_draft.answer, player)
    return replace(earlier_draft, question_text=text, answer=answer)


def _find_earlier_draft(player: Player) -> Draft | None:
    """Answer the last real question again, since the server stores no conversation."""
    for message in reversed(player.context.messages):
        if message.role != "user":
            continue
        if parse_question(message.text, player.knowledge.analyzer).follow_up is None:
            draft = _answer_question(message.text, player)
            if draft.topic_id != "thanks":
                return draft
    return None


def _answer_question(text: str, player: Player) -> Draft:
    knowledge = player.knowledge
    question = parse_question(text, knowledge.analyzer)
    if rule := knowledge.safety.find_rule(question.corrected_text):
        answer = Answer((rule.answer,), rule.why, rule.more, is_verbatim=True)
        return Draft(text, player, SAFETY_TOPIC, answer, [])
    if question.follow_up:
        return Draft(text, player, UNKNOWN_TOPIC, conversation.request_subject(), [])

    matches = knowledge.index.rank_topics(question.terms, player.context.instrument)
    topic = matches[0].topic
    is_answerable = knowledge.index.is_answerable(matches[0], question.terms)
    if name := conversation.find_other_instrument(question, topic, is_answerable, player):
        answer = conversation.decline_other_instrument(name, player)
        return Draft(text, player, OTHER_INSTRUMENT_TOPIC, answer, [])
    if not is_answerable:
        return Draft(text, player, UNKNOWN_TOPIC, conversation.admit_unknown(player), [])

    if topic.is_computed:
        answer = COMPUTED_ANSWERS[topic.id](question, player)
    elif topic.id in player.entries:
        answer = answer_from_guide(player.entries[topic.id], question, player)
    else:
        answer = conversation.decline_other_topic(topic, player)
    related_entries = [
        player.entries[match.topic.id]
        for match in matches[:RELATED_ENTRY_COUNT]
        if match.topic.id in player.entries
    ]
    return Draft(text, player, topic.id, answer, related_entries)
