"""Standard fingerings and slide positions (content/coach/fingerings.yaml)."""

from pydantic import Field

from windway.music.base import MusicModel
from windway.music.notes import parse_note
from windway.music.types import Instrument


class HarmonicSeries(MusicModel):
    open_notes: tuple[str, ...]
    lowest_note: str | None = None
    steps: tuple[str, ...]
    """The fingering that lowers an open note by 0, 1, 2... semitones."""
    suffix: str = ""

    def find_fingering(self, midi: int) -> str | None:
        if self.lowest_note and midi < parse_note(self.lowest_note):
            return None
        distances = [parse_note(note) - midi for note in self.open_notes]
        usable = [distance for distance in distances if 0 <= distance < len(self.steps)]
        return self.steps[min(usable)] + self.suffix if usable else None


class Overblow(MusicModel):
    """Notes that reuse the fingering `semitones` below, with `suffix` appended."""

    notes: tuple[str, str]
    semitones: int
    suffix: str


class Chart(MusicModel):
    notes: dict[str, str] = Field(default_factory=dict)
    overblows: tuple[Overblow, ...] = ()
    series: tuple[HarmonicSeries, ...] = ()
    legend: str


class FingeringTable(MusicModel):
    charts: dict[Instrument, Chart]

    def find_fingering(self, instrument: Instrument, midi: int) -> str | None:
        """`midi` is written pitch in the instrument's default transposition."""
        chart = self.charts[instrument]
        listed = {parse_note(note): fingering for note, fingering in chart.notes.items()}
        if midi in listed:
            return listed[midi]
        for overblow in chart.overblows:
            if parse_note(overblow.notes[0]) <= midi <= parse_note(overblow.notes[1]):
                return listed[midi - overblow.semitones] + overblow.suffix
        options = [series.find_fingering(midi) for series in chart.series]
        return ", or ".join(option for option in options if option) or None
