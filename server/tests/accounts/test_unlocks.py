from tests.factories import build_artwork
from tests.visitors import format_minute


def get_unlocked_ids(response):
    return [unlock["artworkId"] for unlock in response.json()["unlocks"]]


def test_unlocks_of_two_devices_are_merged(save, ana):
    first, second = build_artwork(exclusive=True), build_artwork(exclusive=True)
    save(first, second)

    ana.send_unlocks(first.qr_code, minute=1)
    response = ana.send_unlocks(second.qr_code, minute=2)

    assert get_unlocked_ids(response) == [first.id, second.id]


def test_repeated_unlock_keeps_the_earliest_time(ana, exclusive_artwork):
    ana.send_unlocks(exclusive_artwork.qr_code, minute=1)
    response = ana.send_unlocks(exclusive_artwork.qr_code, minute=2)

    expected = [{"artworkId": exclusive_artwork.id, "unlockedAt": format_minute(1)}]
    assert response.json()["unlocks"] == expected


def test_artwork_id_is_no_proof(ana, exclusive_artwork):
    assert get_unlocked_ids(ana.send_unlocks(exclusive_artwork.id)) == []


def test_unknown_code_does_not_fail_the_batch(ana, exclusive_artwork):
    response = ana.send_unlocks("UNKNOWN", exclusive_artwork.qr_code)

    assert get_unlocked_ids(response) == [exclusive_artwork.id]


def test_draft_is_not_listed(save, ana):
    draft = build_artwork(exclusive=True, is_published=False)
    save(draft)

    assert get_unlocked_ids(ana.send_unlocks(draft.qr_code)) == []
