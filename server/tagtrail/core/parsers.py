import gzip
import io
import re
import zlib
from collections.abc import Mapping
from typing import IO, Any

from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser

from tagtrail.core.exceptions import PayloadTooLarge
from tagtrail.core.limits import MAX_JSON_BYTES, MAX_JSON_DEPTH

GZIP_MAGIC_NUMBER = b"\x1f\x8b"
# PostgreSQL can store neither NUL nor an unpaired surrogate.
UNSTORABLE_CHARACTER_PATTERN = re.compile(r"[\x00\ud800-\udfff]")
DEPTH_ERROR_MESSAGE = f"The JSON body is nested deeper than {MAX_JSON_DEPTH} levels."


class BoundedJSONParser(JSONParser):
    """Parses an optionally gzipped JSON body of bounded size and depth."""

    def parse(
        self, stream: IO[Any], media_type: str | None = None, parser_context: Mapping[str, Any] | None = None
    ) -> Any:
        body = _read_bounded(stream)
        # React Native on Android strips Content-Encoding from a binary body. No JSON text starts with these bytes.
        if body.startswith(GZIP_MAGIC_NUMBER):
            body = _decompress_body(body)
        try:
            document = super().parse(io.BytesIO(body))
        except RecursionError as error:
            raise ParseError(DEPTH_ERROR_MESSAGE) from error
        _validate_node(document, depth=0)
        return document


def _read_bounded(stream: IO[bytes] | gzip.GzipFile) -> bytes:
    content = stream.read(MAX_JSON_BYTES + 1)
    if len(content) > MAX_JSON_BYTES:
        raise PayloadTooLarge
    return content


def _decompress_body(body: bytes) -> bytes:
    try:
        return _read_bounded(gzip.GzipFile(fileobj=io.BytesIO(body)))
    except (gzip.BadGzipFile, EOFError, zlib.error) as error:
        raise ParseError("The gzipped body is truncated or corrupt.") from error


def _validate_node(node: Any, depth: int) -> None:
    if depth > MAX_JSON_DEPTH:
        raise ParseError(DEPTH_ERROR_MESSAGE)
    if isinstance(node, str):
        if UNSTORABLE_CHARACTER_PATTERN.search(node):
            raise ParseError("A JSON string contains NUL or an unpaired surrogate.")
    elif isinstance(node, dict | list):
        for child in node.values() if isinstance(node, dict) else node:
            _validate_node(child, depth + 1)
