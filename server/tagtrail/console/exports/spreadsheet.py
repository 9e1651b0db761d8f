"""Encodes CSV so that a spreadsheet neither evaluates nor converts a text cell."""

import csv
import io
import re
from collections.abc import Iterable
from datetime import date

Cell = str | float | date | None

# Without it, Excel decodes the file in the system's legacy code page.
BYTE_ORDER_MARK = "\ufeff"

FORMULA_PREFIXES = ("=", "+", "-", "@", "|", "%")
BOOLEAN_PATTERN = re.compile(r"true|false", re.IGNORECASE)
WORD_PATTERN = re.compile(r"[^\W\d]+")
# The words that Excel accepts inside a number, time or date: an exponent, AM or PM, and a month.
NUMERIC_WORD_PATTERN = re.compile(r"e|[ap]m?|(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*", re.IGNORECASE)


def encode_rows(rows: Iterable[Iterable[Cell]]) -> str:
    output = io.StringIO()
    csv.writer(output, quoting=csv.QUOTE_NONNUMERIC).writerows(
        [_preserve_text(cell) if isinstance(cell, str) else cell for cell in row] for row in rows
    )
    return output.getvalue()


def _preserve_text(text: str) -> str:
    # Leading whitespace would hide a formula from the prefix check.
    text = text.strip()
    if text.startswith(FORMULA_PREFIXES):
        return f"'{text}"
    # Excel converts 00123, 1E5 and 3-14 even when quoted. A trailing tab, which it does not display, prevents that.
    return f"{text}\t" if _is_convertible(text) else text


def _is_convertible(text: str) -> bool:
    if not any(map(str.isdigit, text)):
        return bool(BOOLEAN_PATTERN.fullmatch(text))
    return all(NUMERIC_WORD_PATTERN.fullmatch(word) for word in WORD_PATTERN.findall(text))
