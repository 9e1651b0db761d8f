"""The Celery application: `celery --app config worker` and `celery --app config beat`."""

import os

from celery import Celery
from celery.schedules import crontab

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

SCHEDULES_BY_TASK = {
    "tagtrail.records.tasks.send_reminders": crontab(minute="*"),
    "tagtrail.accounts.tasks.purge_expired_credentials": crontab(minute="0"),
    "tagtrail.core.tasks.purge_idempotency_results": crontab(minute="0"),
}

app = Celery("tagtrail")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.conf.beat_schedule = {task: {"task": task, "schedule": schedule} for task, schedule in SCHEDULES_BY_TASK.items()}
app.autodiscover_tasks()
