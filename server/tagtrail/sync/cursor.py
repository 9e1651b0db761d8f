import hashlib
import re
from typing import NamedTuple
from uuid import UUID

from tagtrail.accounts.models import User
from tagtrail.sync.exceptions import InvalidCursor

CURSOR_PATTERN = re.compile(r"([0-9]{1,18})\.([0-9a-f]{8})\.([0-9a-f]{8})(\.closed)?")


class Cursor(NamedTuple):
    revision: int
    scope: str
    epoch: str
    # Closing or reopening changes no record, so the feed detects it by comparing this value.
    is_incident_closed: bool = False


def encode_cursor(cursor: Cursor) -> str:
    suffix = ".closed" if cursor.is_incident_closed else ""
    return f"{cursor.revision}.{cursor.scope}.{cursor.epoch}{suffix}"


def decode_cursor(encoded_cursor: str) -> Cursor:
    match = CURSOR_PATTERN.fullmatch(encoded_cursor)
    if match is None:
        raise InvalidCursor
    return Cursor(revision=int(match[1]), scope=match[2], epoch=match[3], is_incident_closed=bool(match[4]))


def compute_scope(user: User, incident_id: UUID) -> str:
    """Return a digest of everything that decides which records a feed contains."""
    scope = f"{incident_id}|{','.join(sorted(user.roles))}|{user.unit_id}|{user.facility_id}"
    return hashlib.blake2s(scope.encode(), digest_size=4).hexdigest()
