from tests.visitors import get_error


def interrupt_database(database_proxy, write_load):
    """Let `write_load` run through an outage and into the recovery, then stop it."""
    database_proxy.is_available = False
    write_load.wait_for_errors()
    database_proxy.is_available = True
    write_load.wait_for_acknowledgements()
    write_load.stop()


def test_database_outage_under_load_gives_no_error_but_503(database_proxy, write_load):
    interrupt_database(database_proxy, write_load)

    assert set(write_load.error_statuses) == {503}


def test_database_outage_loses_no_acknowledged_write(database_proxy, write_load, ana):
    interrupt_database(database_proxy, write_load)

    assert set(write_load.acknowledged_ids) <= set(ana.list_favourite_ids())


def test_database_outage_gives_staff_a_page_that_says_to_retry(
    server, database_proxy, staff_headers
):
    database_proxy.is_available = False

    response = server.client.get("/admin/", headers=staff_headers)

    assert response.status_code == 503
    assert "Try again in a moment." in response.text


def test_media_is_served_during_a_database_outage(server, database_proxy):
    (server.media_directory / "narration.m4a").write_bytes(b"audio")
    database_proxy.is_available = False

    assert server.client.get("/media/narration.m4a").content == b"audio"


def test_smtp_outage_gives_503(server):
    response = server.client.post("/auth/code/request", json={"email": "ana@example.com"})

    assert get_error(response) == (503, "mail_unavailable")
