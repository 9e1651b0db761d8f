from django.apps import AppConfig


class AccountsConfig(AppConfig):
    name = "tagtrail.accounts"

    def ready(self) -> None:
        # Importing registers the drf-spectacular extension and the signal receivers.
        from tagtrail.accounts import schema, signals  # noqa: F401
