from sotto.assistant.built_in_service import BuiltInKnowledgeService
from sotto.assistant.forwarding_service import ForwardingKnowledgeService
from sotto.assistant.knowledge_service import KnowledgeService
from sotto.settings import Settings


def create_knowledge_service(settings: Settings) -> KnowledgeService:
    if settings.knowledge_service_url:
        return ForwardingKnowledgeService(settings.knowledge_service_url)
    return BuiltInKnowledgeService()
