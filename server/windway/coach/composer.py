"""Composes the answer to a question without a language model."""

from collections.abc import Callable
from dataclasses import dataclass, replace

from windway.coach.answers import conversation, notes, plan, practice, results
from windway.coach.answers.answer import Answer
from windway.coach.answers.from_guide import answer_from_guide
from windway.coach.guide import Entry, Topic
from windway.coach.knowledge import Knowledge
from windway.coach.language.question import Question, parse_question
from windway.coach.player import Player, create_player
from windway.coach.schemas import MAX_QUESTION_LENGTH, CoachContext

SAFETY_TOPIC = "safety"
UNKNOWN_TOPIC = "unknown"
OTHER_INSTRUMENT_TOPIC = "other-instrument"
THANKS_TOPIC = "thanks"
MAX_EARLIER_QUESTIONS = 10
NEARBY_TOPIC_COUNT = 3
MIN_NEARBY_SCORE = 3.0
# A runner-up with this share of the best score is offered.
MIN_RUNNER_UP_SHARE = 0.75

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
    THANKS_TOPIC: conversation.acknowledge_thanks,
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
    question = parse_question(text, knowledge.analyzer)
    follow_up = question.follow_up
    earlier_draft = _find_earlier_draft(player) if follow_up else None
    if follow_up is None or earlier_draft is None:
        return _answer_question(question, player)
    answer = conversation.continue_answer(follow_up, earlier_draft.answer, player)
    return replace(earlier_draft, question_text=text, answer=answer)


def _find_earlier_draft(player: Player) -> Draft | None:
    """Answer the last real question again, since the server stores no conversation."""
    texts = [message.text for message in player.context.messages if message.role == "user"]
    for text in reversed(texts[-MAX_EARLIER_QUESTIONS:]):
        question = parse_question(text[:MAX_QUESTION_LENGTH], player.knowledge.analyzer)
        if question.follow_up is None:
            draft = _answer_question(question, player)
            if draft.topic_id != THANKS_TOPIC:
                return draft
    return None


def _answer_question(question: Question, player: Player) -> Draft:
    knowledge, text = player.knowledge, question.text
    if rule := knowledge.safety.find_rule(question.corrected_text):
        answer = Answer((rule.answer,), rule.why, rule.more, is_verbatim=True)
        return Draft(text, player, SAFETY_TOPIC, answer, [])
    if question.follow_up:
        return Draft(text, player, UNKNOWN_TOPIC, conversation.request_subject(), [])

    matches = knowledge.index.rank_topics(question.terms, player.context.instrument)
    topic = matches[0].topic
    nearby_topics = [
        match.topic
        for match in matches[:NEARBY_TOPIC_COUNT]
        if match.topic.id in player.entries and match.score >= MIN_NEARBY_SCORE
    ]
    is_answerable = knowledge.index.is_answerable(matches[0], question.terms)
    if name := conversation.find_other_instrument(question, topic, is_answerable, player):
        answer = conversation.decline_other_instrument(name, player)
        return Draft(text, player, OTHER_INSTRUMENT_TOPIC, answer, [])
    if not is_answerable:
        suggestions = nearby_topics if knowledge.index.has_music_term(question.terms) else []
        answer = conversation.admit_unknown(player, suggestions)
        return Draft(text, player, UNKNOWN_TOPIC, answer, [])

    answer = _answer_topic(topic, question, player)
    runner_up = matches[1]
    is_close = runner_up.score >= MIN_RUNNER_UP_SHARE * matches[0].score
    if is_close and runner_up.topic in nearby_topics and not topic.is_small_talk:
        answer = conversation.offer_topic(answer, runner_up.topic)
    related_entries = [player.entries[nearby.id] for nearby in nearby_topics]
    return Draft(text, player, topic.id, answer, related_entries)


def _answer_topic(topic: Topic, question: Question, player: Player) -> Answer:
    if topic.is_computed:
        return COMPUTED_ANSWERS[topic.id](question, player)
    if topic.id not in player.entries:
        return conversation.decline_other_topic(topic, player)
    return answer_from_guide(player.entries[topic.id], question, player)
