"""What one part of the back office contributes: routes, navigation and dashboard items."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass, field
from enum import StrEnum

from fastapi import APIRouter

from sotto.admin.context import RequestContext

MAX_ATTENTION_LINKS = 5


class NavigationGroup(StrEnum):
    CONTENT = "Content"
    VISITORS = "Visitors"
    MUSEUM = "Museum"


@dataclass(frozen=True)
class NavigationEntry:
    label: str
    url: str
    icon: str
    group: NavigationGroup


@dataclass(frozen=True)
class Link:
    label: str
    url: str
    detail: str = ""


@dataclass(frozen=True)
class AttentionItem:
    """A dashboard card, which is shown while `count` is above zero.

    `links` holds at most MAX_ATTENTION_LINKS examples, and `url` is the page that lists them all.
    """

    title: str
    icon: str
    count: int
    url: str
    links: Sequence[Link] = ()


@dataclass(frozen=True)
class Section:
    router: APIRouter = field(default_factory=APIRouter)
    navigation: Sequence[NavigationEntry] = ()
    list_attention_items: Callable[[RequestContext], Sequence[AttentionItem]] = lambda _: ()
