import io
import math
import re
import zlib
from collections.abc import Mapping
from typing import IO, Any

from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser

from tagtrail.core.exceptions import PayloadTooLarge
from tagtrail.core.limits import MAX_JSON_BYTES, MAX_JSON_DELIMITER_COUNT, MAX_JSON_DEPTH

GZIP_MAGIC_NUMBER = b"\x1f\x8b"
GZIP_WINDOW_BITS = 16 + zlib.MAX_WBITS
GZIP_ERROR_MESSAGE = "The gzipped body is truncated, corrupt or followed by other data."
# PostgreSQL can store neither NUL nor an unpaired surrogate.
UNSTORABLE_CHARACTER_PATTERN = re.compile(r"[\x00\ud800-\udfff]")
DEPTH_ERROR_MESSAGE = f"The JSON body is nested deeper than {MAX_JSON_DEPTH} levels."


class BoundedJSONParser(JSONParser):
    """Parses an optionally gzipped JSON body of bounded size and depth."""

    def parse(
        self, stream: IO[Any], media_type: str | None = None, parser_context: Mapping[str, Any] | None = None
    ) -> Any:
        body = stream.read(MAX_JSON_BYTES + 1)
        _validate_size(body)
        # React Native on Android strips Content-Encoding from a binary body. No JSON text starts with these bytes.
        if body.startswith(GZIP_MAGIC_NUMBER):
            body = _decompress_body(body)
        _validate_delimiter_count(body)
        try:
            document = super().parse(io.BytesIO(body))
        except RecursionError as error:
            raise ParseError(DEPTH_ERROR_MESSAGE) from error
        _validate_node(document, depth=0)
        return document


def _validate_size(body: bytes) -> None:
    if len(body) > MAX_JSON_BYTES:
        raise PayloadTooLarge


def _decompress_body(body: bytes) -> bytes:
    """Accept one gzip member. The gzip module would spend half a second on 100,000 empty ones."""
    decompressor = zlib.decompressobj(GZIP_WINDOW_BITS)
    try:
        content = decompressor.decompress(body, MAX_JSON_BYTES + 1)
    except zlib.error as error:
        raise ParseError(GZIP_ERROR_MESSAGE) from error
    _validate_size(content)
    if not decompressor.eof or decompressor.unused_data:
        raise ParseError(GZIP_ERROR_MESSAGE)
    return content


def _validate_delimiter_count(body: bytes) -> None:
    """Bound the number of values before parsing, which turns the 3 bytes of `{},` into about 70."""
    if sum(map(body.count, b"[{,")) > MAX_JSON_DELIMITER_COUNT:
        raise PayloadTooLarge(f"The JSON body has more than {MAX_JSON_DELIMITER_COUNT} commas and opening brackets.")


def _validate_node(node: Any, depth: int) -> None:
    if depth > MAX_JSON_DEPTH:
        raise ParseError(DEPTH_ERROR_MESSAGE)
    if isinstance(node, str):
        if UNSTORABLE_CHARACTER_PATTERN.search(node):
            raise ParseError("A JSON string contains NUL or an unpaired surrogate.")
    elif isinstance(node, float) and math.isinf(node):
        raise ParseError("A JSON number exceeds the range of a 64-bit float.")
    elif isinstance(node, dict | list):
        for child in (*node, *node.values()) if isinstance(node, dict) else node:
            _validate_node(child, depth + 1)
