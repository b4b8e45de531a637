from typing import Protocol


class KnowledgeService(Protocol):
    pass
