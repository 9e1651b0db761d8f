from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("accounts", "0003_console_groups")]

    operations = [
        migrations.AddField(
            model_name="devicesession", name="requires_erasure", field=models.BooleanField(db_default=False)
        ),
    ]
