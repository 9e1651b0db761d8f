"""Prints a warning if Redis does not answer at REDIS_URL. The server runs without it."""

import os
import sys

from redis import Redis, RedisError

TIMEOUT_SECONDS = 2

if __name__ == "__main__":
    try:
        Redis.from_url(os.environ["REDIS_URL"], socket_timeout=TIMEOUT_SECONDS).ping()
    except (RedisError, ValueError) as error:
        sys.stderr.write(f"Running without Redis ({error}). Start it, or set REDIS_URL.\n")
