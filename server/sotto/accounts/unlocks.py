from sqlalchemy import ColumnElement, and_, func, or_, select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from sotto.accounts.models import Unlock, User
from sotto.accounts.schemas import UnlockedArtwork, UnlockProof
from sotto.catalog.models import Artwork


def build_artwork_access_condition(
    user: User | None, artwork_code: str | None = None
) -> ColumnElement[bool]:
    """Match the published artworks that are public, unlocked by `user`, or have `artwork_code`."""
    grants: list[ColumnElement[bool]] = [~Artwork.exclusive]
    if user:
        grants.append(Artwork.id.in_(select(Unlock.artwork_id).filter_by(user_id=user.id)))
    if artwork_code:
        grants.append(Artwork.qr_code == artwork_code)
    return and_(Artwork.is_published, or_(*grants))


def list_unlocked_artworks(session: Session, user: User) -> list[UnlockedArtwork]:
    unlocks = session.scalars(
        select(Unlock)
        .join(Artwork)
        .where(Unlock.user_id == user.id, Artwork.is_published)
        .order_by(Unlock.unlocked_at, Unlock.artwork_id)
    )
    return [UnlockedArtwork.model_validate(unlock) for unlock in unlocks]


def add_unlocks(session: Session, user: User, proofs: list[UnlockProof]) -> None:
    """Keep the earliest unlock of each artwork, and skip codes that unlock nothing."""
    artworks = session.execute(
        select(Artwork.qr_code, Artwork.id)
        .where(Artwork.exclusive, Artwork.qr_code.in_({proof.code for proof in proofs}))
        .with_for_update(read=True)
    )
    artwork_ids = {artwork.qr_code: artwork.id for artwork in artworks}
    rows = [
        {
            "user_id": user.id,
            "artwork_id": artwork_ids[proof.code],
            "unlocked_at": proof.unlocked_at,
        }
        for proof in proofs
        if proof.code in artwork_ids
    ]
    if not rows:
        return
    upsert = insert(Unlock).values(rows)
    earliest_time = func.least(Unlock.unlocked_at, upsert.inserted.unlocked_at)
    session.execute(upsert.on_duplicate_key_update(unlocked_at=earliest_time))
