"""Runs each JSON string on standard input as SQL on one connection to DATABASE_URL, and prints its rows as JSON."""

import json
import os
import sys

import psycopg

if __name__ == "__main__":
    with psycopg.connect(os.environ["DATABASE_URL"], autocommit=True) as connection:
        for line in sys.stdin:
            cursor = connection.execute(json.loads(line))
            print(json.dumps(cursor.fetchall() if cursor.description else []), flush=True)  # noqa: T201
