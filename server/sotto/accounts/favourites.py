from sqlalchemy import select
from sqlalchemy.orm import Session

from sotto.accounts.models import Favourite, User
from sotto.accounts.schemas import FavouriteChange, SavedArtwork
from sotto.accounts.unlocks import build_artwork_access_condition
from sotto.catalog.models import Artwork


def list_saved_artworks(session: Session, user: User) -> list[SavedArtwork]:
    rows = session.execute(
        select(Favourite.artwork_id, Favourite.changed_at.label("created_at"))
        .join(Artwork)
        .where(Favourite.user_id == user.id, Favourite.is_saved)
        .where(build_artwork_access_condition(user))
        .order_by(Favourite.changed_at.desc(), Favourite.artwork_id)
    )
    return [SavedArtwork.model_validate(row) for row in rows]


def apply_favourite_changes(session: Session, user: User, changes: list[FavouriteChange]) -> None:
    """Keep the latest change to each artwork. Of two with the same time, the later sent wins.

    A change to a draft or locked work is kept, because its unlock may still be in a queue.
    """
    requested_ids = {change.artwork_id for change in changes}
    # The shared lock keeps staff from deleting an artwork before the insert.
    artwork_ids = set(
        session.scalars(
            select(Artwork.id).where(Artwork.id.in_(requested_ids)).with_for_update(read=True)
        )
    )
    stored_favourites = session.scalars(
        select(Favourite).where(Favourite.user_id == user.id, Favourite.artwork_id.in_(artwork_ids))
    )
    favourites = {favourite.artwork_id: favourite for favourite in stored_favourites}
    for change in changes:
        if change.artwork_id not in artwork_ids:
            continue
        favourite = favourites.setdefault(
            change.artwork_id, Favourite(user_id=user.id, **change.model_dump(by_alias=False))
        )
        if change.changed_at >= favourite.changed_at:
            favourite.is_saved = change.is_saved
            favourite.changed_at = change.changed_at
    session.add_all(favourites.values())
