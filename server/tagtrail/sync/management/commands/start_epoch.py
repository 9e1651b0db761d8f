from typing import Any

from django.core.management.base import BaseCommand

from tagtrail.sync.services import start_epoch


class Command(BaseCommand):
    help = (
        "Run after restoring the database and before serving requests. "
        "Phones then sign in, download again and upload the records that the backup lacks."
    )

    def handle(self, *args: Any, **options: Any) -> None:
        epoch = start_epoch()
        self.stdout.write(f"Started epoch {epoch.token} and ended all device sessions.")
