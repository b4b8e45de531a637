from sqlalchemy import delete, insert, select
from sqlalchemy.orm import Session

from sotto.accounts.models import User
from sotto.comments.errors import SelfTargetError
from sotto.comments.models import UserBlock
from sotto.comments.schemas import BlockedUser


def list_blocked_users(session: Session, user: User) -> list[BlockedUser]:
    rows = session.execute(
        select(User.id.label("user_id"), User.display_name)
        .join(UserBlock, UserBlock.blocked_user_id == User.id)
        .where(UserBlock.user_id == user.id)
        .order_by(User.display_name, User.id)
    )
    return [BlockedUser.model_validate(row) for row in rows]


def add_block(session: Session, user: User, blocked_user_id: str) -> None:
    if blocked_user_id == user.id:
        raise SelfTargetError("Users cannot block themselves.")
    # IGNORE covers both a repeated block and an account that no longer exists.
    statement = insert(UserBlock).prefix_with("IGNORE")
    session.execute(statement.values(user_id=user.id, blocked_user_id=blocked_user_id))


def remove_block(session: Session, user: User, blocked_user_id: str) -> None:
    session.execute(delete(UserBlock).filter_by(user_id=user.id, blocked_user_id=blocked_user_id))
