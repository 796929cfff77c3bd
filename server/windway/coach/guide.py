"""The practice guide in content/coach: topics, and each instrument's entries for them."""

from dataclasses import dataclass
from pathlib import Path
from typing import Annotated, Any, Literal

import yaml
from pydantic import BeforeValidator, Field

from windway.music.base import MusicModel
from windway.music.exercises import ExercisePreset
from windway.music.types import Instrument, Level

# A preset that is worked out for the player's instrument.
StandardExercise = Literal["longTone", "scale", "minorScale", "chromatic"]
CommaSeparated = Annotated[tuple[str, ...], BeforeValidator(lambda text: text.split(", "))]


class Topic(MusicModel):
    id: str
    title: str
    is_computed: bool = False
    """The answer comes from code and the player's context, not from an entry."""
    is_small_talk: bool = False
    """The topic matches only a message that has no other subject."""
    keywords: CommaSeparated = ()
    hints: CommaSeparated = ()
    """Related words, which are indexed but score no keyword match."""
    asks: tuple[str, ...]


class Entry(MusicModel):
    topic: str
    answer: str
    levels: dict[Level, str] = Field(default_factory=dict)
    why: str
    more: str
    exercise: ExercisePreset | StandardExercise | None = None
    lesson_words: tuple[str, ...] = ()


class GuideFile(MusicModel):
    instruments: tuple[Instrument, ...]
    entries: tuple[Entry, ...]


@dataclass(frozen=True)
class Guide:
    topics: dict[str, Topic]
    files: dict[str, GuideFile]
    entries: dict[Instrument, dict[str, Entry]]
    """By instrument, then by topic id."""

    def list_instruments(self, topic_id: str) -> list[Instrument]:
        return [instrument for instrument, entries in self.entries.items() if topic_id in entries]

    def is_instrument_specific(self, topic_id: str) -> bool:
        return any(
            entry.topic == topic_id
            for file in self.files.values()
            if len(file.instruments) < len(self.entries)
            for entry in file.entries
        )


def read_yaml(path: Path) -> Any:
    return yaml.load(path.read_bytes(), Loader=yaml.CSafeLoader)


def load_guide(coach_directory: Path) -> Guide:
    topics = [
        Topic.model_validate(topic)
        for path in sorted(coach_directory.glob("topics/*.yaml"))
        for topic in read_yaml(path)["topics"]
    ]
    files = {
        path.stem: GuideFile.model_validate(read_yaml(path))
        for path in sorted(coach_directory.glob("guide/*.yaml"))
    }
    entries: dict[Instrument, dict[str, Entry]] = {}
    # The file with the fewest instruments is applied last, so its entry wins.
    for file in sorted(files.values(), key=lambda file: -len(file.instruments)):
        for instrument in file.instruments:
            entries.setdefault(instrument, {}).update({item.topic: item for item in file.entries})
    return Guide({topic.id: topic for topic in topics}, files, entries)
