"""Runs the SQL in the first argument on DATABASE_URL, and prints the first column of its rows as JSON."""

import json
import os
import sys

import psycopg

with psycopg.connect(os.environ["DATABASE_URL"]) as connection:
    cursor = connection.execute(sys.argv[1].encode(), sys.argv[2:] or None)
    json.dump([row[0] for row in cursor] if cursor.description else [], sys.stdout)
