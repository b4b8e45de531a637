from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, Field

from sotto.accounts.models import MembershipTier
from sotto.orm import MAX_ID_LENGTH, get_utc_now
from sotto.schemas import ApiModel

MAX_BATCH_ITEM_COUNT = 500
EARLIEST_DEVICE_TIME = datetime(1970, 1, 1, tzinfo=UTC)


def clamp_device_time(time: datetime) -> datetime:
    """A change from a phone whose clock is ahead must not override every later change."""
    return max(EARLIEST_DEVICE_TIME, min(time, get_utc_now()))


DeviceTime = Annotated[AwareDatetime, AfterValidator(clamp_device_time)]
Identifier = Annotated[str, Field(max_length=MAX_ID_LENGTH)]


class CodeRequest(ApiModel):
    email: str


class CodeRequestResult(ApiModel):
    expires_in_sec: int
    resend_after_sec: int


class CodeVerification(ApiModel):
    email: str
    code: Annotated[str, Field(max_length=32)]


class PasswordCredentials(ApiModel):
    email: str
    password: str


class MembershipDetails(ApiModel):
    tier: MembershipTier
    member_no: str
    expires_on: Annotated[date | None, Field(description="The last valid day, in museum time.")]


class Profile(ApiModel):
    id: str
    email: str
    display_name: str
    created_at: datetime
    has_password: bool
    membership: Annotated[MembershipDetails | None, Field(description="Null for tier `none`.")]


class SignInResult(ApiModel):
    token: str
    user: Profile
    is_new_account: bool


class ProfileUpdate(ApiModel):
    display_name: str


class PasswordUpdate(ApiModel):
    password: str
    current_password: str | None = None


class FavouriteChange(ApiModel):
    artwork_id: Identifier
    is_saved: bool
    changed_at: DeviceTime


class FavouriteChanges(ApiModel):
    changes: Annotated[list[FavouriteChange], Field(max_length=MAX_BATCH_ITEM_COUNT)]


class SavedArtwork(ApiModel):
    artwork_id: str
    created_at: datetime


class FavouriteList(ApiModel):
    favourites: list[SavedArtwork]


class UnlockProof(ApiModel):
    code: Identifier
    unlocked_at: DeviceTime


class UnlockProofs(ApiModel):
    unlocks: Annotated[list[UnlockProof], Field(max_length=MAX_BATCH_ITEM_COUNT)]


class UnlockedArtwork(ApiModel):
    artwork_id: str
    unlocked_at: datetime


class UnlockList(ApiModel):
    unlocks: list[UnlockedArtwork]


class SearchHistoryEntry(ApiModel):
    query: str
    created_at: DeviceTime


class SearchHistoryDeletion(ApiModel):
    query: str
    deleted_at: DeviceTime


class SearchHistory(ApiModel):
    entries: Annotated[list[SearchHistoryEntry], Field(max_length=MAX_BATCH_ITEM_COUNT)]
    deletions: Annotated[list[SearchHistoryDeletion], Field(max_length=MAX_BATCH_ITEM_COUNT)]


class SearchEntryList(ApiModel):
    entries: list[SearchHistoryEntry]
