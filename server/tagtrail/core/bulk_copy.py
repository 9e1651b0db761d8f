from collections.abc import Sequence

import pgbulk
from django.db import connection
from django.db.models import Model


def copy_rows(rows: Sequence[Model]) -> None:
    """Insert `rows` of one model with COPY, which needs no SQL placeholder per value. Generated ids are not read."""
    if rows:
        # pgbulk raises psycopg's exceptions.
        with connection.wrap_database_errors:
            pgbulk.copy(type(rows[0]), rows)
