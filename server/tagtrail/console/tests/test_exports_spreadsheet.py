import csv
import io

import pytest

from tagtrail.console.exports.spreadsheet import encode_rows


def round_trip_cell(text):
    [[cell]] = csv.reader(io.StringIO(encode_rows([[text]]), newline=""))
    return cell


@pytest.mark.parametrize("text", ["T-1001", "Zoë Nguyễn", "May", "12 Main St", 'Said "help",\nthen slept', ""])
def test_keeps_ordinary_text(text):
    assert round_trip_cell(text) == text


@pytest.mark.parametrize("text", ["00123", "1E5", "3-14", "1/2", "MAR-1", "3:15 PM", "$5", "1" * 20, "True"])
def test_appends_tab_to_convertible_text(text):
    assert round_trip_cell(text) == f"{text}\t"


@pytest.mark.parametrize(
    "text",
    ["=SUM(A1)", "+1 555 0100", "- no pulse | cold", "-5", "@scene", "%A1", "|cmd", "\t=SUM(A1)", "\r\n=SUM(A1)"],
)
def test_prefixes_apostrophe_to_formula(text):
    assert round_trip_cell(text) == f"'{text.strip()}"
