from enum import StrEnum
from typing import Annotated

from pydantic import Field, StringConstraints

from sotto.orm import MAX_ID_LENGTH
from sotto.schemas import ApiModel

MAX_MESSAGE_LENGTH = 500
MAX_REPLY_LENGTH = 4000
MAX_SCREEN_LINK_COUNT = 6


class AssistantRequest(ApiModel):
    message: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_MESSAGE_LENGTH)
    ]


class LinkedScreen(StrEnum):
    EXHIBITION = "exhibition"
    EVENT = "event"
    ARTWORK = "artwork"
    TOUR = "tour"
    PIN = "pin"
    WHATS_ON = "whatsOn"
    TOURS = "tours"
    DINE_AND_SHOP = "dineAndShop"
    MAP = "map"
    SEARCH = "search"


class ScreenLink(ApiModel):
    """A screen of the app. An exhibition, event, artwork, tour or pin needs its `id`."""

    screen: LinkedScreen
    id: Annotated[str, Field(max_length=MAX_ID_LENGTH)] | None = None


class AssistantReply(ApiModel):
    reply: Annotated[str, Field(min_length=1, max_length=MAX_REPLY_LENGTH)]
    screen_links: Annotated[list[ScreenLink], Field(max_length=MAX_SCREEN_LINK_COUNT)] | None = None
