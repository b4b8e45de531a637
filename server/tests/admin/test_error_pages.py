import pytest

from tests.admin.staff_client import StaffClient

NAVIGATION = 'aria-label="Back office"'


@pytest.mark.parametrize("path", ["/admin/missing", "/admin/tours/missing", "/admin/tours?page=x"])
def test_error_page_of_staff_has_the_navigation(staff_client, path):
    response = staff_client.get(path)

    assert response.is_client_error
    assert NAVIGATION in response.text


def test_unexpected_error_keeps_the_navigation(app, staff_account, monkeypatch):
    monkeypatch.setattr("sotto.admin.dashboard.count_rows", lambda *_: 1 / 0)

    with StaffClient(app, raise_server_exceptions=False) as client:
        response = client.sign_in()

    assert response.status_code == 500
    assert NAVIGATION in response.text


def test_error_page_of_a_guest_has_no_navigation(guest_client):
    response = guest_client.post("/admin/sign-in")

    assert response.status_code == 403
    assert NAVIGATION not in response.text
