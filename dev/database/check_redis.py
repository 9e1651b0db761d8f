"""Prints "available" if Redis answers at REDIS_URL, and otherwise a warning on standard error."""

import os
import sys

from redis import Redis, RedisError

TIMEOUT_SECONDS = 2

if __name__ == "__main__":
    try:
        Redis.from_url(os.environ["REDIS_URL"], socket_timeout=TIMEOUT_SECONDS).ping()
    except (RedisError, ValueError) as error:
        sys.stderr.write(f"No Redis, so no live updates or jobs ({error}). Start it, or set REDIS_URL.\n")
    else:
        sys.stdout.write("available")
