import csv
import json
from datetime import datetime, timedelta
from pathlib import Path
from typing import Any

from django.utils import timezone

DEV_DIRECTORY = Path(__file__).resolve().parent.parent


def read_json_rows(relative_path: str) -> list[dict[str, Any]]:
    return list(json.loads((DEV_DIRECTORY / relative_path).read_bytes()))


def read_csv_rows(relative_path: str) -> list[dict[str, str]]:
    """Return each row keyed by the header, without its empty cells."""
    with (DEV_DIRECTORY / relative_path).open(encoding="utf-8", newline="") as file:
        header, *rows = csv.reader(file)
    return [{column: cell for column, cell in zip(header, row, strict=True) if cell} for row in rows]


def get_row_timestamp(row: dict[str, Any]) -> datetime:
    return timezone.now() - timedelta(minutes=int(row["minutesAgo"]))
