from datetime import UTC, datetime

import pytest
import time_machine

WEDNESDAY_MORNING = datetime(2027, 3, 10, 10, 15, tzinfo=UTC)


@pytest.fixture
def clock():
    with time_machine.travel(WEDNESDAY_MORNING) as traveller:
        yield traveller


@pytest.fixture
def ask_assistant(client, clock):
    """Post a message, and return the body of the successful response."""

    def post_message(message):
        response = client.post("/assistant", json={"message": message})
        assert response.status_code == 200
        return response.json()

    return post_message
