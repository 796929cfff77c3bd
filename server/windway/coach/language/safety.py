"""Detection of questions about pain, dizziness or distress (content/coach/safety.yaml)."""

import re

from windway.music.base import MusicModel


class SafetyRule(MusicModel):
    id: str
    patterns: tuple[str, ...]
    answer: str
    why: str
    more: str


class SafetyRules(MusicModel):
    harmless_patterns: tuple[str, ...]
    rules: tuple[SafetyRule, ...]

    def find_rule(self, corrected_text: str) -> SafetyRule | None:
        """Return the first rule that matches outside the harmless figures of speech."""
        text = re.sub(_join_patterns(self.harmless_patterns), "_", corrected_text)
        return next(
            (rule for rule in self.rules if re.search(_join_patterns(rule.patterns), text)), None
        )


def _join_patterns(patterns: tuple[str, ...]) -> str:
    return rf"\b(?:{'|'.join(patterns)})\b"
