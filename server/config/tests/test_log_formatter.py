import logging

import pytest
from django.db import IntegrityError

from config.celery import app
from config.log_formatter import RedactingFormatter
from tagtrail.accounts.tests.factories import UserFactory


def test_omits_row_values_of_database_error(responder):
    with pytest.raises(IntegrityError, match=responder.email.upper()) as error:
        UserFactory(email=responder.email)

    record = logging.makeLogRecord({"name": "django.request", "exc_info": (error.type, error.value, error.tb)})
    output = RedactingFormatter().format(record)

    assert responder.email not in output.lower()
    assert "psycopg.errors.UniqueViolation" in output


def test_omits_exception_message_of_failed_task(caplog):
    @app.task(shared=False)
    def raise_error(message):
        raise ValueError(message)

    raise_error.apply(args=["Okafor"])

    output = RedactingFormatter().format(caplog.records[-1])
    assert "Okafor" not in output
    assert "ValueError" in output


def test_redacts_errors_that_uvicorn_logs():
    logger = logging.getLogger("uvicorn.error")

    assert isinstance(logger.handlers[0].formatter, RedactingFormatter)
    assert not logger.propagate
