"""Replaces the database of DATABASE_URL with a copy of a migrated template, whose URL is the only argument."""

import hashlib
import os
import subprocess
import sys
from pathlib import Path

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

from create_database import create_database

SERVER_DIRECTORY = Path(__file__).resolve().parents[2] / "server"


def compute_schema_checksum() -> str:
    """Hashes the migrations and the lock file, which determines the migrations of libraries."""
    paths = [SERVER_DIRECTORY / "poetry.lock", *sorted(SERVER_DIRECTORY.glob("tagtrail/*/migrations/*.py"))]
    return hashlib.sha256(b"".join(path.read_bytes() for path in paths)).hexdigest()


def migrate_database(database_url: str) -> None:
    subprocess.run(
        [sys.executable, "manage.py", "migrate", "--verbosity", "0"],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, "DATABASE_URL": database_url},
        check=True,
    )


def clone_template(*, database_url: str, template_url: str) -> None:
    name = str(conninfo_to_dict(template_url)["dbname"])
    checksum = compute_schema_checksum()
    with psycopg.connect(template_url, dbname="postgres", autocommit=True) as connection:
        # Concurrent test files share the template. The lock ends with the connection.
        connection.execute("SELECT pg_advisory_lock(hashtext(%s))", [name])
        comment_query = "SELECT shobj_description(oid, 'pg_database') FROM pg_database WHERE datname = %s"
        if connection.execute(comment_query, [name]).fetchone() != (checksum,):
            create_database(database_url=template_url, reset=True)
            migrate_database(template_url)
            connection.execute(sql.SQL("COMMENT ON DATABASE {} IS {}").format(sql.Identifier(name), checksum))
        create_database(database_url=database_url, reset=True, template_name=name)


if __name__ == "__main__":
    clone_template(database_url=os.environ["DATABASE_URL"], template_url=sys.argv[1])
