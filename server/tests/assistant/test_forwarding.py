import json

import anyio
import httpx2
import pytest

from sotto.assistant.factory import create_knowledge_service
from sotto.assistant.forwarding_service import MAX_RESPONSE_BYTES, ForwardingKnowledgeService

SERVICE_URL = "https://knowledge.example.com/ask"


@pytest.fixture
def forward_message(app, client):
    """Post a message while the mock transport's `handler` acts as the museum's service."""

    def post_message(handler, **options):
        transport = httpx2.MockTransport(handler)
        app.state.knowledge_service = ForwardingKnowledgeService(
            SERVICE_URL, transport=transport, **options
        )
        return client.post("/assistant", json={"message": "Toilets?"})

    return post_message


def test_the_url_setting_selects_forwarding(settings):
    settings = settings.model_copy(update={"knowledge_service_url": SERVICE_URL})

    assert isinstance(create_knowledge_service(settings), ForwardingKnowledgeService)


def test_the_service_receives_the_message_alone(forward_message):
    requests = []

    def record_request(request):
        requests.append((str(request.url), json.loads(request.content)))
        return httpx2.Response(200, json={"reply": "Upstairs."})

    forward_message(record_request)

    assert requests == [(SERVICE_URL, {"message": "Toilets?"})]


def test_the_services_reply_is_returned(forward_message):
    body = {"reply": "Upstairs.", "screenLinks": [{"screen": "map"}]}

    assert forward_message(lambda _: httpx2.Response(200, json=body)).json() == body


@pytest.mark.parametrize(
    "service_response",
    [
        httpx2.Response(500, json={"reply": "Failed."}),
        httpx2.Response(302, headers={"Location": "/sign-in"}),
        httpx2.Response(200, text="<html></html>"),
        httpx2.Response(200, json={"reply": ""}),
        httpx2.Response(200, json={"reply": "Upstairs.", "padding": "a" * MAX_RESPONSE_BYTES}),
    ],
)
def test_an_invalid_response_is_a_bad_gateway(forward_message, service_response):
    response = forward_message(lambda _: service_response)

    assert (response.status_code, response.json()["code"]) == (502, "knowledge_service_unavailable")


def test_a_connection_error_is_a_bad_gateway(forward_message):
    def refuse_connection(request):
        raise httpx2.ConnectError("Connection refused.")

    assert forward_message(refuse_connection).status_code == 502


def test_a_service_that_never_replies_times_out(forward_message):
    assert forward_message(lambda _: anyio.sleep_forever(), timeout_sec=0.01).status_code == 502
