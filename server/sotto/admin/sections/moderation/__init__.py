from fastapi import APIRouter

from sotto.admin.section import NavigationEntry, NavigationGroup, Section
from sotto.admin.sections.moderation import comments, stopped_visitors, word_filter

router = APIRouter()
for module in (comments, stopped_visitors, word_filter):
    router.include_router(module.router)

section = Section(
    router,
    [NavigationEntry("Comments", comments.COMMENTS_URL, "chatbubbles", NavigationGroup.VISITORS)],
    comments.list_attention_items,
)
