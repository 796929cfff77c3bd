"""Canonical forms of hand-typed values.

A value that has no canonical form is returned as typed, so that validation can quote it.
"""

import re
import unicodedata
from collections.abc import Callable
from functools import cache
from typing import get_args

from windway.catalogue.lessons import Category
from windway.music.types import Dynamic, Instrument, Level, NoteValue, ScaleMode

Normalizer = Callable[[str], object]

_INVISIBLE_CHARACTERS = re.compile("[\u00ad\u200b\u2060\ufeff]")
_ID_SEPARATORS = re.compile(r"[\s_\-\u2010-\u2015\u2212]+")
_PITCH_SPELLINGS = {"♭": "b", "♯": "#", "flat": "b", "sharp": "#"}


def normalize_text(text: str) -> str:
    """Compose accents, drop invisible characters and collapse white space."""
    visible_text = _INVISIBLE_CHARACTERS.sub("", text)
    return " ".join(unicodedata.normalize("NFC", visible_text).split())


def fold_text(text: str) -> str:
    """Return `text` in lower case, without accents or repeated white space."""
    decomposed = unicodedata.normalize("NFKD", normalize_text(text)).casefold()
    return "".join(character for character in decomposed if not unicodedata.combining(character))


@cache
def fold_keyword(text: str) -> str:
    """Return one form for `videoPath`, `Video Path`, `video_path` and `video-path`."""
    return _ID_SEPARATORS.sub("", fold_text(text))


def normalize_id(text: str) -> str:
    return _ID_SEPARATORS.sub("-", fold_text(text))


def normalize_path(text: str) -> str:
    return normalize_text(text).replace("\\", "/")


def normalize_integer(text: str) -> int | str:
    digits = fold_text(text)
    return int(digits) if re.fullmatch("[0-9]{1,9}", digits) else text


def normalize_pitch(text: str) -> str:
    """Return `Bb3` for `B♭3`, `BB3`, `bb 3` or `B flat 3`, and likewise for a key."""
    pitch = fold_keyword(text)
    for spelling, accidental in _PITCH_SPELLINGS.items():
        pitch = pitch.replace(spelling, accidental)
    # A hyphen before the octave could be a sign, so `C-1` must not become `C1`.
    return text if re.search(r"-\s*\d", text) else pitch.capitalize()


def create_choice_normalizer(choices: tuple[str, ...]) -> Normalizer:
    choices_by_keyword = {fold_keyword(choice): choice for choice in choices}
    return lambda text: choices_by_keyword.get(fold_keyword(text), text)


LESSON_NORMALIZERS: dict[str, Normalizer] = {
    "id": normalize_id,
    "instrument": create_choice_normalizer(get_args(Instrument)),
    "title": normalize_text,
    "level": create_choice_normalizer(get_args(Level)),
    "category": create_choice_normalizer(get_args(Category)),
    "order": normalize_integer,
    "videoPath": normalize_path,
    "thumbPath": normalize_path,
    "description": normalize_text,
}
EXERCISE_NORMALIZERS: dict[str, Normalizer] = {
    "kind": create_choice_normalizer(("scale", "longTone")),
    "key": normalize_pitch,
    "mode": create_choice_normalizer(get_args(ScaleMode)),
    "octaves": normalize_integer,
    "tempo": normalize_integer,
    "noteValue": create_choice_normalizer(get_args(NoteValue)),
    "note": normalize_pitch,
    "durationSec": normalize_integer,
    "dynamic": create_choice_normalizer(get_args(Dynamic)),
}
