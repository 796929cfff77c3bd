"""A guide entry as an answer for one player."""

import re
from functools import partial

from windway.coach.answers.answer import Answer
from windway.coach.guide import Entry
from windway.coach.player import Player
from windway.coach.spelling import get_pitch_class, spell_key
from windway.music.notes import format_accidentals, format_note, parse_note

# A note in brackets, such as [Bb2] or [F], follows the player's clef.
_BRACKETED_NOTE = re.compile(r"\[([A-G][#b]?)(\d)?\]")


def format_entry(entry: Entry, player: Player) -> Answer:
    """Return `entry` for the player's level and clef."""
    shift_notes = partial(_BRACKETED_NOTE.sub, partial(_shift_note, semitones=player.clef_shift))
    level_text = entry.levels.get(player.context.level, "")
    return Answer(
        paragraphs=(shift_notes(f"{entry.answer} {level_text}".strip()),),
        why=shift_notes(entry.why),
        more=shift_notes(entry.more),
        exercises=(player.adapt_exercise(entry.exercise),) if entry.exercise else (),
        lesson_words=entry.lesson_words,
    )


def _shift_note(match: re.Match[str], semitones: int) -> str:
    pitch_name, octave = match.groups()
    if octave is None:
        return format_accidentals(spell_key(get_pitch_class(pitch_name) + semitones))
    return format_accidentals(format_note(parse_note(pitch_name + octave) + semitones))
