"""Answers about one named note or key."""

from dataclasses import replace
from typing import get_args

from windway.coach.answers import figures
from windway.coach.answers.answer import Answer
from windway.coach.answers.entries import format_entry
from windway.coach.answers.wording import format_scale_name, join_items, join_sentences
from windway.coach.language.mentions import NoteMention
from windway.coach.language.question import Question
from windway.coach.player import Player
from windway.coach.spelling import add_octave, get_pitch_class, spell_key, spell_scale
from windway.music.notes import format_accidentals, parse_note
from windway.music.types import Direction, ScaleMode

MAX_LISTED_OCTAVES = 2
# "High C" on the trumpet is a tone above the top of its standard range.
HIGH_NOTE_MARGIN_SEMITONES = 2


def list_candidate_notes(mention: NoteMention, player: Player) -> list[int]:
    """Return the playable written notes that `mention` can mean, the most likely first."""
    pitch_class = get_pitch_class(mention.pitch_name)
    if mention.prefix == "concert":
        return player.list_octaves(pitch_class - player.transposition.sounding_offset)
    notes = player.list_octaves(pitch_class)
    if mention.octave is not None:
        return [
            midi for midi in notes if midi == parse_note(f"{mention.pitch_name}{mention.octave}")
        ]
    lowest, highest = player.transposition.standard_range
    usual = [midi for midi in notes if lowest <= midi <= highest + HIGH_NOTE_MARGIN_SEMITONES]
    if mention.prefix in ("low", "bottom"):
        return [min(usual)]
    if mention.prefix in ("high", "top"):
        return [max(usual)]
    if mention.prefix == "middle":
        return [min(usual, key=lambda midi: abs(midi - (lowest + highest) / 2))]
    return notes


def _spell_mention(mention: NoteMention, midi: int) -> str:
    return add_octave(spell_key(midi) if mention.prefix == "concert" else mention.pitch_name, midi)


def _decline_note(player: Player) -> Answer:
    return Answer((f"That note is outside the {player.context.instrument} range that I know.",))


def explain_note_tuning(question: Question, player: Player) -> Answer:
    guide_answer = format_entry(player.entries["tuning"], player)
    if not question.notes:
        paragraphs = (figures.describe_tuning(player), guide_answer.text)
        return replace(guide_answer, paragraphs=paragraphs)
    candidates = list_candidate_notes(question.notes[0], player)
    if not candidates:
        return _decline_note(player)
    measured = next((note for note in player.note_tunings if note.written_midi in candidates), None)
    asked = [item for item in get_args(Direction) if item in question.terms]
    if measured and measured.is_noticeable:
        midi, directions = measured.written_midi, [measured.direction]
    else:
        directions = asked or list(get_args(Direction))
        known = [midi for midi in candidates if _list_tendencies(midi, directions, player)]
        midi = measured.written_midi if measured else (known or candidates)[0]
    name = _spell_mention(question.notes[0], midi)
    finding = figures.describe_note(measured) if measured else ""
    if measured and not measured.is_noticeable:
        finding += " That is close."
    check = "" if measured else "Record it as a long tone, and I can tell you how far out it is."
    return replace(
        guide_answer,
        paragraphs=(join_sentences(finding, _advise_note(name, directions, player)), check),
        more=guide_answer.text,
        exercises=(player.create_long_tone(name),),
    )


def _list_tendencies(midi: int, directions: list[Direction], player: Player) -> list[Direction]:
    find_tendency = player.knowledge.intonation.find_tendency
    return [item for item in directions if find_tendency(player.transposition, midi, item)]


def _advise_note(name: str, directions: list[Direction], player: Player) -> str:
    midi = parse_note(name)
    if tendencies := _list_tendencies(midi, directions, player):
        return (
            f"{format_accidentals(name)} tends to be {tendencies[0]} on the "
            f"{player.context.instrument}. {player.get_tuning_fix(midi, tendencies[0])}"
        )
    fixes = [(direction, player.get_tuning_fix(midi, direction)) for direction in directions]
    return join_sentences(
        *(
            f"When {format_accidentals(name)} is {direction}, {fix[0].lower()}{fix[1:]}"
            for direction, fix in fixes
        )
    )


def explain_note_fingering(question: Question, player: Player) -> Answer:
    guide_answer = format_entry(player.entries["fingerings"], player)
    if not question.notes:
        return guide_answer
    mention, instrument = question.notes[0], player.context.instrument
    candidates = list_candidate_notes(mention, player)
    if not candidates:
        return _decline_note(player)
    table = player.knowledge.fingerings
    fingerings = {
        _spell_mention(mention, midi): fingering
        for midi in candidates[:MAX_LISTED_OCTAVES]
        if (fingering := table.find_fingering(instrument, midi - player.clef_shift))
    }
    if not fingerings:
        text = "I do not have that one, as it varies between instruments. Use a chart for yours."
        return replace(guide_answer, paragraphs=(text,), more=guide_answer.text, exercises=())
    lines = [f"{format_accidentals(name)}: {text}." for name, text in fingerings.items()]
    return replace(
        guide_answer,
        paragraphs=(
            describe_concert_note(question, player),
            *lines,
            table.charts[instrument].legend,
        ),
        more=guide_answer.text,
        exercises=(player.create_long_tone(next(iter(fingerings))),),
        lesson_words=(),
    )


def describe_concert_note(question: Question, player: Player) -> str:
    mention = next((note for note in question.notes if note.prefix == "concert"), None)
    if mention is None:
        return ""
    written = spell_key(get_pitch_class(mention.pitch_name) - player.transposition.sounding_offset)
    if get_pitch_class(written) == get_pitch_class(mention.pitch_name):
        written = mention.pitch_name
    return (
        f"Concert {format_accidentals(mention.pitch_name)} is your {format_accidentals(written)}."
    )


def list_scale_spelling(question: Question, player: Player) -> Answer:
    guide_answer = format_entry(player.entries["scales"], player)
    if not question.notes:
        return guide_answer
    mention = question.notes[0]
    mode: ScaleMode = "major"
    if question.has_word("minor"):
        mode = "harmonicMinor" if question.has_word("harmonic") else "naturalMinor"
    offset = player.transposition.sounding_offset if mention.prefix == "concert" else 0
    scale = player.create_scale(mode, get_pitch_class(mention.pitch_name) - offset)
    names = [format_accidentals(name) for name in spell_scale(scale)]
    signature_scale = (
        scale if mode == "major" else scale.model_copy(update={"mode": "naturalMinor"})
    )
    altered = [format_accidentals(name) for name in spell_scale(signature_scale)[:-1] if name[1:]]
    text = join_sentences(
        describe_concert_note(question, player),
        f"{format_scale_name(scale)} is {', '.join(names)}.",
        f"Its key signature has {join_items(altered) if altered else 'no sharps or flats'}.",
        "For melodic minor, raise the sixth and seventh notes on the way up."
        if question.has_word("melodic")
        else "",
    )
    return replace(
        guide_answer,
        paragraphs=(text, "Say the notes aloud, then play it slowly."),
        why=player.entries["key-signatures"].why,
        more=guide_answer.text,
        exercises=(scale,),
        lesson_words=(),
    )
