from functools import partial
from operator import attrgetter

from sotto.assistant.knowledge_service import Answer, build_answer
from sotto.assistant.language.question import Question
from sotto.assistant.schemas import LinkedScreen
from sotto.assistant.topic_matching import Topic
from sotto.assistant.topics.content import VisibleContent
from sotto.assistant.topics.formatting import build_link, format_list, join_sentences
from sotto.catalog.enums import Audience, TourCategory
from sotto.sync.schemas import Tour

MAX_SUGGESTION_COUNT = 3
TOUR_CONTEXT = "tour audioguide audio listen app duration start where stops recommend"


def list_tour_topics(content: VisibleContent) -> list[Topic]:
    if not content.tours:
        return []
    return [
        Topic(
            ["tour", "highlights"],
            f"{TOUR_CONTEXT} longest whatson artwork",
            partial(_answer_all_tours, content),
        ),
        Topic(
            ["child", "child tour", "anything for child", "child friendly", "child quiz"],
            f"{TOUR_CONTEXT} whatson entertain amuse occupied game hunt short age exhibition",
            partial(answer_kids_tours, content),
        ),
        Topic(
            ["short", "short tour", "short visit"],
            f"{TOUR_CONTEXT} highlights whatson lunch break kill open",
            partial(_answer_short_tours, content),
        ),
        *(_build_tour_topic(content, tour) for tour in content.tours),
    ]


def _describe_tour(content: VisibleContent, tour: Tour) -> str:
    first_pin = content.pins_by_id.get(content.stops_by_id[tour.stop_ids[0]].pin_id or "")
    start = f", starting on Floor {first_pin.level}" if first_pin else ""
    return f"{tour.title}: about {tour.duration_min} min{start}"


def _build_suggestions(content: VisibleContent, heading: str, tours: list[Tour]) -> Answer:
    return build_answer(
        format_list(heading, (_describe_tour(content, tour) for tour in tours)),
        *(build_link(LinkedScreen.TOUR, tour.id) for tour in tours[:MAX_SUGGESTION_COUNT]),
        build_link(LinkedScreen.TOURS),
    )


def _answer_all_tours(content: VisibleContent, question: Question) -> Answer:
    tours = sorted(content.tours, key=attrgetter("duration_min"), reverse=True)
    return _build_suggestions(content, "These audio tours are in the app", tours)


def answer_kids_tours(content: VisibleContent, question: Question) -> Answer | None:
    tours = [tour for tour in content.tours if tour.audience == Audience.CHILD]
    return (
        _build_suggestions(content, "These tours are made for children", tours) if tours else None
    )


def _answer_short_tours(content: VisibleContent, question: Question) -> Answer:
    """Suggest the longest tours that fit the visitor's time, or else the shortest."""
    adult_tours = [tour for tour in content.tours if tour.audience == Audience.ADULT]
    tours = sorted(adult_tours or content.tours, key=attrgetter("duration_min"))
    fitting_tours = [tour for tour in tours if tour.duration_min <= (question.duration_min or 0)]
    if fitting_tours:
        heading, tours = (
            f"These tours fit into {question.duration_min} minutes",
            fitting_tours[::-1],
        )
    else:
        heading = "These are the shortest tours"
    return _build_suggestions(content, heading, tours[:MAX_SUGGESTION_COUNT])


def _build_tour_topic(content: VisibleContent, tour: Tour) -> Topic:
    answer = build_answer(
        join_sentences(_describe_tour(content, tour), tour.summary),
        build_link(LinkedScreen.TOUR, tour.id),
    )
    exhibition = content.current_exhibitions_by_id.get(tour.exhibition_id or "")
    audience_word = "child" if tour.audience == Audience.CHILD else ""
    phrasings = [f"{tour.title} tour"]
    if exhibition:
        phrasings += [
            f"{exhibition.title} {word} {audience_word}" for word in ("tour", "audioguide")
        ]
    # A title that the tour shares with its exhibition names the exhibition.
    if not exhibition or exhibition.title != tour.title:
        phrasings.append(tour.title)
    if tour.category == TourCategory.BUILDING:
        phrasings += ["history", "building history", "history tour", "building tour"]
    return Topic(phrasings, f"{TOUR_CONTEXT} {tour.summary}", lambda _: answer)
