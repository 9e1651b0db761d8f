from celery import shared_task

from tagtrail.accounts.services import delete_expired_credentials


@shared_task
def purge_expired_credentials() -> None:
    delete_expired_credentials()
