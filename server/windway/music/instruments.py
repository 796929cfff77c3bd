"""The instrument and transposition table in content/instruments.json."""

from functools import cache
from pathlib import Path
from typing import Literal

from windway.music.base import MusicModel
from windway.music.types import Family, Instrument, Transposition

MidiRange = tuple[int, int]
"""Lowest and highest written MIDI number, both inclusive."""


class InstrumentRow(MusicModel):
    id: Instrument
    name: str
    family: Family
    default_transposition: Transposition


class TranspositionRow(MusicModel):
    id: Transposition
    instrument: Instrument
    label: str
    key: str
    clef: Literal["treble", "bass"]
    sounding_offset: int
    """Sounding pitch minus written pitch, in semitones."""
    first_year_range: MidiRange
    standard_range: MidiRange
    full_range: MidiRange


class InstrumentTable(MusicModel):
    instruments: tuple[InstrumentRow, ...]
    transpositions: tuple[TranspositionRow, ...]

    def get_instrument(self, instrument: Instrument) -> InstrumentRow:
        return next(row for row in self.instruments if row.id == instrument)

    def get_transposition(self, transposition: Transposition) -> TranspositionRow:
        return next(row for row in self.transpositions if row.id == transposition)

    def get_default_transposition(self, instrument: Instrument) -> TranspositionRow:
        return self.get_transposition(self.get_instrument(instrument).default_transposition)

    def validate_transposition(self, instrument: Instrument, transposition: Transposition) -> None:
        """Raise ValueError unless `transposition` is a row of `instrument`."""
        if self.get_transposition(transposition).instrument != instrument:
            raise ValueError(f"transposition {transposition} does not belong to {instrument}")


@cache
def load_instruments(content_directory: Path) -> InstrumentTable:
    """Read instruments.json, once per `content_directory` and process."""
    content = (content_directory / "instruments.json").read_bytes()
    return InstrumentTable.model_validate_json(content)
