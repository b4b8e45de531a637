from http import HTTPStatus

from fastapi import APIRouter, Response
from sqlalchemy import select

from sotto.database import SessionDependency

router = APIRouter(tags=["health"])


@router.get("/health", status_code=HTTPStatus.NO_CONTENT)
def check_health(session: SessionDependency) -> None:
    """Answer 204 while the database is reachable, and 503 otherwise."""
    session.execute(select(1))


@router.head("/reachability", status_code=HTTPStatus.NO_CONTENT)
async def check_reachability(response: Response) -> None:
    """Answer the app's connectivity probe. A captive portal answers 200 instead of 204."""
    response.headers["Cache-Control"] = "no-store"
