from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor


def create_console_groups(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    for name in ("administrator", "privacy_officer", "reunification"):
        apps.get_model("auth", "Group").objects.get_or_create(name=name)


class Migration(migrations.Migration):
    dependencies = [("accounts", "0002_cache_table")]

    operations = [migrations.RunPython(create_console_groups, migrations.RunPython.noop)]
