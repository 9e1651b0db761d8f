from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("records", "0004_person_search"),
    ]

    operations = [
        migrations.AlterField(
            model_name="statusevent",
            name="from_status",
            field=models.CharField(
                choices=[
                    ("registered", "Registered"),
                    ("awaiting_transport", "Awaiting transport"),
                    ("in_transport", "In transport"),
                    ("arrived", "Arrived"),
                    ("received", "Received"),
                    ("discharged", "Discharged"),
                ],
                max_length=32,
            ),
        ),
        migrations.AlterField(
            model_name="statusevent",
            name="to_status",
            field=models.CharField(
                choices=[
                    ("registered", "Registered"),
                    ("awaiting_transport", "Awaiting transport"),
                    ("in_transport", "In transport"),
                    ("arrived", "Arrived"),
                    ("received", "Received"),
                    ("discharged", "Discharged"),
                ],
                max_length=32,
            ),
        ),
        migrations.AlterField(
            model_name="trackingrecord",
            name="status",
            field=models.CharField(
                choices=[
                    ("registered", "Registered"),
                    ("awaiting_transport", "Awaiting transport"),
                    ("in_transport", "In transport"),
                    ("arrived", "Arrived"),
                    ("received", "Received"),
                    ("discharged", "Discharged"),
                ],
                default="registered",
                max_length=32,
            ),
        ),
    ]
