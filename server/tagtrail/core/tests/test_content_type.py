from unittest.mock import Mock

import pytest

from tagtrail.core.content_type import require_valid_content_type


def get_status(content_type):
    application = require_valid_content_type(lambda _environ, start_response: start_response("200 OK", []))
    start_response = Mock()
    application({"CONTENT_TYPE": content_type}, start_response)
    return start_response.call_args.args[0]


@pytest.mark.parametrize(
    "content_type",
    ["", "application/json;charset=UTF-8", 'text/plain; charset="utf-8"', "multipart/form-data; boundary=-a_1."],
)
def test_accepts_content_type(content_type):
    assert get_status(content_type) == "200 OK"


@pytest.mark.parametrize("parameter", ["charset=hex", "CHARSET = utf-7", "name*=unknown''%41", ";" * 256])
def test_refuses_content_type(parameter):
    assert get_status(f"application/json; {parameter}") == "400 Bad Request"
