"""The player who asks: their instrument, their figures and the exercises that suit them."""

from dataclasses import dataclass

from windway.coach.guide import Entry, StandardExercise
from windway.coach.knowledge import Knowledge
from windway.coach.schemas import CoachAttempt, CoachContext
from windway.coach.spelling import get_pitch_class, spell_key
from windway.coach.summary import (
    NoteTuning,
    PracticeLog,
    list_note_tunings,
    list_own_attempts,
    summarize_log,
)
from windway.music.exercises import ExercisePreset, LongTonePreset, ScalePreset
from windway.music.instruments import TranspositionRow
from windway.music.intonation import TREBLE_CLEF_EUPHONIUM_SHIFT_SEMITONES
from windway.music.notes import SEMITONES_PER_OCTAVE, format_note, parse_note
from windway.music.types import Direction, Level, ScaleMode

LONG_TONE_SEC: dict[Level, int] = {"beginner": 6, "intermediate": 8, "advanced": 12}
SCALE_TEMPO_BPM: dict[Level, int] = {"beginner": 66, "intermediate": 80, "advanced": 96}


@dataclass(frozen=True)
class Player:
    """Exercises here are in the player's written pitch. `links` converts them for the app."""

    knowledge: Knowledge
    context: CoachContext
    transposition: TranspositionRow
    log: PracticeLog
    attempts: list[CoachAttempt]
    """Newest first."""
    note_tunings: list[NoteTuning]

    @property
    def entries(self) -> dict[str, Entry]:
        return self.knowledge.guide.entries[self.context.instrument]

    @property
    def clef_shift(self) -> int:
        """The player's written pitch minus that of the guide and of presets, in semitones."""
        is_shifted = self.transposition.id == "trebleClefEuphonium"
        return TREBLE_CLEF_EUPHONIUM_SHIFT_SEMITONES if is_shifted else 0

    def find_latest_attempt(self, kind: str) -> CoachAttempt | None:
        return next((item for item in self.attempts if item.exercise.kind == kind), None)

    def get_tuning_fix(self, written_midi: int, direction: Direction) -> str:
        intonation = self.knowledge.intonation
        tendency = intonation.find_tendency(self.transposition, written_midi, direction)
        family = self.knowledge.instruments.get_instrument(self.context.instrument).family
        return tendency.fix if tendency else intonation.family_advice[family][direction]

    def list_octaves(self, pitch_class: int) -> list[int]:
        """Return the playable notes of `pitch_class`, the most comfortable first."""
        lowest, highest = self.transposition.full_range
        centre = sum(self.transposition.first_year_range) / 2
        notes = range(lowest + (pitch_class - lowest) % SEMITONES_PER_OCTAVE, highest + 1)
        return sorted(notes[::SEMITONES_PER_OCTAVE], key=lambda midi: abs(midi - centre))

    def create_long_tone(self, note: str | None = None) -> LongTonePreset:
        """The default note is a comfortable concert F."""
        concert_f = get_pitch_class("F") - self.transposition.sounding_offset
        return LongTonePreset(
            kind="longTone",
            note=note or format_note(self.list_octaves(concert_f)[0]),
            duration_sec=LONG_TONE_SEC[self.context.level],
            dynamic="mf",
        )

    def create_scale(self, mode: ScaleMode = "major", tonic: int | None = None) -> ScalePreset:
        """The default tonic is concert B♭, or concert G for a minor scale."""
        if tonic is None:
            concert_key = "Bb" if mode in ("major", "chromatic") else "G"
            tonic = get_pitch_class(concert_key) - self.transposition.sounding_offset
        return ScalePreset(
            kind="scale",
            key=spell_key(tonic, mode),
            mode=mode,
            octaves=1,
            tempo=SCALE_TEMPO_BPM[self.context.level],
            note_value="quarter",
        )

    def adapt_exercise(self, exercise: ExercisePreset | StandardExercise) -> ExercisePreset:
        """Fit an entry's exercise to the player's clef and level."""
        if exercise == "longTone":
            return self.create_long_tone()
        if isinstance(exercise, str):
            modes: dict[str, ScaleMode] = {"minorScale": "harmonicMinor", "chromatic": "chromatic"}
            return self.create_scale(modes.get(exercise, "major"))
        preset = shift_exercise(exercise, self.clef_shift)
        if self.context.level != "beginner":
            return preset
        if preset.kind == "scale":
            return preset.model_copy(update={"octaves": 1, "note_value": "quarter"})
        lowest, highest = self.transposition.first_year_range
        is_easy = lowest <= parse_note(preset.note) <= highest
        return self.create_long_tone(preset.note if is_easy else None)


def create_player(knowledge: Knowledge, context: CoachContext) -> Player:
    transposition = knowledge.instruments.get_transposition(context.transposition)
    attempts = list_own_attempts(context)
    tunings = list_note_tunings(attempts, transposition)
    return Player(knowledge, context, transposition, summarize_log(context), attempts, tunings)


def shift_exercise(exercise: ExercisePreset, semitones: int) -> ExercisePreset:
    """Transpose `exercise`. The result is a plain preset, also for an attempt's exercise."""
    if exercise.kind == "longTone":
        note = format_note(parse_note(exercise.note) + semitones) if semitones else exercise.note
        return LongTonePreset(
            kind="longTone", note=note, duration_sec=exercise.duration_sec, dynamic=exercise.dynamic
        )
    key = spell_key(get_pitch_class(exercise.key) + semitones, exercise.mode)
    return ScalePreset(**exercise.model_dump(include=set(ScalePreset.model_fields)) | {"key": key})
