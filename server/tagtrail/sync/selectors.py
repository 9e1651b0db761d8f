from tagtrail.sync.models import ServerEpoch

INITIAL_EPOCH = "00000000"


def get_current_epoch() -> str:
    return ServerEpoch.objects.values_list("token", flat=True).last() or INITIAL_EPOCH
