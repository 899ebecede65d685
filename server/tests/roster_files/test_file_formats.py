from datetime import date

import pytest

from tests.support.roster_files import (
    HEADER,
    build_csv,
    build_workbook,
    get_refusal,
    post_file,
    preview_rows,
    save_workbook,
)

pytestmark = pytest.mark.usefixtures("june_1_2027")

ROW = "José O’Neil,00123,FL,G 77,2028-03-04"
CLEAN_FILE = build_csv(ROW)
EXPECTED_ROW = {
    "importAction": "create",
    "fullName": "José O’Neil",
    "employeeNo": "00123",
    "licenseState": "FL",
    "licenseNo": "G 77",
    "licenseExpiry": "2028-03-04",
    "errors": [],
}

SAVED_FILES = {
    "UTF-8": CLEAN_FILE,
    "UTF-8 with a BOM": CLEAN_FILE.encode("utf-8-sig"),
    "UTF-16 with tabs": CLEAN_FILE.replace(",", "\t").encode("utf-16"),
    "big-endian UTF-16": ("\ufeff" + CLEAN_FILE).encode("utf-16-be"),
    "UTF-16 without a BOM": CLEAN_FILE.encode("utf-16-le"),
    "Windows-1252": CLEAN_FILE.encode("cp1252"),
    "Windows-1252 of even length": (CLEAN_FILE + "\n").encode("cp1252"),
    "decomposed accents": CLEAN_FILE.replace("é", "e\u0301"),
    "semicolons": CLEAN_FILE.replace(",", ";"),
    "carriage returns": CLEAN_FILE.replace("\n", "\r"),
    "a title": f"Roster, June 2027\nHarbor Point\n\n{CLEAN_FILE}",
    "a separator hint": "sep=;\n" + CLEAN_FILE.replace(",", ";"),
    "blank rows": build_csv("", ",,,,", ROW, " , ,", ""),
    "a repeated header": build_csv(HEADER, ROW),
    "padded cells": build_csv(' José\xa0 O’Neil , 00123, "FL", G 77 , 2028-03-04 '),
    "capital headers": f"{HEADER.upper()}\n{ROW}",
    "code-style headers": f"fullName,employee_no,licenseState,licenseNo,license-expiry\n{ROW}",
    "synonyms": f"Name,Emp. ID,State,Licence #,Expiration Date (MM/DD/YYYY)\n{ROW}",
    "an address state": f"State,{HEADER}\nGA,{ROW}",
    "name parts": "Last,First name,ID,State,License,Expires\nO’Neil,José,00123,FL,G 77,3/4/28",
    "a state's name": CLEAN_FILE.replace("FL", "florida"),
    "a lowercase state": CLEAN_FILE.replace("FL", "fl"),
    "a full-width state": CLEAN_FILE.replace("FL", "ＦＬ"),
    "NUL padding": CLEAN_FILE.replace("Neil", "Neil\0"),
    "a number forced to text": CLEAN_FILE.replace("00123", '="00123"'),
    "a workbook": save_workbook(
        build_workbook(["José O’Neil", "00123", "FL", "G 77", date(2028, 3, 4)])
    ),
}


def pick_expected_fields(rows):
    return [{key: row[key] for key in EXPECTED_ROW} for row in rows]


@pytest.mark.parametrize("name", SAVED_FILES)
def test_reads_a_file_as_people_save_it(admin, name):
    assert pick_expected_fields(preview_rows(admin, SAVED_FILES[name])) == [EXPECTED_ROW]


def test_keeps_the_zeros_that_a_cell_format_shows(admin):
    workbook = build_workbook(["Ana Ruiz", 123, "FL"])
    workbook.active["B2"].number_format = "00000"

    assert preview_rows(admin, save_workbook(workbook))[0]["employeeNo"] == "00123"


def test_finds_the_roster_behind_a_cover_sheet(admin):
    workbook = build_workbook(ROW.split(","))
    workbook.create_sheet("Read me", 0).append(["Name", "State"])

    assert pick_expected_fields(preview_rows(admin, save_workbook(workbook))) == [EXPECTED_ROW]


@pytest.mark.parametrize(
    "spelling",
    [
        *("3/4/2028", "03-04-28", "3.4.2028", "2028/3/4", "20280304", "46816", "4-Mar-28"),
        *("March 4th, 2028", "Saturday, 4 March 2028", "3/4/2028 12:00:00 AM"),
        "2028-03-04T23:30:00-05:00",
    ],
)
def test_reads_a_date_in_us_order(admin, spelling):
    [row] = preview_rows(admin, build_csv(f'Ana Ruiz,1,FL,G 77,"{spelling}"'))

    assert row["licenseExpiry"] == "2028-03-04"


def test_a_two_digit_year_far_ahead_is_in_the_last_century(admin):
    [row] = preview_rows(admin, build_csv(f"{ROW},6/1/75", extra_columns=",Hire date"))

    assert row["hiredOn"] == "1975-06-01"


@pytest.mark.parametrize(
    ("line", "expected_error"),
    [
        (",1,FL,,", "Full name is missing."),
        ("Ana,,FL,,", "Employee number is missing."),
        ("Ana,1,Ontario,,", "License state “Ontario” is not a US state."),
        ("Ana,1,FL,,2/30/2028", "License expiry “2/30/2028” is not a full, valid date."),
        ("Ana,1,FL,,March 2028", "License expiry “March 2028” is not a full, valid date."),
        ("Ana,1.23457E+11,FL,,", "Employee number “1.23457E+11” was altered by the spreadsheet."),
        (f"{'A' * 201},1,FL,,", "Full name: Use at most 200 characters."),
        ("Ana\a,1,FL,,", "Full name: Remove line breaks and control characters."),
        ("Ruiz, Ana,1,FL,G 77,3/4/2028", "This row has more cells than headings."),
    ],
    ids=lambda value: value[:30],
)
def test_names_what_is_wrong_with_a_row(admin, line, expected_error):
    [row] = preview_rows(admin, build_csv(line))

    assert row["importAction"] == "error"
    assert row["errors"][0].startswith(expected_error)


def test_row_numbers_are_those_of_the_spreadsheet(admin):
    assert preview_rows(admin, "Roster\n\n" + build_csv("", ROW))[0]["rowNumber"] == 5


def test_lists_the_columns_that_it_ignores(admin):
    response = post_file(admin, build_csv(ROW, extra_columns=",Phone"), dryRun=True)

    assert response.json["ignoredColumns"] == ["Phone"]


REFUSED_FILES = {
    "day-first dates": (build_csv(ROW, "Ben,2,FL,G 1,25/12/2028"), "Row 3 has “25/12/2028”"),
    "a day-first heading": (build_csv(ROW, extra_columns=" (dd/mm/yyyy)"), "puts the day first"),
    "a missing column": ("Name,State,License,Expires\nAna,FL,,", "no “Employee number” column"),
    "a repeated column": (build_csv(ROW, extra_columns=",License no."), "two “License number”"),
    "an unclosed quote": (build_csv(ROW, '"Ben,2,FL,,', ROW), "Row 3 has a stray quotation mark"),
    "no header": (ROW, "No row of headings"),
    "no content": ("", "No row of headings"),
    "no guards": (HEADER, "headings but no guards"),
    "an image": (b"\x89PNG\r\n\x1a\n" + bytes(range(255)), "can’t be read as text"),
    "an old workbook": (b"\xd0\xcf\x11\xe0" + bytes(100), "old .xls"),
    "a truncated workbook": (SAVED_FILES["a workbook"][:2000], "workbook can’t be read"),
    "50,001 rows": (build_csv(*[ROW] * 50_001), "more than 50,000 rows"),
}


@pytest.mark.parametrize("name", REFUSED_FILES)
def test_refuses_a_file_and_names_the_cause(admin, name):
    content, expected_cause = REFUSED_FILES[name]

    assert expected_cause in get_refusal(admin, content)


def test_refuses_a_workbook_of_over_50_000_rows(admin):
    content = save_workbook(build_workbook(*[[1]] * 50_001))

    assert "more than 50,000 rows" in get_refusal(admin, content)


@pytest.mark.parametrize("excess_byte_count", [1, 1_000_000])
def test_refuses_a_file_over_10_mb(admin, excess_byte_count):
    response = post_file(admin, b" " * (10 * 1024 * 1024 + excess_byte_count))

    assert (response.status_code, response.json["code"]) == (413, "file_too_large")
