from datetime import timedelta

from fastapi import APIRouter, Request
from sqlalchemy.orm import Session

from sotto.assistant.knowledge_service import KnowledgeService
from sotto.assistant.schemas import AssistantReply, AssistantRequest
from sotto.assistant.unanswered_questions import delete_expired_questions, record_question
from sotto.database import DatabaseDependency, run_in_transaction
from sotto.rate_limits.service import RateLimit

router = APIRouter(tags=["assistant"])

# Everyone on the museum's Wi-Fi shares one address.
ADDRESS_RATE_LIMIT = RateLimit("assistant", max_attempts=600, window=timedelta(minutes=1))


@router.post("/assistant", response_model_exclude_none=True)
async def ask_assistant(
    body: AssistantRequest, request: Request, database: DatabaseDependency
) -> AssistantReply:
    """Answer a visitor's question, or refer it to the information desk."""

    def admit_request(session: Session) -> None:
        ADDRESS_RATE_LIMIT.record_attempt(database, request.client.host if request.client else "")
        delete_expired_questions(session)

    await run_in_transaction(database, admit_request)
    knowledge_service: KnowledgeService = request.app.state.knowledge_service
    answer = await knowledge_service.answer_question(database, body.message)
    if answer.is_declined:
        await run_in_transaction(database, lambda session: record_question(session, body.message))
    return AssistantReply(reply=answer.text, screen_links=list(answer.links) or None)
