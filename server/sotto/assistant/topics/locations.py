"""Outlets, rooms, toilets and lifts."""

from functools import partial

from sotto.assistant.knowledge_service import Answer, build_answer
from sotto.assistant.language.question import Question
from sotto.assistant.schemas import LinkedScreen
from sotto.assistant.topic_matching import Topic
from sotto.assistant.topics.content import VisibleContent
from sotto.assistant.topics.formatting import build_link, format_list, join_sentences
from sotto.catalog.enums import FacilityType, OutletType, PinCategory
from sotto.sync.schemas import MapPin, Outlet
from sotto.wording import join_phrases

PHRASINGS_BY_OUTLET_TYPE = {
    OutletType.CAFE: ["cafe", "coffee", "cake", "sandwich"],
    OutletType.RESTAURANT: ["restaurant", "dinner", "book a table"],
    OutletType.SHOP: [
        "shop",
        "souvenir",
        "gift",
        "buy postcard",
        "buy prints",
        "get a print",
        "buy poster",
    ],
}
PHRASINGS_BY_FACILITY_TYPE = {
    FacilityType.TOILET: ["toilet", "where toilet", "ladies"],
    FacilityType.LIFT: ["lift", "where lift"],
}
LOCATION_CONTEXT = "where find near floor wing map museum get go"
OUTLET_CONTEXT = f"{LOCATION_CONTEXT} open late when buy serve"


def list_location_topics(content: VisibleContent) -> list[Topic]:
    map_answer = build_answer(
        "The map shows every floor, and works offline.", build_link(LinkedScreen.MAP)
    )
    return [
        *_list_dining_topics(content),
        *(_build_outlet_topic(content, outlet) for outlet in content.outlets),
        *(
            Topic(
                PHRASINGS_BY_FACILITY_TYPE[kind],
                LOCATION_CONTEXT,
                partial(_answer_facility, content, kind),
            )
            for kind in FacilityType
        ),
        *(_build_room_topic(content, pin) for pin in _list_room_pins(content)),
        Topic(["map"], f"{LOCATION_CONTEXT} app", lambda _: map_answer),
    ]


def _list_dining_topics(content: VisibleContent) -> list[Topic]:
    outlets = [outlet for outlet in content.outlets if outlet.type != OutletType.SHOP]
    if not outlets:
        return []
    lines = (
        join_sentences(
            f"{outlet.name}, Floor {content.pins_by_id[outlet.pin_id].level}", outlet.hours
        )
        for outlet in outlets
    )
    answer = build_answer(
        format_list("You can eat and drink at", lines),
        *(build_link(LinkedScreen.PIN, outlet.pin_id) for outlet in outlets),
        build_link(LinkedScreen.DINE_AND_SHOP),
    )
    phrasings = [
        "food",
        "where food",
        "somewhere to eat",
        "anywhere to eat",
        "place to eat",
        "get food",
        "lunch",
        "where lunch",
        "drink",
        "where drink",
        "cafe restaurant",
    ]
    return [Topic(phrasings, OUTLET_CONTEXT, lambda _: answer)]


def _build_outlet_topic(content: VisibleContent, outlet: Outlet) -> Topic:
    text = join_sentences(
        f"{outlet.name} is on {content.describe_location(content.pins_by_id[outlet.pin_id])}",
        outlet.description,
    )
    details = join_sentences(outlet.hours and f"Hours: {outlet.hours}", outlet.booking_note)
    answer = build_answer(
        f"{text}\n\n{details}".strip(), build_link(LinkedScreen.PIN, outlet.pin_id)
    )
    food_context = "" if outlet.type == OutletType.SHOP else "food drink"
    return Topic(
        [outlet.name, *PHRASINGS_BY_OUTLET_TYPE[outlet.type]],
        f"{OUTLET_CONTEXT} {food_context} {outlet.description} {details}",
        lambda _: answer,
    )


def _answer_facility(
    content: VisibleContent, kind: FacilityType, question: Question
) -> Answer | None:
    pins = sorted(
        (pin for pin in content.pins_by_id.values() if pin.facility_type == kind),
        key=lambda pin: (pin.level, pin.wing),
    )
    if not pins:
        return None
    pins_on_level = [pin for pin in pins if pin.level == question.level]
    shown_pins = pins_on_level or pins
    levels = list(dict.fromkeys(str(pin.level) for pin in shown_pins))
    floors = f"{'Floor' if len(levels) == 1 else 'Floors'} {join_phrases(levels)}"
    lowest_level_pins = [pin for pin in shown_pins if pin.level == shown_pins[0].level]
    wings = join_phrases(list(dict.fromkeys(f"Wing {pin.wing}" for pin in lowest_level_pins)))
    text = f"There are {kind}s on {floors}" + (f", in {wings}." if len(levels) == 1 else ".")
    return build_answer(text, *(build_link(LinkedScreen.PIN, pin.id) for pin in lowest_level_pins))


def _list_room_pins(content: VisibleContent) -> list[MapPin]:
    """Return one pin per room name. A pin that only hidden records use could reveal them."""
    used_pin_ids = {
        *(exhibition.pin_id for exhibition in content.exhibitions),
        *(
            content.stops_by_id[stop_id].pin_id
            for tour in content.tours
            for stop_id in tour.stop_ids
        ),
    }
    pins = content.pins_by_id.values()
    used_pins = [pin for pin in pins if pin.id in used_pin_ids]
    venue_pins = [pin for pin in pins if pin.category == PinCategory.VENUE]
    return list({pin.name: pin for pin in used_pins + venue_pins}.values())


def _build_room_topic(content: VisibleContent, pin: MapPin) -> Topic:
    answer = build_answer(
        f"{pin.name}: {content.describe_location(pin)}.", build_link(LinkedScreen.PIN, pin.id)
    )
    return Topic([pin.name], LOCATION_CONTEXT, lambda _: answer)
