from celery import shared_task

from tagtrail.core.idempotency import delete_expired_results


@shared_task
def purge_idempotency_results() -> None:
    delete_expired_results()
