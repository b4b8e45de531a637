import csv
from contextlib import suppress
from io import BytesIO, StringIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from hypothesis import given
from hypothesis import strategies as st

from sotto.imports.artworks import ARTWORK_FIELDS, ArtworkImporter
from sotto.imports.cells import convert_to_plain_text
from sotto.imports.errors import ImportFileError
from sotto.imports.fields import recognize_columns
from sotto.imports.files import read_table
from sotto.imports.limits import MAX_COLUMN_COUNT, MAX_FILE_BYTES, MAX_ROW_COUNT
from tests.imports.source_files import build_workbook, plan_source, read_source

IMPORTER = ArtworkImporter()
CLEAN_CSV = 'Accession Number,Title,Artist\nA.1,"Sails, Red",Cézanne\nA.2,Swell,Núñez\n'
SAVED_FORMS = {
    "clean": CLEAN_CSV,
    "byte order mark": f"\ufeff{CLEAN_CSV}",
    "Windows line ends": CLEAN_CSV.replace("\n", "\r\n"),
    "classic Mac line ends": CLEAN_CSV.replace("\n", "\r"),
    "semicolons": "Accession Number;Title;Artist\nA.1;Sails, Red;Cézanne\nA.2;Swell;Núñez",
    "tabs": "Accession Number\tTitle\tArtist\nA.1\tSails, Red\tCézanne\nA.2\tSwell\tNúñez",
    "upper-case headers": CLEAN_CSV.replace("Accession Number,Title", "ACCESSION_NUMBER,TITLE"),
    "padded cells": CLEAN_CSV.replace("A.1,", " A.1\xa0, ").replace("Swell", " Swell  "),
    "empty rows": CLEAN_CSV.replace("\n", "\n\n,,\n"),
    "title above the header": f"Objects; on view; 2030\n\n{CLEAN_CSV}",
    "repeated header": CLEAN_CSV.replace("A.2", "Accession Number,Title,Artist\nA.2"),
    "trailing delimiters": CLEAN_CSV.replace("nne\n", "nne,\n").replace("ez\n", "ez,\n"),
    "decomposed accents": CLEAN_CSV.replace("é", "e\u0301"),
    "workbook": build_workbook(["Objects"], [], *csv.reader(StringIO(CLEAN_CSV))),
}


def list_cells(source):
    return [row.cells for row in read_source(IMPORTER, source).rows]


@pytest.mark.parametrize("source", SAVED_FORMS.values(), ids=SAVED_FORMS)
def test_a_file_as_people_save_it_gives_the_result_of_a_clean_one(session, source):
    plan = plan_source(session, IMPORTER, source)

    assert [(row.key, row.record["title"], row.record["artist"]) for row in plan.added] == [
        ("A.1", "Sails, Red", "Cézanne"),
        ("A.2", "Swell", "Núñez"),
    ]
    assert plan.rejected == []


@pytest.mark.parametrize(
    "headers",
    [
        ["accession_number", "title", "artists", "display_date", "medium", "id", "artist_ids"],
        ["AccessionNumber", "Title", "Artist", "Date", "Medium", "DateAcquired", "ObjectID"],
        ["Object Number", "Title", "Artist Display Name", "Object Date", "Medium"],
        ["Accession #", "Object Title", "Maker", "creation_date", "Materials", "Date"],
    ],
)
def test_the_headers_of_collection_systems_are_recognised(headers):
    mapping = recognize_columns(headers, ARTWORK_FIELDS)

    assert mapping == {"accession_number": 0, "title": 1, "artist": 2, "year": 3, "medium": 4}


@pytest.mark.parametrize(
    ("cell", "expected"),
    [
        ('<span style="color:green;">100’s</span>', "100’s"),
        ("Italy <br>Mise en scène", "Italy\nMise en scène"),
        ("Salt &amp; Stone", "Salt & Stone"),
        ("<no title>", "<no title>"),
        ("Screens <> score", "Screens <> score"),
        ("Cut&copy", "Cut&copy"),
        ("Ink\u200b\x81", "Ink"),
        ('="0012"', "0012"),
    ],
)
def test_a_cell_loses_its_markup_and_keeps_its_text(cell, expected):
    assert convert_to_plain_text(cell) == expected


@pytest.mark.parametrize(("encoding", "row"), [("cp1252", 3), ("utf-16", 1), ("utf-16-le", 1)])
def test_a_wrong_encoding_is_reported_with_its_row(encoding, row):
    content = 'Accession;Title\n1;"Two\nlines"\nÉ2;Swell\n'.encode(encoding)

    with pytest.raises(ImportFileError, match=f"Row {row} is not text in the UTF-8 encoding"):
        read_source(IMPORTER, content)


def test_an_unclosed_quotation_mark_is_reported_with_its_row():
    with pytest.raises(ImportFileError, match="Row 2 has a quotation mark"):
        read_source(IMPORTER, 'Accession,Title\n1,"Swell\n2,Regatta\n')


def test_a_workbook_keeps_the_zeros_that_excel_shows():
    workbook = build_workbook(["Accession", "Title", "Year"], [2014.1, 7, 1912.0])
    workbook.active["A2"].number_format = "0.00"
    workbook.active["B2"].number_format = "000"

    assert list_cells(workbook) == [["2014.10", "007", "1912"]]


def test_the_escapes_of_a_workbook_become_storable_text():
    workbook = build_workbook(["Accession", "Title"], ["_xD83D__xDE00_", "_xD83D_ Swell"])

    assert list_cells(workbook) == [["😀", "\ufffd Swell"]]


def test_the_sheet_with_the_known_headers_is_read():
    workbook = build_workbook(["Notes", "by", "the", "registrar"], ["None"])
    sheet = workbook.create_sheet("Objects")
    sheet.append(["Accession", "Title"])
    sheet.append(["A.1"])

    assert list_cells(workbook) == [["A.1", ""]]


@pytest.mark.parametrize(
    ("file_name", "content", "message"),
    [
        ("objects.pdf", b"%PDF", "kind of file"),
        ("objects.csv", b"\n\n", "empty"),
        ("objects.csv", b"Accession,Title\n", "no rows below its header"),
        ("objects.csv", b"Accession\n" + b"1\n" * (MAX_ROW_COUNT + 1), "more than 100,000 rows"),
        ("objects.csv", b"a," * MAX_COLUMN_COUNT + b"a", "more than 200 columns"),
        ("objects.csv", b"a" * (MAX_FILE_BYTES + 1), "larger than 25 MB"),
        ("objects.xlsx", CLEAN_CSV.encode(), "not a readable Excel workbook"),
    ],
    ids=lambda value: value if isinstance(value, str) else "",
)
def test_an_unusable_file_is_refused_with_the_cause(file_name, content, message):
    with pytest.raises(ImportFileError, match=message):
        read_table(BytesIO(content), file_name, ARTWORK_FIELDS)


def test_a_workbook_is_refused_by_its_unpacked_size(monkeypatch):
    monkeypatch.setattr("sotto.imports.xlsx_reader.MAX_UNPACKED_XLSX_BYTES", 1_000_000)
    file = BytesIO()
    with ZipFile(file, "w", ZIP_DEFLATED) as archive:
        archive.writestr("xl/sharedStrings.xml", " " * 1_000_001)
    file.seek(0)

    with pytest.raises(ImportFileError, match="larger than 1 MB when unpacked"):
        read_table(file, "objects.xlsx", ARTWORK_FIELDS)


@given(st.text('a,;"\n\r\t é'), st.binary(max_size=2))
def test_any_content_is_read_or_refused_with_a_message(text, suffix):
    with suppress(ImportFileError):
        assert read_source(IMPORTER, text.encode() + suffix).rows
