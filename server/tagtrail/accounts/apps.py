from django.apps import AppConfig


class AccountsConfig(AppConfig):
    name = "tagtrail.accounts"

    def ready(self) -> None:
        # drf-spectacular registers an extension when its class is defined.
        import tagtrail.accounts.schema  # noqa: F401
