import logging

import pytest
from django.db import IntegrityError

from config.log_formatter import RedactingFormatter
from tagtrail.accounts.tests.factories import UserFactory


def test_omits_row_values_of_database_error(responder):
    with pytest.raises(IntegrityError, match=responder.email.upper()) as error:
        UserFactory(email=responder.email)

    output = RedactingFormatter().format(logging.makeLogRecord({"exc_info": (error.type, error.value, error.tb)}))

    assert responder.email not in output.lower()
    assert "psycopg.errors.UniqueViolation" in output
