"""Forwards each message, and nothing about its sender, to the museum's own service."""

import logging
from http import HTTPStatus

import anyio
import httpx2

from sotto.assistant.knowledge_service import Answer
from sotto.assistant.schemas import AssistantReply
from sotto.database import Database
from sotto.errors import SottoError

logger = logging.getLogger(__name__)

# Below the app's 15 s, so that the app receives the error.
DEFAULT_TIMEOUT_SEC = 10
MAX_RESPONSE_BYTES = 64 * 1024


class KnowledgeServiceUnavailableError(SottoError):
    status_code = HTTPStatus.BAD_GATEWAY
    code = "knowledge_service_unavailable"


class ForwardingKnowledgeService:
    def __init__(
        self,
        url: str,
        timeout_sec: float = DEFAULT_TIMEOUT_SEC,
        transport: httpx2.AsyncBaseTransport | None = None,
    ) -> None:
        self._url = url
        self._timeout_sec = timeout_sec
        # The client's own timeout restarts at every chunk, so answer_question sets the deadline.
        self._client = httpx2.AsyncClient(timeout=None, transport=transport)

    async def warm_up(self, database: Database) -> None:
        """Do nothing, because this service has no cache."""

    async def answer_question(self, database: Database, message: str) -> Answer:
        try:
            with anyio.fail_after(self._timeout_sec):
                reply = AssistantReply.model_validate_json(await self._fetch_body(message))
        except (TimeoutError, httpx2.HTTPError, ValueError) as error:
            # The error's text can contain the URL, and the URL can contain a key.
            logger.error("The request to KNOWLEDGE_SERVICE_URL failed: %s", type(error).__name__)
            raise KnowledgeServiceUnavailableError(
                "The knowledge service gave no valid reply."
            ) from error
        return Answer(reply.reply, tuple(reply.screen_links or ()))

    async def _fetch_body(self, message: str) -> bytes:
        body = b""
        async with self._client.stream("POST", self._url, json={"message": message}) as response:
            response.raise_for_status()
            async for chunk in response.aiter_bytes():
                body += chunk
                if len(body) > MAX_RESPONSE_BYTES:
                    raise ValueError(f"The response body exceeds {MAX_RESPONSE_BYTES} bytes.")
        return body
