from celery import shared_task

from tagtrail.records.services.reminder import send_due_reminders


@shared_task
def send_reminders() -> None:
    send_due_reminders()
