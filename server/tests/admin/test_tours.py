from operator import itemgetter

import pytest

from sotto.media.models import MediaKind
from tests.factories import build_artwork, build_asset, build_exhibition, build_stop, build_tour

QUIZ_FIELDS = {
    "quiz_question-prompt": "What colour are the sails?",
    "quiz_question-option_0": "Blue",
    "quiz_question-option_2": "Red",
    "quiz_question-correct_index": "2",
    "quiz_question-hint": "Think of a tomato.",
    "quiz_question-explanation": "They were dyed with bark.",
}


@pytest.fixture
def tour(save):
    stops = [
        build_stop(title="First", order=1, label_number=11),
        build_stop(title="Second", order=2, label_number=12),
    ]
    tour = build_tour(stops=stops, image=build_asset())
    save(tour)
    return tour


@pytest.fixture
def stop_form(tour, open_form):
    return open_form(f"/admin/stops/{tour.stops[0].id}")


@pytest.fixture
def list_stops(fetch_catalog):
    return lambda: sorted(fetch_catalog()["stops"], key=itemgetter("order"))


def test_new_stop_goes_last_with_the_next_number(save, tour, open_form, list_stops):
    recording = build_asset(MediaKind.AUDIO)
    save(recording)

    form = open_form(f"/admin/stops/new?tour={tour.id}")
    form.submit({"title": "Third", "media": recording.id}, action="publish")

    assert [stop["labelNumber"] for stop in list_stops()] == [11, 12, 13]


def test_stops_are_reordered(tour, open_form, list_stops):
    open_form(f"/admin/tours/{tour.id}").submit({"stops": [stop.id for stop in tour.stops[::-1]]})

    assert [stop["title"] for stop in list_stops()] == ["Second", "First"]


def test_stop_added_during_reordering_stays_last(save, tour, open_form, list_stops):
    form = open_form(f"/admin/tours/{tour.id}")
    save(build_stop(title="Third", order=3, tour_id=tour.id))

    form.submit({"stops": form.values_by_name["stops"][::-1]})

    assert [stop["title"] for stop in list_stops()] == ["Second", "First", "Third"]


def test_stop_moves_to_the_end_of_another_tour(save, tour, stop_form, fetch_catalog):
    other_tour = build_tour(id="other")
    save(other_tour)

    stop_form.submit({"tour": "other"})

    stop_ids = {item["id"]: item["stopIds"] for item in fetch_catalog()["tours"]}
    assert stop_ids["other"] == [other_tour.stops[0].id, tour.stops[0].id]


def test_tour_started_from_an_exhibition_is_linked_to_it(save, floor, open_form):
    exhibition = build_exhibition(image=build_asset())
    save(exhibition)

    page = open_form(f"/admin/tours/new?exhibition={exhibition.id}").submit()

    assert "Saved." in page.text
    assert page["exhibition"] == exhibition.id


def test_exhibition_that_has_a_tour_offers_another(save, floor, open_form):
    exhibition = build_exhibition()
    save(build_tour(exhibition=exhibition))

    assert "Add a tour" in open_form(f"/admin/exhibitions/{exhibition.id}").text


def test_duplicate_stop_number_names_the_other_stop(stop_form):
    page = stop_form.submit({"label_number": 12})

    assert "“Second” in Harbour Stories already has this number." in page.text


@pytest.mark.parametrize("label_number", ["0", "100000", "1.5", "9" * 400])
def test_stop_number_must_fit_the_keypad(stop_form, label_number):
    page = stop_form.submit({"label_number": label_number})

    assert "Enter a whole number from 1 to 99999." in page.text


def test_stop_cannot_be_about_an_app_only_work(save, stop_form):
    artwork = build_artwork(exclusive=True)
    save(artwork)

    assert "This is an app-only work." in stop_form.submit({"artwork": artwork.id}).text


def test_picture_is_refused_as_a_recording(stop_form, upload_image):
    assert "This field needs a WAV" in stop_form.submit({"media": upload_image()}).text


def test_question_omits_empty_answers(stop_form, list_stops):
    stop_form.submit(QUIZ_FIELDS)

    question = list_stops()[0]["quizQuestion"]
    assert (question["options"], question["correctIndex"]) == (["Blue", "Red"], 1)


def test_right_answer_cannot_be_an_empty_one(stop_form):
    page = stop_form.submit(QUIZ_FIELDS | {"quiz_question-correct_index": "1"})

    assert "Mark one of your answers as the right one." in page.text


def test_historic_picture_reaches_the_app(stop_form, upload_image, list_stops):
    asset_id = upload_image()

    stop_form.submit({"timeline_year": 1926, "historic_image": asset_id})

    expected = {"timelineYear": 1926, "historicImageUrl": f"/media/{asset_id}"}
    assert expected.items() <= list_stops()[0].items()
