"""Answers that report the player's log and scores."""

from windway.coach.answers import figures
from windway.coach.answers.answer import Answer
from windway.coach.answers.practice import choose_focus, recommend_practice
from windway.coach.answers.wording import format_count, join_items, join_sentences
from windway.coach.language.question import Question
from windway.coach.player import Player, create_player, shift_exercise
from windway.coach.schemas import CoachAttempt
from windway.coach.summary import CONTEXT_DAYS, get_skill_scores
from windway.sync.records import SessionType

TYPE_NAMES: dict[SessionType, str] = {
    "lesson": "lessons",
    "scale": "scales",
    "longTone": "long tones",
    "etudes": "études",
    "repertoire": "repertoire",
    "ensemble": "ensemble playing",
    "other": "other practice",
}
EMPTY_LOG_TEXT = (
    "I can see no practice in your log for the last two weeks. If you have been playing, add it "
    "with Manual Log on the Practice tab."
)


def report_practice_time(question: Question, player: Player) -> Answer:
    log, target = player.log, player.context.daily_target_min
    habit = player.entries["practice-habit"]
    if log.days_since_practice is None:
        return Answer((EMPTY_LOG_TEXT,), habit.why, habit.answer)
    days = [f"Today you have done {log.daily_minutes[0]} of your {target} minutes."]
    if question.has_word("yesterday"):
        days.insert(0, f"Yesterday you logged {format_count(log.daily_minutes[1], 'minute')}.")
    if log.days_since_practice > 0:
        age = "yesterday" if log.days_since_practice == 1 else f"{log.days_since_practice} days ago"
        days.append(f"You last practised {age}.")
    if log.streak_days > 1 or question.has_word("streak"):
        bound = "at least " if log.daily_minutes[CONTEXT_DAYS - 1] and _is_unbroken(player) else ""
        days.append(f"Your streak is {bound}{format_count(log.streak_days, 'day')}.")
    by_type = [
        f"{format_count(minutes, 'minute')} of {TYPE_NAMES[session_type]}"
        for session_type, minutes in log.minutes_by_type.most_common()
    ]
    return Answer(
        paragraphs=(_compare_weeks(player), join_sentences(*days)),
        why=player.entries["practice-amount"].why,
        more=f"Over the last two weeks, you logged {join_items(by_type)}.",
    )


def _is_unbroken(player: Player) -> bool:
    """Tell whether the streak reaches the start of the context, so that it may be longer."""
    return all(player.log.daily_minutes[1:])


def _compare_weeks(player: Player) -> str:
    log = player.log
    target_days = log.count_week_days(player.context.daily_target_min)
    previous = format_count(log.previous_week_minutes, "minute")
    return join_sentences(
        figures.describe_week(player) or "You have logged nothing in the last seven days.",
        f"You met your target on {format_count(target_days, 'day')}." if target_days else "",
        f"The week before, you did {previous}." if log.previous_week_minutes else "",
    )


def report_progress(question: Question, player: Player) -> Answer:
    log_text = EMPTY_LOG_TEXT if player.log.days_since_practice is None else _compare_weeks(player)
    why = "I compare an exercise only with itself, since a harder one can score lower."
    if not player.attempts:
        advice = "I have no scores to compare yet. Record this scale today and again in a few days."
        exercises = (player.create_scale(),)
        return Answer((log_text, advice), why, player.entries["plateau"].answer, exercises)
    latest = player.attempts[0]
    trend = figures.describe_trend(player) or (
        f"{figures.describe_attempt(latest)} Record the same exercise again, and I can show you "
        "the change."
    )
    return Answer(
        paragraphs=(join_sentences(trend, figures.describe_weakest_skill(player)), log_text),
        why=why,
        more=choose_focus(player, player.attempts).advice,
        exercises=(shift_exercise(latest.exercise, 0),),
    )


def report_last_score(question: Question, player: Player) -> Answer:
    if not player.attempts:
        return recommend_practice(question, player)
    attempt = _choose_attempt(question, player)
    # The advice is about this attempt, so its note figures must not be averaged with others.
    player = create_player(
        player.knowledge, player.context.model_copy(update={"attempts": [attempt]})
    )
    skill = next(
        (skill for skill in get_skill_scores(attempt) if _names_skill(question, skill)), None
    )
    focus = choose_focus(player, [attempt], skill)
    return Answer(
        paragraphs=(
            join_sentences(figures.describe_attempt(attempt), figures.describe_drift(attempt)),
            focus.advice,
        ),
        why=player.entries["scoring"].answer,
        more=player.entries[focus.topic_id].more,
        exercises=(focus.exercise,),
        lesson_words=player.entries[focus.topic_id].lesson_words,
    )


def _names_skill(question: Question, skill: str) -> bool:
    return skill in question.corrected_text.replace("long tone", "").split()


def _choose_attempt(question: Question, player: Player) -> CoachAttempt:
    if question.has_word("long tone", "long tones", "long note", "sustain"):
        return player.find_latest_attempt("longTone") or player.attempts[0]
    if question.has_word("scale", "scales", "rhythm"):
        return player.find_latest_attempt("scale") or player.attempts[0]
    return player.attempts[0]
