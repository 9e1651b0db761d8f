"""Encodes CSV so that Excel shows each text cell as it was typed."""

import io
import re
from collections.abc import Iterable
from datetime import date

from defusedcsv import csv

Cell = str | float | date | None

# Without it, Excel decodes the file in the system's legacy code page.
BYTE_ORDER_MARK = "\ufeff"

BOOLEAN_PATTERN = re.compile(r"true|false", re.IGNORECASE)
WORD_PATTERN = re.compile(r"[^\W\d]+")
# The words that Excel accepts inside a number, time or date: an exponent, AM or PM, and a month.
NUMERIC_WORD_PATTERN = re.compile(r"e|[ap]m?|(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*", re.IGNORECASE)


def encode_rows(rows: Iterable[Iterable[Cell]]) -> str:
    """Return CSV lines. defusedcsv prefixes an apostrophe to text that Excel would evaluate as a formula."""
    output = io.StringIO()
    csv.writer(output, quoting=csv.QUOTE_NONNUMERIC).writerows(
        [_preserve_text(cell) if isinstance(cell, str) else cell for cell in row] for row in rows
    )
    return output.getvalue()


def _preserve_text(text: str) -> str:
    # defusedcsv checks only the first character, so leading whitespace would hide a formula from it.
    text = text.strip()
    # Excel converts 00123, 1E5 and 3-14 even when quoted. A trailing tab, which it does not display, prevents that.
    return f"{text}\t" if _is_convertible(text) else text


def _is_convertible(text: str) -> bool:
    if not any(map(str.isdigit, text)):
        return bool(BOOLEAN_PATTERN.fullmatch(text))
    return all(NUMERIC_WORD_PATTERN.fullmatch(word) for word in WORD_PATTERN.findall(text))
