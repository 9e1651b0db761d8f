"""Reports the incidents whose handovers changed for a user.

Revisions are ordered only within an incident, so the cursor holds one digest per incident.
"""

import hashlib
import re
from typing import Any
from uuid import UUID

from tagtrail.accounts.models import User
from tagtrail.sync.cursor import compute_scope
from tagtrail.sync.exceptions import InvalidCursor
from tagtrail.sync.selectors import get_handover_revisions

CHANGES_CURSOR_PATTERN = re.compile(r"[0-9a-f]{8}(\.[0-9a-f]{12})*")


def read_changes(*, user: User, epoch: str, since: str | None) -> dict[str, Any]:
    """Return the `Changes` after the cursor `since`. A restore or a new scope reports every incident again."""
    if since and not CHANGES_CURSOR_PATTERN.fullmatch(since):
        raise InvalidCursor
    known_digests = set((since or "").split("."))
    digests = {
        incident_id: _compute_digest(user, epoch, incident_id, revision)
        for incident_id, revision in get_handover_revisions(user).items()
    }
    return {
        "cursor": ".".join([epoch, *sorted(digests.values())]),
        "incidentIds": [str(incident_id) for incident_id, digest in digests.items() if digest not in known_digests],
    }


def _compute_digest(user: User, epoch: str, incident_id: UUID, revision: int) -> str:
    state = f"{epoch}|{compute_scope(user, incident_id)}|{revision}"
    return hashlib.blake2s(state.encode(), digest_size=6).hexdigest()
