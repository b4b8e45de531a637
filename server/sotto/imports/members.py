import re
from unicodedata import normalize

from sqlalchemy import select
from sqlalchemy.orm import Session

from sotto.accounts.models import MAX_MEMBER_NO_LENGTH, Membership, MembershipTier
from sotto.email_addresses import MAX_EMAIL_LENGTH, InvalidEmailError, normalize_email
from sotto.imports.dates import parse_date
from sotto.imports.errors import RowError
from sotto.imports.fields import ImportField
from sotto.imports.importer import Importer, ImportOptions, Record

MAX_SHORT_CELL_LENGTH = 60
TIER_PATTERN = re.compile(rf"({'|'.join(MembershipTier)})s?(?: member(?:ship)?)?\.?")
# Spreadsheets and data tools write 4512 as 4,512 or 4512.0.
FORMATTED_INTEGER = re.compile(r"([1-9]\d{0,2}(?:,\d{3})+|[1-9]\d*)(?:\.00?)?")
NO_EXPIRY_WORDS = {"life", "lifetime", "never", "none"}

MEMBER_FIELDS = (
    ImportField(
        "email",
        "Email",
        ("email", "email address", "primary email", "member email", "contact email"),
        MAX_EMAIL_LENGTH,
        is_required=True,
    ),
    ImportField(
        "tier",
        "Tier",
        (
            *("tier", "membership tier", "membership level", "member level", "level"),
            *("membership type", "member type", "membership category", "membership", "category"),
        ),
        MAX_SHORT_CELL_LENGTH,
    ),
    ImportField(
        "member_no",
        "Member number",
        (
            *("member number", "member no", "membership number", "membership no", "member id"),
            *("membership id", "card number", "constituent id", "number"),
        ),
        MAX_MEMBER_NO_LENGTH,
        is_identifier=True,
    ),
    ImportField(
        "expires_on",
        "Expiry date",
        (
            *("expiry date", "expiry", "expires on", "expires", "expiration date", "expiration"),
            *("membership expiry", "membership end date", "valid until", "valid to"),
            *("end date", "renewal date"),
        ),
        MAX_SHORT_CELL_LENGTH,
    ),
)


class MemberImporter(Importer):
    name = "members"
    model = Membership
    fields = MEMBER_FIELDS
    date_field_name = "expires_on"

    def parse_values(self, texts: dict[str, str], options: ImportOptions) -> Record:
        values: Record = {**texts, "email": _parse_email(texts["email"])}
        if tier := texts.get("tier"):
            values["tier"] = _parse_tier(tier)
        if member_no := texts.get("member_no"):
            values["member_no"] = _parse_member_number(member_no)
        if expiry := texts.get("expires_on"):
            has_expiry = expiry.casefold() not in NO_EXPIRY_WORDS
            values["expires_on"] = parse_date(expiry, options.date_order) if has_expiry else None
        return values

    def build_record(self, values: Record, stored: Record | None, options: ImportOptions) -> Record:
        if stored is not None:
            return stored | values
        for name in ("tier", "member_no"):
            self.require_column(name, options)
            if name not in values:
                raise RowError(f"A new member needs a {self.get_label(name).lower()}.")
        return {"expires_on": None} | values

    def load_records(self, session: Session, for_update: bool) -> list[Record]:
        query = select(Membership.id, *(getattr(Membership, field.name) for field in self.fields))
        query = query.where(Membership.email.is_not(None))
        rows = session.execute(query.with_for_update() if for_update else query).mappings()
        return [dict(row) for row in rows]


def _parse_email(text: str) -> str:
    try:
        return normalize_email(text)
    except InvalidEmailError as error:
        raise RowError(f"“{text}” is not an email address.") from error


def _parse_member_number(text: str) -> str:
    match = FORMATTED_INTEGER.fullmatch(normalize("NFKC", text))
    return match[1].replace(",", "") if match else text


def _parse_tier(text: str) -> MembershipTier:
    if match := TIER_PATTERN.fullmatch(normalize("NFKC", text).casefold()):
        return MembershipTier(match[1])
    raise RowError(f"“{text}” is not a tier. Write Friend, Patron or None.")
