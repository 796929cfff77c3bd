"""Ranks the guide's topics for a question, with BM25 and each topic's keywords."""

import math
from collections.abc import Iterable
from dataclasses import dataclass

import bm25s

from windway.coach.guide import Entry, Guide, Topic
from windway.coach.language.keywords import Keyword, score_keywords
from windway.coach.language.terms import Analyzer, Terms
from windway.music.types import Instrument

KEYWORD_WEIGHT = 1.0
DOMINANT_KEYWORD_WEIGHT = 1.3
HINT_WEIGHT = 0.3
# The keyword score of a question that equals one of the topic's asks.
EXACT_ASK_SCORE = 5.0
TOPIC_TEXT_WEIGHT = 0.32
ENTRY_TEXT_WEIGHT = 0.12
# Players ask about some topics far more often. The number of asks stands for that.
ASK_COUNT_WEIGHT = 0.35
# The factor for a topic that has no entry for the player's instrument.
OTHER_INSTRUMENT_WEIGHT = 0.6

MIN_SCORE_WITH_HINT = 0.65
MIN_SCORE_WITHOUT_HINT = 1.0
DECISIVE_SCORE = 2.8
# Shares of the question's subject terms.
MAX_SHARE_ABSENT_FROM_GUIDE = 0.4
MIN_SHARE_IN_TOPIC_WITH_KEYWORD = 0.5
MIN_SHARE_IN_TOPIC_WITHOUT_KEYWORD = 0.6


@dataclass(frozen=True)
class TopicMatch:
    topic: Topic
    score: float
    """The evidence in the question."""
    rank_score: float
    """`score` with a bonus for common topics."""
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
        self._topic_id_by_ask = {
            analyzer.extract_terms(ask): topic.id for topic in self._topics for ask in topic.asks
        }
        self._terms_by_text = {
            text: analyzer.extract_content_terms(text) for text in list_guide_texts(guide)
        }
        self._known_terms = analyzer.music_terms.union(*self._terms_by_text.values())
        self._terms_by_topic = {
            topic.id: {
                term for text in _list_topic_texts(topic) for term in self._terms_by_text[text]
            }
            for topic in self._topics
        }
        self._topic_index = self._build_index(_list_topic_texts(topic) for topic in self._topics)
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
        text_scores = TOPIC_TEXT_WEIGHT * self._topic_index.get_scores(query)
        text_scores += ENTRY_TEXT_WEIGHT * self._entry_indexes[instrument].get_scores(query)
        matches = [
            self._score_topic(topic, float(text_score), terms, instrument)
            for topic, text_score in zip(self._topics, text_scores, strict=True)
        ]
        return sorted(matches, key=lambda match: -match.rank_score)

    def is_answerable(self, match: TopicMatch, terms: Terms) -> bool:
        """Decide whether `match` fits, or the question is about something else.

        Without a music term, the topic must account for most of the question.
        """
        analyzer = self._analyzer
        min_score = MIN_SCORE_WITH_HINT if match.has_hint else MIN_SCORE_WITHOUT_HINT
        if match.score < min_score and not match.has_keyword:
            return False
        subject_terms = {
            term
            for term in analyzer.remove_stop_terms(terms)
            if term not in analyzer.neutral_terms and not term[0].isdigit()
        }
        term_count = len(subject_terms)
        absent_count = len(subject_terms - self._known_terms)
        is_in_guide = absent_count <= MAX_SHARE_ABSENT_FROM_GUIDE * term_count
        if self.has_music_term(terms):
            # A guide entry can open by naming its topic. A computed answer needs a closer fit.
            if match.has_keyword or not match.topic.is_computed:
                return match.has_keyword or is_in_guide
        elif not analyzer.off_topic_terms.isdisjoint(terms):
            return False
        if match.score >= DECISIVE_SCORE:
            return True
        min_share = (
            MIN_SHARE_IN_TOPIC_WITH_KEYWORD
            if match.has_keyword
            else MIN_SHARE_IN_TOPIC_WITHOUT_KEYWORD
        )
        topic_count = len(subject_terms & self._terms_by_topic[match.topic.id])
        return is_in_guide and topic_count >= min_share * term_count

    def has_music_term(self, terms: Terms) -> bool:
        return not self._analyzer.music_terms.isdisjoint(terms)

    def _score_topic(
        self, topic: Topic, text_score: float, terms: Terms, instrument: Instrument
    ) -> TopicMatch:
        keyword_score = score_keywords(self._keywords[topic.id], terms, self._analyzer.stop_terms)
        if self._topic_id_by_ask.get(terms) == topic.id:
            keyword_score = EXACT_ASK_SCORE
        hint_score = score_keywords(self._hints[topic.id], terms, self._analyzer.stop_terms)
        keyword_weight = DOMINANT_KEYWORD_WEIGHT if topic.is_dominant else KEYWORD_WEIGHT
        score = text_score + max(keyword_weight * keyword_score, HINT_WEIGHT * hint_score)
        bonus = ASK_COUNT_WEIGHT * math.log(len(topic.asks)) * min(1, score)
        applies = topic.is_computed or topic.id in self._guide.entries[instrument]
        weight = 1 if applies else OTHER_INSTRUMENT_WEIGHT
        return TopicMatch(
            topic,
            score=weight * score,
            rank_score=weight * score + (bonus if applies else 0),
            has_keyword=keyword_score > 0,
            has_hint=hint_score > 0,
        )

    def _parse_keywords(self, texts: Iterable[str]) -> list[Keyword]:
        return [Keyword.from_text(text, self._analyzer) for text in texts]

    def _build_index(self, documents: Iterable[list[str]]) -> bm25s.BM25:
        index = bm25s.BM25(b=0.5)
        index.index(
            [[term for text in texts for term in self._terms_by_text[text]] for texts in documents],
            show_progress=False,
        )
        return index
