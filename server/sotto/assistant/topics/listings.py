"""Exhibitions and events, singly and as lists."""

from collections import defaultdict
from datetime import date
from functools import partial

from sotto.assistant.knowledge_service import Answer, build_answer
from sotto.assistant.language.question import Question
from sotto.assistant.language.terms import contains_terms, extract_terms
from sotto.assistant.schemas import LinkedScreen, ScreenLink
from sotto.assistant.topic_matching import Topic
from sotto.assistant.topics.content import VisibleContent
from sotto.assistant.topics.formatting import (
    build_link,
    format_date,
    format_excerpt,
    format_list,
    join_sentences,
)
from sotto.assistant.topics.tours import answer_kids_tours
from sotto.catalog.enums import ExhibitionKind
from sotto.sync.schemas import Event, Exhibition

MAX_RECORD_LINK_COUNT = 3
LISTING_CONTEXT = "whatson where when open start end finish until floor see about"
PRICE_CONTEXT = "price ticket entry pay"
# An event is of a kind if its title or description contains one of the kind's words.
WORDS_BY_EVENT_KIND = {
    "talk": "talk",
    "music": "music",
    "film": "film",
    "workshop": "workshop, materials",
    "guided": "guided, guide, tour",
    "story": "story",
    "child": "child",
}


def list_listing_topics(content: VisibleContent) -> list[Topic]:
    events_by_title = defaultdict(list)
    for event in content.events:
        events_by_title[event.title].append(event)
    return [
        Topic(
            ["whatson", "whatson floor", "happening", "anything special"],
            "current museum anything special interesting good fun",
            partial(_answer_programme, content),
        ),
        Topic(
            ["exhibition", "permanent", "temporary", "upcoming", "upcoming exhibition"],
            "whatson current new next when open start collection",
            partial(_answer_exhibition_list, content),
        ),
        Topic(
            [
                "event",
                "upcoming event",
                "child event",
                "story event",
                "child whatson",
                "guided tour",
                *(kind for kind in WORDS_BY_EVENT_KIND if kind not in ("child", "story")),
            ],
            f"{LISTING_CONTEXT} price live next artwork",
            partial(_answer_event_list, content),
        ),
        *(_build_exhibition_topic(content, exhibition) for exhibition in content.exhibitions),
        *(_build_event_topic(content, events) for events in events_by_title.values()),
    ]


def _describe_run(exhibition: Exhibition, today: date) -> str:
    start = (
        f"from {format_date(exhibition.start_date, today)}" if exhibition.start_date > today else ""
    )
    end = f"until {format_date(exhibition.end_date, today)}" if exhibition.end_date else ""
    return f"{start} {end}".strip() or "all year"


def _describe_time(content: VisibleContent, event: Event) -> str:
    start, end = event.starts_at.astimezone(content.zone), event.ends_at.astimezone(content.zone)
    day = "today" if start.date() == content.today else format_date(start.date(), content.today)
    return f"{day}, {start:%H:%M} to {end:%H:%M}"


def _select_exhibitions(content: VisibleContent, question: Question) -> list[Exhibition]:
    dates = question.dates or [content.today]
    return [
        exhibition
        for exhibition in content.exhibitions
        if exhibition.start_date <= dates[-1]
        and (exhibition.end_date or date.max) >= dates[0]
        and question.level in (None, exhibition.floor)
    ]


def _select_events(content: VisibleContent, question: Question, dates: list[date]) -> list[Event]:
    """Return the unfinished events on one of `dates`, or on any date if it is empty."""

    def is_on_dates(event: Event) -> bool:
        start, end = (time.astimezone(content.zone) for time in (event.starts_at, event.ends_at))
        return not dates or any(start.date() <= day <= end.date() for day in dates)

    return [
        event
        for event in content.events
        if event.ends_at > question.now
        and is_on_dates(event)
        and question.level in (None, content.pins_by_id[event.location_pin_id].level)
    ]


def _format_exhibitions(
    content: VisibleContent, heading: str, exhibitions: list[Exhibition]
) -> str:
    lines = (
        f"{exhibition.title}: Floor {exhibition.floor}, {_describe_run(exhibition, content.today)}"
        for exhibition in exhibitions
    )
    return format_list(heading, lines) if exhibitions else "I found no exhibitions for that."


def _format_events(content: VisibleContent, events: list[Event]) -> str:
    lines = (
        join_sentences(f"{event.title}: {_describe_time(content, event)}", event.price_note)
        for event in events
    )
    return format_list("Events", lines) if events else "I found no events for that."


def _build_list_links(
    screen: LinkedScreen, records: list[Event] | list[Exhibition]
) -> list[ScreenLink]:
    record_links = [build_link(screen, record.id) for record in records[:MAX_RECORD_LINK_COUNT]]
    return [*record_links, build_link(LinkedScreen.WHATS_ON)]


def _answer_programme(content: VisibleContent, question: Question) -> Answer:
    events = _select_events(content, question, question.dates or [content.today])
    exhibitions = _select_exhibitions(content, question)
    event_paragraphs = [_format_events(content, events)] if events else []
    return build_answer(
        "\n\n".join([*event_paragraphs, _format_exhibitions(content, "Exhibitions", exhibitions)]),
        *_build_list_links(LinkedScreen.EVENT, events),
    )


def _answer_exhibition_list(content: VisibleContent, question: Question) -> Answer:
    heading, exhibitions = "Exhibitions", _select_exhibitions(content, question)
    if question.terms & extract_terms("upcoming, next, soon, coming"):
        heading = "Coming soon"
        exhibitions = [item for item in content.exhibitions if item.start_date > content.today]
    for word, kind in (
        ("permanent", ExhibitionKind.LONG_TERM),
        ("temporary", ExhibitionKind.SPECIAL),
    ):
        if contains_terms(question.terms, word):
            exhibitions = [exhibition for exhibition in exhibitions if exhibition.kind == kind]
    return build_answer(
        _format_exhibitions(content, heading, exhibitions),
        *_build_list_links(LinkedScreen.EXHIBITION, exhibitions),
    )


def _answer_event_list(content: VisibleContent, question: Question) -> Answer:
    events = _select_events(content, question, question.dates)
    for kind in WORDS_BY_EVENT_KIND:
        if contains_terms(question.terms, kind):
            events = [event for event in events if kind in _list_kinds(event)]
    paragraphs = [_format_events(content, events)]
    links = _build_list_links(LinkedScreen.EVENT, events)
    if contains_terms(question.terms, "child") and (tours := answer_kids_tours(content, question)):
        paragraphs.append(tours.text)
        links += tours.links
    return build_answer("\n\n".join(paragraphs), *links)


def _list_kinds(event: Event) -> list[str]:
    terms = extract_terms(_join_texts(event))
    return [kind for kind, words in WORDS_BY_EVENT_KIND.items() if terms & extract_terms(words)]


def _join_texts(event: Event) -> str:
    return f"{event.title}. {event.description} {event.price_note or ''}"


def _build_exhibition_topic(content: VisibleContent, exhibition: Exhibition) -> Topic:
    location = content.describe_location(content.pins_by_id[exhibition.pin_id])
    excerpt = format_excerpt(exhibition.summary)
    facts = join_sentences(
        f"{exhibition.title} is on {location}, {_describe_run(exhibition, content.today)}",
        exhibition.price_note and f"Entry: {exhibition.price_note}",
    )
    answer = build_answer(
        f"{facts}\n\n{excerpt}".strip(),
        build_link(LinkedScreen.EXHIBITION, exhibition.id),
        build_link(LinkedScreen.PIN, exhibition.pin_id),
    )
    price_context = (
        f"{PRICE_CONTEXT} {exhibition.price_note} child" if exhibition.price_note else ""
    )
    return Topic(
        [exhibition.title, f"{exhibition.title} exhibition"],
        f"{LISTING_CONTEXT} duration artwork temporary {price_context} {exhibition.summary}",
        lambda _: answer,
    )


def _build_event_topic(content: VisibleContent, occurrences: list[Event]) -> Topic:
    title = occurrences[0].title
    price_context = PRICE_CONTEXT if occurrences[0].price_note else ""

    def answer_question(question: Question) -> Answer | None:
        events = [event for event in occurrences if event.ends_at > question.now]
        if not events:
            return None
        events_on_dates = _select_events(content, question, question.dates)
        event = next((event for event in events if event in events_on_dates), events[0])
        pin = content.pins_by_id[event.location_pin_id]
        facts = join_sentences(
            f"{title}: {_describe_time(content, event)}",
            f"{pin.name}, {content.describe_location(pin)}",
            event.price_note,
        )
        return build_answer(
            f"{facts}\n\n{format_excerpt(event.description)}".strip(),
            build_link(LinkedScreen.EVENT, event.id),
        )

    return Topic(
        [title, f"{title} event", *(f"{title} {kind}" for kind in _list_kinds(occurrences[0]))],
        f"{LISTING_CONTEXT} duration book {price_context} {_join_texts(occurrences[0])}",
        answer_question,
    )
