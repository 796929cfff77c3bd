"""Ranks the guide's topics for a question, with BM25 and each topic's keywords."""

from collections.abc import Iterable
from dataclasses import dataclass

import bm25s

from windway.coach.guide import Entry, Guide, Topic
from windway.coach.language.keywords import Keyword, score_keywords
from windway.coach.language.terms import Analyzer, Terms
from windway.music.types import Instrument

KEYWORD_WEIGHT = 1.0
DOMINANT_KEYWORD_WEIGHT = 1.5
HINT_WEIGHT = 0.35
ASK_WEIGHT = 0.16
ENTRY_WEIGHT = 0.08
# The factor for a topic that has no entry for the player's instrument.
OTHER_INSTRUMENT_WEIGHT = 0.6

MIN_SCORE = 0.6
MIN_SCORE_WITHOUT_KEYWORD_OR_HINT = 0.75
# The largest share of a question's terms that may be absent from the guide.
MAX_UNKNOWN_SHARE_WITH_MUSIC_TERM = 0.4
MAX_UNKNOWN_SHARE_WITH_KEYWORD = 0.26


@dataclass(frozen=True)
class TopicMatch:
    topic: Topic
    score: float
    has_keyword: bool
    has_hint: bool


def list_guide_texts(guide: Guide) -> list[str]:
    texts = [text for topic in guide.topics.values() for text in _list_topic_texts(topic)]
    entries = [entry for file in guide.files.values() for entry in file.entries]
    return texts + [text for entry in entries for text in _list_entry_texts(entry)]


def _list_topic_texts(topic: Topic) -> list[str]:
    return [topic.title, *topic.keywords, *topic.hints, *topic.asks]


def _list_entry_texts(entry: Entry | None) -> list[str]:
    return [entry.answer, entry.why, entry.more, *entry.levels.values()] if entry else []


class TopicIndex:
    def __init__(self, guide: Guide, analyzer: Analyzer) -> None:
        self._guide = guide
        self._analyzer = analyzer
        self._topics = list(guide.topics.values())
        self._keywords = {topic.id: self._parse_keywords(topic.keywords) for topic in self._topics}
        self._hints = {topic.id: self._parse_keywords(topic.hints) for topic in self._topics}
        self._terms_by_text = {
            text: analyzer.extract_content_terms(text) for text in list_guide_texts(guide)
        }
        self._known_terms = analyzer.music_terms.union(*self._terms_by_text.values())
        self._ask_index = self._build_index(_list_topic_texts(topic) for topic in self._topics)
        self._entry_indexes = {
            instrument: self._build_index(
                _list_entry_texts(entries.get(topic.id)) or list(topic.asks)
                for topic in self._topics
            )
            for instrument, entries in guide.entries.items()
        }

    def rank_topics(self, terms: Terms, instrument: Instrument) -> list[TopicMatch]:
        """Return every topic, best first."""
        # bm25s needs at least one token, and ignores those that it has not indexed.
        query = sorted(set(self._analyzer.remove_stop_terms(terms))) or ["?"]
        text_scores = ASK_WEIGHT * self._ask_index.get_scores(query)
        text_scores += ENTRY_WEIGHT * self._entry_indexes[instrument].get_scores(query)
        matches = [
            self._score_topic(topic, float(text_score), terms, instrument)
            for topic, text_score in zip(self._topics, text_scores, strict=True)
        ]
        return sorted(matches, key=lambda match: -match.score)

    def is_answerable(self, match: TopicMatch, terms: Terms) -> bool:
        """Decide whether `match` fits, or the question is about something else.

        "How do I clean my oven?" has a keyword, but no music term and a word that the guide lacks.
        """
        has_cue = match.has_keyword or match.has_hint
        if match.score < (MIN_SCORE if has_cue else MIN_SCORE_WITHOUT_KEYWORD_OR_HINT):
            return False
        unknown_share = self.measure_unknown_share(terms)
        if self.has_music_term(terms):
            return match.has_keyword or unknown_share <= MAX_UNKNOWN_SHARE_WITH_MUSIC_TERM
        if match.has_keyword:
            return unknown_share <= MAX_UNKNOWN_SHARE_WITH_KEYWORD
        return match.has_hint and unknown_share == 0

    def has_music_term(self, terms: Terms) -> bool:
        return not self._analyzer.music_terms.isdisjoint(terms)

    def measure_unknown_share(self, terms: Terms) -> float:
        subject_terms = {
            term
            for term in self._analyzer.remove_stop_terms(terms)
            if term not in self._analyzer.neutral_terms and not term[0].isdigit()
        }
        return len(subject_terms - self._known_terms) / max(1, len(subject_terms))

    def _score_topic(
        self, topic: Topic, text_score: float, terms: Terms, instrument: Instrument
    ) -> TopicMatch:
        keyword_score = score_keywords(self._keywords[topic.id], terms, self._analyzer.stop_terms)
        hint_score = score_keywords(self._hints[topic.id], terms, self._analyzer.stop_terms)
        keyword_weight = DOMINANT_KEYWORD_WEIGHT if topic.is_dominant else KEYWORD_WEIGHT
        score = text_score + max(keyword_weight * keyword_score, HINT_WEIGHT * hint_score)
        if not topic.is_computed and topic.id not in self._guide.entries[instrument]:
            score *= OTHER_INSTRUMENT_WEIGHT
        return TopicMatch(topic, score, has_keyword=keyword_score > 0, has_hint=hint_score > 0)

    def _parse_keywords(self, texts: Iterable[str]) -> list[Keyword]:
        return [Keyword.from_text(text, self._analyzer) for text in texts]

    def _build_index(self, documents: Iterable[list[str]]) -> bm25s.BM25:
        index = bm25s.BM25(b=0.5)
        index.index(
            [[term for text in texts for term in self._terms_by_text[text]] for texts in documents],
            show_progress=False,
        )
        return index
