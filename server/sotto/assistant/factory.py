from sotto.assistant.knowledge_service import KnowledgeService
from sotto.settings import Settings


def create_knowledge_service(settings: Settings) -> KnowledgeService:
    return object()
