"""Everything that the coach reads from the content directory."""

from dataclasses import dataclass
from functools import cache
from pathlib import Path

from windway.coach.fingerings import FingeringTable
from windway.coach.guide import Guide, load_guide, read_yaml
from windway.coach.language.safety import SafetyRules
from windway.coach.language.search import TopicIndex, list_guide_texts
from windway.coach.language.terms import Analyzer, Vocabulary
from windway.music.instruments import InstrumentTable, load_instruments
from windway.music.intonation import IntonationTable, load_intonation


@dataclass(frozen=True)
class Knowledge:
    guide: Guide
    analyzer: Analyzer
    index: TopicIndex
    safety: SafetyRules
    fingerings: FingeringTable
    glossary: dict[tuple[str, ...], str]
    """Definitions, by the spellings of their term."""
    instruments: InstrumentTable
    intonation: IntonationTable


@cache
def load_knowledge(content_directory: Path) -> Knowledge:
    """Read and index the content. The router calls this at start-up to fill the cache."""
    coach_directory = content_directory / "coach"
    guide = load_guide(coach_directory)
    vocabulary = Vocabulary.model_validate(read_yaml(coach_directory / "vocabulary.yaml"))
    analyzer = Analyzer(vocabulary, list_guide_texts(guide))
    definitions = read_yaml(coach_directory / "glossary.yaml")["definitions"]
    return Knowledge(
        guide=guide,
        analyzer=analyzer,
        index=TopicIndex(guide, analyzer),
        safety=SafetyRules.model_validate(read_yaml(coach_directory / "safety.yaml")),
        fingerings=FingeringTable.model_validate(read_yaml(coach_directory / "fingerings.yaml")),
        glossary={tuple(term.split(", ")): text for term, text in definitions.items()},
        instruments=load_instruments(content_directory),
        intonation=load_intonation(content_directory),
    )
