"""Greetings, follow-ups, and honest answers to what the coach does not cover."""

from dataclasses import replace

from windway.coach.answers.answer import Answer
from windway.coach.answers.wording import join_items
from windway.coach.guide import Topic
from windway.coach.language.follow_ups import FollowUp
from windway.coach.language.question import Question
from windway.coach.player import Player

# Questions on these topics name a second instrument without asking how to play it.
TWO_INSTRUMENT_TOPICS = ("doubling", "choosing-instrument", "ensemble", "hearing", "app-help")


def introduce_coach(question: Question, player: Player) -> Answer:
    return Answer(
        paragraphs=(
            f"Hello! I am Windway's automatic coach for the {player.context.instrument}, not a "
            "person. I answer from a practice guide and from your own log and scores.",
            'Try "What should I practise?", "I have 15 minutes" or "How do I get a better tone?"',
        ),
        more=_list_subjects(player),
    )


def acknowledge_thanks(question: Question, player: Player) -> Answer:
    return Answer(("Enjoy your practice, and ask me whenever something comes up.",))


def admit_unknown(player: Player, suggestions: list[Topic]) -> Answer:
    offer = _list_subjects(player)
    if suggestions:
        titles = join_items([topic.title for topic in suggestions])
        offer = f"The nearest I can help with is {titles}. Ask me about that, or try other words."
    return Answer(
        paragraphs=("I don't know the answer to that one.", offer),
        why="I answer only from my practice guide and your results, and would rather not guess.",
    )


def offer_topic(answer: Answer, topic: Topic) -> Answer:
    offer = f"If you meant {topic.title}, ask me about that."
    return replace(answer, paragraphs=(*answer.paragraphs, offer))


def request_subject() -> Answer:
    return Answer(("What would you like to know about? Ask me a question, and I can explain it.",))


def _list_subjects(player: Player) -> str:
    return (
        f"I can help with {player.context.instrument} tone, tuning, technique and care, with "
        "reading music and performing, and with your practice and scores. If it is about one of "
        "those, try other words, or ask your teacher."
    )


def continue_answer(follow_up: FollowUp, earlier: Answer, player: Player) -> Answer:
    """Return the reason for `earlier`, or else a part of it that was not sent yet."""
    if follow_up == "why" and earlier.why:
        return replace(earlier, paragraphs=(earlier.why,))
    sent_text = "\n".join(item.text for item in player.context.messages if item.role == "coach")
    unsent_parts = [part for part in (earlier.more, earlier.why) if part not in sent_text]
    if unsent_parts:
        return replace(earlier, paragraphs=(unsent_parts[0],))
    if earlier.is_verbatim:
        return earlier
    text = "That is all I have on this one. A teacher who can hear you play could take it further."
    return Answer((text,))


def find_other_instrument(
    question: Question, topic: Topic, is_answerable: bool, player: Player
) -> str | None:
    """Return the instrument that the question is about, if it is not the player's."""
    names, guide = question.instrument_names, player.knowledge.guide
    if not names or player.context.instrument in names:
        return None
    if is_answerable and topic.id in TWO_INSTRUMENT_TOPICS:
        return None
    is_general = is_answerable and not (topic.is_computed or guide.is_instrument_specific(topic.id))
    is_playing_along = topic.id == "transposition" and question.has_word("with")
    return None if is_general or is_playing_along else names[0]


def decline_other_instrument(name: str, player: Player) -> Answer:
    instrument = player.context.instrument
    if name not in player.knowledge.guide.entries:
        text = f"I don't know about the {name}. I coach wind players, and you on the {instrument}."
        return Answer((text, _list_subjects(player)))
    text = (
        f"That sounds like a question about the {name}, and I am set up for your {instrument}, "
        f"where the advice can be quite different. Choose {name.capitalize()} in Settings and ask "
        "again, and I will answer for that."
    )
    return Answer(
        (text,), why="Advice for one instrument can build bad habits on another.", is_verbatim=True
    )


def decline_other_topic(topic: Topic, player: Player) -> Answer:
    instruments = join_items(player.knowledge.guide.list_instruments(topic.id))
    text = (
        f"That is not part of playing the {player.context.instrument}. It applies to the "
        f"{instruments}. If you have changed instrument, choose the new one in Settings."
    )
    return Answer((text,), more=_list_subjects(player))
