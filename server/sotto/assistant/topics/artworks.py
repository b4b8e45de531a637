"""Artworks and artists. Works that share a title or a surname share one topic."""

from functools import partial

from rapidfuzz import fuzz

from sotto.assistant.artwork_index import ArtworkIndex
from sotto.assistant.knowledge_service import Answer, build_answer
from sotto.assistant.language.question import Question
from sotto.assistant.language.words import normalize_text, split_words
from sotto.assistant.schemas import LinkedScreen
from sotto.assistant.topic_matching import CANDIDATE_PHRASING_COUNT, Topic
from sotto.assistant.topics.content import VisibleContent
from sotto.assistant.topics.formatting import (
    build_link,
    format_excerpt,
    format_list,
    join_sentences,
)
from sotto.sync.schemas import Artwork, MapPin

MAX_LISTED_WORK_COUNT = 4
ARTWORK_CONTEXT = (
    "artwork artist who where when year medium about whatson hang print poster collection "
    "story history today"
)
ART_CUE_WORDS = {
    *("by", "who", "about", "artist", "art", "artwork", "artworks", "work", "works"),
    *("painted", "painting", "paintings", "picture", "pictures", "sculpture"),
}
MIN_NAME_SIMILARITY = 90


def find_artwork_candidates(
    content: VisibleContent, index: ArtworkIndex, question: Question
) -> list[Topic]:
    """Return the topics that `question` may mean, first those on show, then those of most works."""
    names = index.find_names(question.terms, CANDIDATE_PHRASING_COUNT)
    works_by_name = {name: index.list_works(name) for name in names}
    displayed_topics, stored_topics = [], []
    for name, works in sorted(works_by_name.items(), key=lambda item: -len(item[1])):
        works.sort(key=lambda work: _find_pin(content, work) is None)
        if _find_pin(content, works[0]):
            displayed_topics.append(_build_topic(content, name, works))
        elif _is_named_explicitly(name, works, question):
            stored_topics.append(_build_topic(content, name, works))
    return displayed_topics + stored_topics


def _build_topic(content: VisibleContent, name: str, works: list[Artwork]) -> Topic:
    details = dict.fromkeys(
        text for work in works for text in (work.artist, work.year, work.medium)
    )
    return Topic(
        [name], " ".join([ARTWORK_CONTEXT, *details]), partial(_answer_works, content, works)
    )


def _find_pin(content: VisibleContent, artwork: Artwork) -> MapPin | None:
    if not content.is_on_show(artwork.exhibition_id):
        return None
    exhibition = content.current_exhibitions_by_id.get(artwork.exhibition_id or "")
    return content.pins_by_id.get(artwork.pin_id or (exhibition.pin_id if exhibition else ""))


def _is_named_explicitly(name: str, works: list[Artwork], question: Question) -> bool:
    """Tell whether the question spells out `name` and means it as a title or an artist.

    A large collection has a title for almost anything, such as "Swimming Pool".
    """
    question_text = " ".join(question.words)
    if fuzz.partial_ratio(name, question_text) < MIN_NAME_SIMILARITY:
        return False
    is_bare_name = question_text.removeprefix("where is ") == name
    is_full_artist_name = " " in name and any(normalize_text(work.artist) == name for work in works)
    has_art_cue = not ART_CUE_WORDS.isdisjoint(set(question.words) - set(name.split()))
    return is_bare_name or is_full_artist_name or has_art_cue


def _select_closest_works(works: list[Artwork], question: Question) -> list[Artwork]:
    """Narrow `works` by any artist or year that the question adds."""
    word_counts = [
        len({*question.words}.intersection(split_words(f"{work.artist} {work.year}")))
        for work in works
    ]
    max_word_count = max(word_counts)
    return [work for work, count in zip(works, word_counts, strict=True) if count == max_word_count]


def _answer_works(content: VisibleContent, works: list[Artwork], question: Question) -> Answer:
    works = _select_closest_works(works, question)
    if len(works) == 1:
        return _describe_work(content, works[0])
    listed_works = works[:MAX_LISTED_WORK_COUNT]
    links = [build_link(LinkedScreen.ARTWORK, work.id) for work in listed_works]
    heading = f"I found {len(works):,} works"
    if len(works) > len(listed_works):
        heading += ", including"
        links.append(build_link(LinkedScreen.SEARCH))
    return build_answer(
        format_list(heading, (_format_line(content, work) for work in listed_works)), *links
    )


def _format_credit(artwork: Artwork) -> str:
    year = f" ({artwork.year})" if artwork.year else ""
    artist = f" by {artwork.artist}" if artwork.artist else ""
    return f"{artwork.title}{year}{artist}"


def _format_line(content: VisibleContent, artwork: Artwork) -> str:
    pin = _find_pin(content, artwork)
    return _format_credit(artwork) + (f", Floor {pin.level}" if pin else "")


def _describe_work(content: VisibleContent, artwork: Artwork) -> Answer:
    links = [build_link(LinkedScreen.ARTWORK, artwork.id)]
    location = "I have no gallery location for it"
    if pin := _find_pin(content, artwork):
        location = f"Find it in {pin.name}, {content.describe_location(pin)}"
        links.append(build_link(LinkedScreen.PIN, pin.id))
    facts = join_sentences(_format_credit(artwork), artwork.medium, location)
    return build_answer(f"{facts}\n\n{format_excerpt(artwork.body)}".strip(), *links)
