import pytest
from typer.testing import CliRunner

from sotto.admin.staff.service import create_account
from sotto.cli import cli
from tests.admin.staff_client import STAFF_EMAIL, STAFF_PASSWORD

NEW_PASSWORD = "a heron on the sea wall"
PASSWORD_FIELDS = {
    "current_password": STAFF_PASSWORD,
    "new_password": NEW_PASSWORD,
    "repeated_password": NEW_PASSWORD,
}


@pytest.fixture
def run_create_staff(settings):
    environment = {
        name.upper(): str(value) for name, value in settings.model_dump(exclude_none=True).items()
    }

    def run_command(*arguments, password=NEW_PASSWORD):
        return CliRunner().invoke(
            cli, ["create-staff", *arguments], input=f"{password}\n" * 2, env=environment
        )

    return run_command


def is_signed_in(client):
    return client.get("/admin/").url.path == "/admin/"


def test_command_creates_an_account_that_can_sign_in(run_create_staff, guest_client):
    run_create_staff("Curator@example.com")

    guest_client.sign_in("curator@example.com", NEW_PASSWORD)
    assert is_signed_in(guest_client)


def test_command_refuses_a_weak_password(run_create_staff, guest_client):
    result = run_create_staff("curator@example.com", password="password")

    assert result.exit_code == 1
    assert "too easy to guess" in result.output


def test_command_refuses_an_existing_email(run_create_staff, staff_account):
    assert "already has an account" in run_create_staff(STAFF_EMAIL).output


def test_command_resets_a_forgotten_password(run_create_staff, staff_account, guest_client):
    run_create_staff(STAFF_EMAIL, "--reset-password")

    guest_client.sign_in(password=NEW_PASSWORD)
    assert is_signed_in(guest_client)


def test_changed_password_signs_in(staff_client, guest_client):
    staff_client.submit("/admin/staff/password", PASSWORD_FIELDS)

    guest_client.sign_in(password=NEW_PASSWORD)
    assert is_signed_in(guest_client)


def test_changing_the_password_signs_out_only_other_browsers(staff_client, guest_client):
    guest_client.sign_in()

    staff_client.submit("/admin/staff/password", PASSWORD_FIELDS)

    assert (is_signed_in(staff_client), is_signed_in(guest_client)) == (True, False)


def test_changing_the_password_needs_the_current_one(staff_client):
    fields = PASSWORD_FIELDS | {"current_password": "wrong"}

    assert "not your current password" in staff_client.submit("/admin/staff/password", fields).text


def test_removed_colleague_is_signed_out(staff_client, guest_client, session):
    colleague = create_account(session, "curator@example.com", NEW_PASSWORD)
    session.commit()
    guest_client.sign_in(colleague.email, NEW_PASSWORD)
    assert is_signed_in(guest_client)

    staff_client.submit(f"/admin/staff/{colleague.id}/delete")

    assert not is_signed_in(guest_client)


def test_own_account_cannot_be_removed(staff_client, staff_account):
    staff_client.submit(f"/admin/staff/{staff_account.id}/delete")

    assert is_signed_in(staff_client)
