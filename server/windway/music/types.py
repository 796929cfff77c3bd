"""Closed value sets. A test keeps the instrument ids equal to content/instruments.json."""

from typing import Literal

Instrument = Literal[
    "flute",
    "oboe",
    "clarinet",
    "saxophone",
    "trumpet",
    "horn",
    "trombone",
    "tuba",
    "euphonium",
    "bassoon",
]
Transposition = Literal[
    "flute",
    "oboe",
    "clarinet",
    "bassoon",
    "sopranoSaxophone",
    "altoSaxophone",
    "tenorSaxophone",
    "baritoneSaxophone",
    "trumpet",
    "horn",
    "trombone",
    "bassClefEuphonium",
    "trebleClefEuphonium",
    "tuba",
]
Family = Literal["flute", "doubleReed", "singleReed", "brass"]
Level = Literal["beginner", "intermediate", "advanced"]
Direction = Literal["sharp", "flat"]

ScaleKey = Literal[
    "C", "C#", "Db", "D", "Eb", "E", "F", "F#", "G", "G#", "Ab", "A", "Bb", "B"
]  # fmt: skip
ScaleMode = Literal["major", "naturalMinor", "harmonicMinor", "chromatic"]
NoteValue = Literal["quarter", "eighth"]
Dynamic = Literal["pp", "p", "mp", "mf", "f", "ff"]
