from enum import StrEnum


class Wing(StrEnum):
    A = "A"
    B = "B"


class ExhibitionKind(StrEnum):
    LONG_TERM = "longTerm"
    SPECIAL = "special"


class OutletType(StrEnum):
    RESTAURANT = "restaurant"
    CAFE = "cafe"
    SHOP = "shop"


class PinCategory(StrEnum):
    EXHIBITION = "exhibition"
    OUTLET = "outlet"
    FACILITY = "facility"
    STOP = "stop"
    VENUE = "venue"


class FacilityType(StrEnum):
    TOILET = "toilet"
    LIFT = "lift"


class TourCategory(StrEnum):
    DISPLAY = "display"
    SPECIAL = "special"
    BUILDING = "building"
    KIDS = "kids"


class Audience(StrEnum):
    ADULT = "adult"
    CHILD = "child"
