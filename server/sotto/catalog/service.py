from sqlalchemy.orm import Session

from sotto.catalog.models import Museum

MUSEUM_ID = 1


def get_museum(session: Session) -> Museum:
    """Return the museum's details, or unsaved defaults until staff first enter them."""
    return session.get(Museum, MUSEUM_ID) or Museum(
        id=MUSEUM_ID,
        name="Museum",
        time_zone="UTC",
        weekly_hours=[],
        hours_exceptions=[],
        image_alt_text="",
    )
