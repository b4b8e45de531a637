import gzip
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from sotto.catalog.revision import get_revision
from sotto.database import SessionDependency
from sotto.orm import MAX_ID_LENGTH
from sotto.sync.schemas import Catalog, CatalogDelta
from sotto.sync.service import SyncBodyCache

router = APIRouter(tags=["catalogue"])


@router.get(
    "/sync",
    response_model=Catalog | CatalogDelta,
    responses={HTTPStatus.NOT_MODIFIED: {"description": "If-None-Match names this revision"}},
)
def sync_catalog(
    request: Request,
    session: SessionDependency,
    since: Annotated[str | None, Query(max_length=MAX_ID_LENGTH)] = None,
) -> Response:
    """Return the published catalogue, or only its changes when `since` is a known revision."""
    revision = get_revision(session)
    headers = {"ETag": f'W/"{revision}"', "Cache-Control": "no-cache", "Vary": "Accept-Encoding"}
    if f'"{revision}"' in request.headers.get("If-None-Match", ""):
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)

    body_cache: SyncBodyCache = request.app.state.sync_body_cache
    body = body_cache.get_gzip_body(session, revision, since)
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        headers["Content-Encoding"] = "gzip"
    else:
        body = gzip.decompress(body)
    return Response(body, media_type="application/json", headers=headers)
