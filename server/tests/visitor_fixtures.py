import pytest
import time_machine

from sotto.orm import get_utc_now
from tests.factories import build_artwork
from tests.visitors import create_visitor


@pytest.fixture
def ana(client, session):
    return create_visitor(client, session, "Ana")


@pytest.fixture
def ben(client, session):
    return create_visitor(client, session, "Ben")


@pytest.fixture
def artwork(save):
    artwork = build_artwork()
    save(artwork)
    return artwork


@pytest.fixture
def exclusive_artwork(save):
    artwork = build_artwork(exclusive=True)
    save(artwork)
    return artwork


@pytest.fixture
def clock():
    with time_machine.travel(get_utc_now(), tick=False) as clock:
        yield clock
