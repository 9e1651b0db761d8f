from concurrent.futures import ThreadPoolExecutor, wait

import pytest

from tagtrail.core import write_priority
from tagtrail.core.write_priority import WritePriority

pytestmark = pytest.mark.django_db

TIMEOUT_SECONDS = 5


@pytest.fixture
def executor():
    with ThreadPoolExecutor() as executor:
        yield executor


def test_long_poll_waits_until_the_commit(executor, monkeypatch, django_capture_on_commit_callbacks):
    monkeypatch.setattr(write_priority, "MAX_PAUSE_SECONDS", 2 * TIMEOUT_SECONDS)
    priority = WritePriority()

    with django_capture_on_commit_callbacks(execute=True):
        priority.pause_long_polls()
        long_poll = executor.submit(priority.wait_for_commit)
        assert wait([long_poll], timeout=0.05).not_done

    assert wait([long_poll], timeout=TIMEOUT_SECONDS).done


def test_pause_of_a_rolled_back_write_expires(executor):
    priority = WritePriority()

    priority.pause_long_polls()

    assert wait([executor.submit(priority.wait_for_commit)], timeout=TIMEOUT_SECONDS).done
