from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection

TIMEOUT_SECONDS = 30


def run_concurrently(functions):
    """Start `functions` together, each on its own thread and database connection, and return their results."""
    barrier = Barrier(len(functions), timeout=TIMEOUT_SECONDS)

    def run_function(function):
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
