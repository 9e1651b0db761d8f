from contextlib import ExitStack

import psycopg
from django.db import connection

from tagtrail.accounts.models import User

# With a backoff after each broken connection, this many would exceed the pool's timeout.
BROKEN_CONNECTION_COUNT = 7
TERMINATION_TIMEOUT_MS = 30_000


def test_first_query_succeeds_after_pooled_connections_are_terminated(transactional_db):
    connection.close()
    with ExitStack() as stack:
        connections = [stack.enter_context(connection.pool.connection()) for _ in range(BROKEN_CONNECTION_COUNT)]
        backend_pids = [pooled_connection.info.backend_pid for pooled_connection in connections]

    with psycopg.connect(**connection.get_connection_params()) as other_connection:
        for backend_pid in backend_pids:
            other_connection.execute("SELECT pg_terminate_backend(%s, %s)", [backend_pid, TERMINATION_TIMEOUT_MS])

    assert User.objects.count() == 0
