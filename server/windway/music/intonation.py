"""Known intonation tendencies and general advice in content/intonation.json."""

from functools import cache
from pathlib import Path

from windway.music.base import MusicModel
from windway.music.instruments import MidiRange, TranspositionRow
from windway.music.types import Direction, Family, Instrument

TREBLE_CLEF_EUPHONIUM_SHIFT_SEMITONES = 14


class Tendency(MusicModel):
    written_range: MidiRange
    """Written pitch in the instrument's default transposition."""
    direction: Direction
    fix: str


class IntonationTable(MusicModel):
    tendencies: dict[Instrument, tuple[Tendency, ...]]
    family_advice: dict[Family, dict[Direction, str]]

    def find_tendency(
        self, transposition: TranspositionRow, written_midi: int, direction: Direction
    ) -> Tendency | None:
        """Return the tendency that covers `written_midi`, as written for `transposition`."""
        if transposition.id == "trebleClefEuphonium":
            written_midi -= TREBLE_CLEF_EUPHONIUM_SHIFT_SEMITONES
        for tendency in self.tendencies[transposition.instrument]:
            lowest, highest = tendency.written_range
            if tendency.direction == direction and lowest <= written_midi <= highest:
                return tendency
        return None


@cache
def load_intonation(content_directory: Path) -> IntonationTable:
    """Read intonation.json, once per `content_directory` and process."""
    content = (content_directory / "intonation.json").read_bytes()
    return IntonationTable.model_validate_json(content)
