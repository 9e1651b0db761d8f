from concurrent.futures import ThreadPoolExecutor
from threading import Event
from time import sleep

import pytest
from allauth.core.internal.atomickit import CACHE_LOCK_WAIT_TIMEOUT, cache_lock
from django.core.cache import cache
from django.db import connection

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture(autouse=True)
def clear_cache():
    yield
    cache.clear()


def test_acquires_a_lock_that_is_held_beyond_allauths_timeout():
    is_held = Event()

    def hold_lock():
        with cache_lock("counter"):
            is_held.set()
            sleep(CACHE_LOCK_WAIT_TIMEOUT + 0.5)
        connection.close()

    with ThreadPoolExecutor() as executor:
        executor.submit(hold_lock)
        is_held.wait()

        with cache_lock("counter") as is_acquired:
            assert is_acquired


def test_refuses_a_lock_that_is_still_held_after_the_timeout():
    cache.add("counter:lock", True, timeout=60)

    assert not cache.add("counter:lock", True, timeout=0.1)


def test_does_not_wait_for_another_key_to_expire():
    cache.add("used_code", True, timeout=2)

    assert not cache.add("used_code", True, timeout=60)
