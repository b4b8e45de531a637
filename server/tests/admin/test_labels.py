import pytest

from sotto.catalog.enums import TourCategory
from tests.factories import build_artwork, build_exhibition, build_floor, build_stop, build_tour
from tests.labels.printed_pages import decode_qr_codes, extract_text


@pytest.fixture(autouse=True)
def _save_floor(save):
    save(build_floor())


def request_labels(client, record):
    return client.get(f"/admin/labels/{type(record).__name__.lower()}/{record.id}.pdf")


@pytest.mark.parametrize("is_exclusive", [False, True])
def test_the_printed_qr_code_is_that_of_the_artwork(staff_client, save, is_exclusive):
    artwork = build_artwork(exclusive=is_exclusive)
    save(artwork, build_artwork())

    response = request_labels(staff_client, artwork)

    assert response.headers["Content-Type"] == "application/pdf"
    assert decode_qr_codes(response.content) == [f"GX:{artwork.qr_code}"]


def test_an_artwork_label_has_the_number_of_each_of_its_published_stops(staff_client, save):
    artwork = build_artwork()
    kids_stop = build_stop(artwork=artwork, label_number=7001)
    save(
        build_tour(stops=[build_stop(artwork=artwork, label_number=4001)]),
        build_tour(stops=[kids_stop], category=TourCategory.KIDS),
        build_tour(stops=[build_stop(artwork=artwork, label_number=9001)], is_published=False),
    )

    text = extract_text(request_labels(staff_client, artwork).content)

    assert "4001 Audio tour 7001 Kids’ tour" in text
    assert "9001" not in text


def test_a_tour_has_a_label_for_each_stop_in_order(staff_client, save):
    first, second = build_artwork(), build_artwork()
    stops = [
        build_stop(order=3, artwork=second),
        build_stop(order=2, title="The Grand Stair", label_number=4002),
        build_stop(order=1, artwork=first),
    ]
    tour = build_tour(stops=stops)
    save(tour)

    pdf = request_labels(staff_client, tour).content

    assert decode_qr_codes(pdf) == [f"GX:{first.qr_code}", f"GX:{second.qr_code}"]
    assert "The Grand Stair 4002" in extract_text(pdf)


def test_an_exhibition_has_one_label_for_each_artwork(staff_client, save):
    exhibition = build_exhibition()
    on_tour, off_tour = build_artwork(exhibition=exhibition), build_artwork(exhibition=exhibition)
    tour = build_tour(exhibition=exhibition, stops=[build_stop(artwork=on_tour)])
    save(tour, off_tour, build_artwork())

    pdf = request_labels(staff_client, exhibition).content

    assert decode_qr_codes(pdf) == [f"GX:{on_tour.qr_code}", f"GX:{off_tour.qr_code}"]


def test_drafts_never_reach_the_labels_of_an_exhibition(staff_client, save):
    exhibition = build_exhibition()
    draft = build_artwork(title="Draft work", exhibition=exhibition, is_published=False)
    stops = [build_stop(artwork=draft), build_stop(title="Draft stop", is_published=False)]
    save(build_tour(exhibition=exhibition, stops=stops))

    pdf = request_labels(staff_client, exhibition).content

    assert "Draft" not in extract_text(pdf)
    assert decode_qr_codes(pdf) == []


@pytest.mark.parametrize("build_record", [build_artwork, build_tour, build_exhibition])
def test_a_draft_has_no_labels(staff_client, save, build_record):
    record = build_record(title="Unfinished", is_published=False)
    save(record)

    response = request_labels(staff_client, record)

    assert "Only what is published gets a label." in response.text
    assert "Unfinished" not in response.text


def test_an_app_only_label_names_its_work_only_in_the_margin(staff_client, save):
    artwork = build_artwork(title="The Visitor", artist="Okafor", medium="Neon", exclusive=True)
    save(artwork)

    text = extract_text(request_labels(staff_client, artwork).content)

    label_text, _, margin_text = text.partition("The label above unlocks")
    assert "A hidden artwork" in label_text
    assert not any(detail in label_text for detail in ("The Visitor", "Okafor", "Neon"))
    assert "The Visitor" in margin_text


def test_the_file_name_is_made_from_the_title(staff_client, save):
    artwork = build_artwork(title='Café "Nuit"\r\n王')
    save(artwork)

    disposition = request_labels(staff_client, artwork).headers["Content-Disposition"]

    assert disposition == 'attachment; filename="labels-cafe-nuit.pdf"'


def test_too_many_labels_are_refused(staff_client, save, monkeypatch):
    monkeypatch.setattr("sotto.admin.sections.labels.MAX_LABEL_COUNT", 1)
    tour = build_tour(stops=[build_stop(), build_stop()])
    save(tour)

    assert "One PDF holds at most" in request_labels(staff_client, tour).text


@pytest.mark.parametrize("path", ["artwork/absent.pdf", "outlet/absent.pdf"])
def test_an_unknown_record_is_not_found(staff_client, path):
    assert staff_client.get(f"/admin/labels/{path}").status_code == 404


def test_the_labels_page_counts_labels_and_sheets(staff_client, save):
    save(build_tour(stops=[build_stop() for _ in range(4)]))

    assert "4 labels on 2 sheets" in staff_client.get("/admin/labels?filter=tour").text


def test_the_labels_page_finds_an_artwork_by_its_code(staff_client, save):
    artwork = build_artwork(title="<b>Swell</b>")
    save(artwork, build_artwork(title="Regatta"))

    response = staff_client.get("/admin/labels", params={"filter": "artwork", "q": artwork.qr_code})

    assert "&lt;b&gt;Swell" in response.text
    assert "Regatta" not in response.text
