import secrets

from django.db import transaction
from django.utils import timezone

from tagtrail.accounts.models import DeviceSession
from tagtrail.sync.models import ServerEpoch


@transaction.atomic
def start_epoch() -> ServerEpoch:
    """Invalidate every feed cursor, and end every device session because a restore undoes revocations."""
    # The cache of get_session_epoch also requires that no session outlives its epoch.
    DeviceSession.objects.filter(revoked_at=None).update(revoked_at=timezone.now())
    return ServerEpoch.objects.create(token=secrets.token_hex(4))
