"""The assistant's FAQ entries, and the questions that it could not answer."""

from fastapi import APIRouter

from sotto.admin.records.routes import build_resource_router
from sotto.admin.section import NavigationEntry, NavigationGroup, Section
from sotto.admin.sections.faq import unanswered_questions
from sotto.admin.sections.faq.entries import FaqResource

resource = FaqResource()
router = APIRouter()
router.include_router(build_resource_router(resource))
router.include_router(unanswered_questions.router)

section = Section(
    router,
    [
        NavigationEntry("Assistant FAQ", resource.url, resource.icon, NavigationGroup.VISITORS),
        NavigationEntry(
            "Unanswered",
            unanswered_questions.URL,
            unanswered_questions.ICON,
            NavigationGroup.VISITORS,
        ),
    ],
    unanswered_questions.list_attention_items,
)
