"""Ranks the guide's topics for a question, with BM25 and each topic's keywords."""

from collections.abc import Iterable
from dataclasses import dataclass
from itertools import pairwise

import bm25s

from windway.coach.guide import Guide, Topic
from windway.coach.language.keywords import Keyword, score_keywords
from windway.coach.language.terms import Analyzer, Terms
from windway.music.types import Instrument

# The weights are relative to the BM25 score of the topic's own terms.
TERM_PAIR_WEIGHT = 0.3
ENTRY_WEIGHT = 0.3
KEYWORD_WEIGHT = 1.4
# For a question that equals the topic's title or one of its asks.
EXACT_MATCH_BONUS = 10.0
# For a topic that has no entry for the player's instrument.
OTHER_INSTRUMENT_PENALTY = 2.5
# How many times the keywords and hints occur in a topic's document.
KEYWORD_REPEAT_COUNT = 2
BM25_K1 = 2.0

MIN_SCORE = 3.5
MIN_SMALL_TALK_SCORE = 2.0
MIN_SCORE_WITH_OFF_TOPIC_TERM = 5.5
# Without a music term, MIN_SCORE rises by this times the share of terms that the topic lacks.
UNCOVERED_SHARE_PENALTY = 5.5


@dataclass(frozen=True)
class TopicMatch:
    topic: Topic
    score: float


def list_guide_texts(guide: Guide) -> list[str]:
    return [
        text
        for topic in guide.topics.values()
        for text in (*_list_topic_texts(topic), *_list_entry_texts(topic, guide))
    ]


def _list_topic_texts(topic: Topic) -> list[str]:
    return [topic.title, *topic.asks, *(topic.keywords + topic.hints) * KEYWORD_REPEAT_COUNT]


def _list_entry_texts(topic: Topic, guide: Guide) -> list[str]:
    """Return the texts of every entry for `topic`. A computed topic has only its asks."""
    return [
        text
        for file in guide.files.values()
        for entry in file.entries
        if entry.topic == topic.id
        for text in (entry.answer, entry.why, entry.more, *entry.levels.values())
    ] or list(topic.asks)


def _list_term_pairs(terms: Terms) -> Terms:
    return tuple(" ".join(pair) for pair in pairwise(terms))


def _build_index(documents: Iterable[Iterable[Terms]]) -> bm25s.BM25:
    index = bm25s.BM25(k1=BM25_K1)
    corpus = [[term for terms in document for term in terms] for document in documents]
    index.index(corpus, show_progress=False)
    return index


def _create_query(terms: Terms) -> list[str]:
    # bm25s needs at least one token, and ignores those that it has not indexed.
    return sorted(set(terms)) or ["?"]


class TopicIndex:
    def __init__(self, guide: Guide, analyzer: Analyzer) -> None:
        self._guide = guide
        self._analyzer = analyzer
        self._topics = list(guide.topics.values())
        terms_by_text = {
            text: analyzer.extract_terms(text) for text in set(list_guide_texts(guide))
        }
        documents = [
            [terms_by_text[text] for text in _list_topic_texts(topic)] for topic in self._topics
        ]
        self._term_index = _build_index(documents)
        self._pair_index = _build_index(map(_list_term_pairs, item) for item in documents)
        self._entry_index = _build_index(
            (terms_by_text[text] for text in _list_entry_texts(topic, guide))
            for topic in self._topics
        )
        self._terms_by_topic = {
            topic.id: {term for terms in document for term in terms}
            for topic, document in zip(self._topics, documents, strict=True)
        }
        self._keywords = {
            topic.id: [Keyword.from_terms(terms_by_text[text], analyzer) for text in topic.keywords]
            for topic in self._topics
        }
        self._topic_id_by_terms = {
            terms_by_text[text]: topic.id
            for topic in self._topics
            for text in (topic.title, *topic.asks)
        }

    def rank_topics(self, terms: Terms, instrument: Instrument) -> list[TopicMatch]:
        """Return the topics, best first. Small talk is included only if it covers every term."""
        content_terms = self._analyzer.remove_stop_terms(terms)
        text_scores = (
            self._term_index.get_scores(_create_query(terms))
            + TERM_PAIR_WEIGHT * self._pair_index.get_scores(_create_query(_list_term_pairs(terms)))
            + ENTRY_WEIGHT * self._entry_index.get_scores(_create_query(content_terms))
        )
        matches = [
            TopicMatch(topic, float(text_score) + self._score_topic(topic, terms, instrument))
            for topic, text_score in zip(self._topics, text_scores, strict=True)
            if not topic.is_small_talk or self._measure_coverage(topic, terms) == 1
        ]
        return sorted(matches, key=lambda match: -match.score)

    def is_answerable(self, match: TopicMatch, terms: Terms) -> bool:
        """Decide whether `match` fits, or the question is about something else."""
        if match.topic.is_small_talk:
            return match.score >= MIN_SMALL_TALK_SCORE
        is_off_topic = not self._analyzer.off_topic_terms.isdisjoint(terms)
        if self.has_music_term(terms):
            return match.score >= (MIN_SCORE_WITH_OFF_TOPIC_TERM if is_off_topic else MIN_SCORE)
        uncovered_share = 1 - self._measure_coverage(match.topic, terms)
        min_score = MIN_SCORE + UNCOVERED_SHARE_PENALTY * uncovered_share
        return not is_off_topic and match.score >= min_score

    def has_music_term(self, terms: Terms) -> bool:
        return not self._analyzer.music_terms.isdisjoint(terms)

    def _measure_coverage(self, topic: Topic, terms: Terms) -> float:
        """Return the share of the subject terms in `terms` that the topic's document has."""
        subject_terms = {
            term
            for term in self._analyzer.remove_stop_terms(terms)
            if term not in self._analyzer.neutral_terms and not term[0].isdigit()
        }
        covered_terms = subject_terms & self._terms_by_topic[topic.id]
        return len(covered_terms) / len(subject_terms) if subject_terms else 1

    def _score_topic(self, topic: Topic, terms: Terms, instrument: Instrument) -> float:
        """Return the part of the score that does not come from BM25."""
        keyword_score = score_keywords(self._keywords[topic.id], terms, self._analyzer.stop_terms)
        score = KEYWORD_WEIGHT * keyword_score
        if self._topic_id_by_terms.get(terms) == topic.id:
            score += EXACT_MATCH_BONUS
        if not topic.is_computed and topic.id not in self._guide.entries[instrument]:
            score -= OTHER_INSTRUMENT_PENALTY
        return score
