"""The notes, durations and instruments that a question names."""

import re
import unicodedata
from dataclasses import dataclass

MINUTES_PER_HOUR = 60

_NUMBER_WORDS = {
    "two": 2, "three": 3, "four": 4, "five": 5, "six": 6, "seven": 7, "eight": 8, "nine": 9,
    "ten": 10, "twelve": 12, "fifteen": 15, "twenty": 20, "twenty five": 25, "thirty": 30,
    "forty": 40, "forty five": 45, "fifty": 50, "sixty": 60, "ninety": 90, "one": 1, "a few": 5,
}  # fmt: skip
_DURATION_PHRASES = {
    "an hour and a half": 90, "half an hour": 30, "half hour": 30, "quarter of an hour": 15,
    "an hour": 60,
}  # fmt: skip
_DURATION = re.compile(
    rf"\b(?:(?P<phrase>{'|'.join(_DURATION_PHRASES)})"
    rf"|(?P<count>\d{{1,4}}(?:\.\d)?|{'|'.join(_NUMBER_WORDS)}) ?(?:more |spare |free )?"
    r"(?P<unit>minutes?|mins?|minuets?|minuts?|hours?|hrs?))\b",
    re.IGNORECASE,
)
_NOTE = re.compile(
    r"(?:\b(?P<prefix>low|bottom|middle|high|top|concert|open|my|written) )?"
    r"(?<![\w.#])(?P<letter>[a-g])(?P<accidental>##?|b| ?sharp| ?flat| natural)?(?P<octave>[0-8])?"
    r"(?![\w#]|\.\w)",
    re.IGNORECASE,
)
# In "why is my D sharp?", "sharp" describes the tuning of D.
_PREDICATE_START = re.compile(r"\b(?:is|whys|are)(?: my| the)? $", re.IGNORECASE)
_PREDICATE_END = re.compile(r"\s*(?:$|[?.!,]|(?:when|all|and|even|every)\b)", re.IGNORECASE)
_INSTRUMENT = re.compile(
    r"(?<!like a )(?<!like an )(?<!than a )(?<!from )"
    r"\b(flute|oboe|clarinet|sax(?:ophone)?|trumpet|trombone"
    r"|euphonium|tuba|bassoon|(?<=french )horn|guitar|violin|viola|cello|drums|ukulele|banjo"
    r"|harmonica|bagpipes|recorder|harp|(?:(?<=learn )|(?<=tune my )|(?<=play the ))piano)\b"
)


@dataclass(frozen=True)
class NoteMention:
    pitch_name: str
    """ASCII name without an octave, such as Bb."""
    octave: int | None
    prefix: str | None
    """The word before the note, such as low or concert."""


def normalize_text(text: str) -> str:
    """Reduce `text` to ASCII with single spaces and no apostrophes. Case is kept."""
    text = text.replace("𝄪", "##").translate(str.maketrans("♯♭’‘-–—", "#b''   "))
    text = unicodedata.normalize("NFKD", text).encode("ascii", "ignore").decode()
    text = re.sub(r"\b([A-G][#b]?)'s\b", r"\1", text)
    text = re.sub(r"'ll\b", " will", text)
    return " ".join(text.replace("'", "").split())


def find_minutes(text: str) -> int | None:
    match = _DURATION.search(text)
    if match is None:
        return None
    if match["phrase"]:
        return _DURATION_PHRASES[match["phrase"].lower()]
    count = _NUMBER_WORDS.get(match["count"].lower()) or float(match["count"])
    return round(count * MINUTES_PER_HOUR if match["unit"].lower().startswith("h") else count)


def find_notes(text: str) -> list[NoteMention]:
    return [_create_mention(match) for match in _NOTE.finditer(text) if _is_note(match)]


def find_instrument_names(text: str) -> list[str]:
    """Return instrument ids, and the names of instruments that Windway does not teach.

    "Horn" alone is slang for any wind instrument, so only "French horn" counts.
    """
    return ["saxophone" if name == "sax" else name for name in _INSTRUMENT.findall(text)]


def replace_mentions(text: str) -> str:
    """Replace each note, duration and time signature with a placeholder word for the search."""
    text = re.sub(r"\b\d{1,2}/(?:2|4|8)\b", "metersign", text)
    text = _DURATION.sub("duration minute", text)
    return _NOTE.sub(_replace_note, text)


def _is_note(match: re.Match[str]) -> bool:
    """Tell the note A from the article."""
    if match["letter"] not in "aA" or match["prefix"] or match["octave"]:
        return True
    if match["accidental"] in ("#", "b"):
        return True
    is_sentence_start = match.string[: match.start()].rstrip()[-1:] in ("", ".", "?", "!")
    return match["letter"] == "A" and not is_sentence_start and not match.string.isupper()


def _has_tuning_predicate(match: re.Match[str]) -> bool:
    return (
        match["accidental"] in (" sharp", " flat")
        and _PREDICATE_START.search(match.string[: match.start()]) is not None
        and _PREDICATE_END.match(match.string, match.end()) is not None
    )


def _create_mention(match: re.Match[str]) -> NoteMention:
    word = "" if _has_tuning_predicate(match) else (match["accidental"] or "").strip().lower()
    accidental = {"sharp": "#", "flat": "b", "natural": ""}.get(word, word)
    return NoteMention(
        pitch_name=match["letter"].upper() + accidental,
        octave=int(match["octave"]) if match["octave"] else None,
        prefix=match["prefix"].lower() if match["prefix"] else None,
    )


def _replace_note(match: re.Match[str]) -> str:
    if not _is_note(match):
        return match[0]
    predicate = match["accidental"] if _has_tuning_predicate(match) else ""
    return f"{match['prefix'] or ''} notename{predicate}"
