from concurrent.futures import ThreadPoolExecutor

from sotto.orm import get_utc_now
from tests.factories import build_artwork
from tests.visitors import create_visitor, format_minute, get_error


def build_change(artwork_id, is_saved=True, changed_at=None):
    changed_at = changed_at or format_minute(0)
    return {"artworkId": artwork_id, "isSaved": is_saved, "changedAt": changed_at}


def send_changes(visitor, *changes):
    return visitor.call("PUT", "/favourites", {"changes": changes})


def test_favourites_are_listed_newest_first(save, ana):
    older, newer = build_artwork(), build_artwork()
    save(older, newer)

    ana.change_favourite(newer, minute=2)
    response = ana.change_favourite(older, minute=1)

    assert response.json()["favourites"] == [
        {"artworkId": newer.id, "createdAt": format_minute(2)},
        {"artworkId": older.id, "createdAt": format_minute(1)},
    ]


def test_favourites_belong_to_one_user(ana, ben, artwork):
    ana.change_favourite(artwork)

    assert ben.list_favourite_ids() == []


def test_repeated_request_saves_once(ana, artwork):
    ana.change_favourite(artwork)
    ana.change_favourite(artwork)

    assert ana.list_favourite_ids() == [artwork.id]


def test_older_save_does_not_undo_a_removal(ana, artwork):
    ana.change_favourite(artwork, is_saved=False, minute=2)
    ana.change_favourite(artwork, minute=1)

    assert ana.list_favourite_ids() == []


def test_older_removal_does_not_undo_a_save(ana, artwork):
    ana.change_favourite(artwork, minute=2)
    ana.change_favourite(artwork, is_saved=False, minute=1)

    assert ana.list_favourite_ids() == [artwork.id]


def test_changes_with_the_same_time_apply_in_order(ana, artwork):
    send_changes(ana, build_change(artwork.id, is_saved=False), build_change(artwork.id))

    assert ana.list_favourite_ids() == [artwork.id]


def test_future_time_does_not_override_later_changes(ana, artwork):
    send_changes(ana, build_change(artwork.id, changed_at="2999-01-01T00:00:00Z"))
    send_changes(ana, build_change(artwork.id, False, get_utc_now().isoformat()))

    assert ana.list_favourite_ids() == []


def test_unknown_artwork_does_not_fail_the_batch(ana, artwork):
    send_changes(ana, build_change("unknown"), build_change(artwork.id))

    assert ana.list_favourite_ids() == [artwork.id]


def test_draft_is_not_listed(save, ana):
    draft = build_artwork(is_published=False)
    save(draft)

    assert ana.change_favourite(draft).json() == {"favourites": []}


def test_locked_work_is_not_listed(ana, exclusive_artwork):
    assert ana.change_favourite(exclusive_artwork).json() == {"favourites": []}


def test_favourite_sent_before_its_unlock_is_kept(ana, exclusive_artwork):
    ana.change_favourite(exclusive_artwork)
    ana.send_unlocks(exclusive_artwork.qr_code)

    assert ana.list_favourite_ids() == [exclusive_artwork.id]


def test_batch_above_500_changes_is_refused(ana, artwork):
    response = send_changes(ana, *[build_change(artwork.id)] * 501)

    assert get_error(response) == (422, "invalid_request")


def test_concurrent_batches_of_several_users_all_succeed(client, session, save):
    artworks = [build_artwork() for _ in range(5)]
    save(*artworks)
    visitors = [create_visitor(client, session, f"Visitor{index}") for index in range(8)]
    changes = [build_change(artwork.id) for artwork in artworks]

    with ThreadPoolExecutor(24) as executor:
        responses = list(executor.map(lambda item: send_changes(item, *changes), visitors * 3))

    assert [len(response.json()["favourites"]) for response in responses] == [5] * 24
