import gzip
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query, Request, Response
from fastapi.concurrency import run_in_threadpool

from sotto.catalog.revision_reader import RevisionReader
from sotto.orm import MAX_ID_LENGTH
from sotto.sync.schemas import Catalog, CatalogDelta
from sotto.sync.service import SyncBodyCache

router = APIRouter(tags=["catalogue"])


@router.get(
    "/sync",
    response_model=Catalog | CatalogDelta,
    responses={HTTPStatus.NOT_MODIFIED: {"description": "If-None-Match names this revision"}},
)
async def sync_catalog(
    request: Request,
    since: Annotated[str | None, Query(max_length=MAX_ID_LENGTH)] = None,
) -> Response:
    """Return the published catalogue, or only its changes when `since` is a known revision."""
    revision_reader: RevisionReader = request.app.state.revision_reader
    revision = await revision_reader.read_revision()
    if f'"{revision}"' in request.headers.get("If-None-Match", ""):
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=_build_headers(revision))

    body_cache: SyncBodyCache = request.app.state.sync_body_cache
    body = await body_cache.get_body(revision, since)
    headers = _build_headers(body.revision)
    content = body.gzip_content
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        headers["Content-Encoding"] = "gzip"
    else:
        content = await run_in_threadpool(gzip.decompress, content)
    return Response(content, media_type="application/json", headers=headers)


def _build_headers(revision: str) -> dict[str, str]:
    return {"ETag": f'W/"{revision}"', "Cache-Control": "no-cache", "Vary": "Accept-Encoding"}
