from collections.abc import Mapping
from contextlib import suppress

from sqlalchemy import Select, and_, or_, select
from wtforms import EmailField, Field, SelectField
from wtforms.validators import ValidationError

from sotto.accounts.models import MAX_MEMBER_NO_LENGTH, Membership, MembershipStatus, MembershipTier
from sotto.admin.context import RequestContext, format_date
from sotto.admin.fields.form import RecordForm
from sotto.admin.fields.scalars import define_date_field
from sotto.admin.fields.text import define_text_field
from sotto.admin.records.resource import ListFilter, Resource, Row, Status
from sotto.admin.records.routes import build_resource_section
from sotto.admin.section import NavigationGroup
from sotto.email_addresses import InvalidEmailError, normalize_email
from sotto.imports.dates import PLAUSIBLE_YEARS

STATUSES = {
    MembershipStatus.ACTIVE: Status("Active", "success"),
    MembershipStatus.EXPIRED: Status("Expired", "warning"),
    MembershipStatus.NONE: Status("Not a member"),
}


def normalize_valid_email(text: str | None) -> str | None:
    """Leave invalid text as it was typed, for `validate_email` to report."""
    with suppress(InvalidEmailError):
        return normalize_email(text or "")
    return text


class MembershipForm(RecordForm):
    email = EmailField(
        "Email",
        filters=[normalize_valid_email],
        description="The card appears in the app when they sign in with this email, now or later.",
    )
    tier = SelectField(
        "Tier",
        choices=[(tier.value, tier.capitalize()) for tier in MembershipTier],
        coerce=MembershipTier,
    )
    member_no = define_text_field(
        "Member number",
        MAX_MEMBER_NO_LENGTH,
        is_required=True,
        description="The QR code on the member card holds this number.",
    )
    expires_on = define_date_field(
        "Expiry date",
        PLAUSIBLE_YEARS,
        is_required=False,
        description="The last valid day. Leave it empty for a life membership.",
    )

    def validate_email(self, field: Field) -> None:
        try:
            email = normalize_email(field.data or "")
        except InvalidEmailError as error:
            raise ValidationError(error.message) from error
        if self.find_duplicate(Membership.email, email):
            raise ValidationError("This email already has a membership. Search for it to edit it.")


class MembershipResource(Resource[Membership]):
    model = Membership
    slug = "memberships"
    singular_name = "membership"
    plural_name = "Memberships"
    description = "A membership belongs to an email, so you can add it before the account exists."
    icon = "card"
    form_class = MembershipForm
    search_columns = (Membership.email, Membership.member_no)
    column_headings = ("Expiry date",)
    list_template = "admin/records/importable_list.html"

    def get_title(self, record: Membership) -> str:
        return record.email or "No email (account deleted)"

    def select_records(self) -> Select[Membership]:
        return select(Membership).order_by(Membership.email, Membership.id)

    def build_record(self, context: RequestContext) -> Membership:
        return Membership(tier=MembershipTier.FRIEND)

    def describe_row(self, context: RequestContext, record: Membership) -> Row:
        expiry = format_date(record.expires_on) if record.expires_on else "Never"
        return Row(f"{record.tier.capitalize()} · {record.member_no}", [expiry])

    def describe_status(self, context: RequestContext, record: Membership) -> Status:
        return STATUSES[record.get_status(context.today)]

    def build_filters(self, context: RequestContext) -> Mapping[str, ListFilter]:
        has_tier = Membership.tier != MembershipTier.NONE
        is_expired = Membership.expires_on < context.today
        is_current = or_(Membership.expires_on.is_(None), ~is_expired)
        return {
            "active": ListFilter("Active", and_(has_tier, is_current)),
            "expired": ListFilter("Expired", and_(has_tier, is_expired)),
        }


section = build_resource_section(MembershipResource(), NavigationGroup.VISITORS)
