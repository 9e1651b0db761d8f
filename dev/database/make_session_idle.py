"""Moves a browser session's last activity past the idle timeout. The only argument is the session key."""

import sys

import django

if __name__ == "__main__":
    # Models can be imported only after django.setup().
    django.setup()

    from django.contrib.sessions.backends.db import SessionStore

    from tagtrail.accounts.idle import IDLE_TIMEOUT, LAST_ACTIVITY_SESSION_KEY

    session = SessionStore(sys.argv[1])
    session[LAST_ACTIVITY_SESSION_KEY] -= IDLE_TIMEOUT.total_seconds()
    session.save()
