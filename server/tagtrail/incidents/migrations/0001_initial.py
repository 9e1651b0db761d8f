import uuid

import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("organisations", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="Incident",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("name", models.CharField(max_length=200)),
                (
                    "type",
                    models.CharField(
                        choices=[
                            ("mci", "Mass casualty"),
                            ("evacuation", "Evacuation"),
                            ("event", "Event"),
                            ("clinic", "Clinic"),
                            ("other", "Other"),
                        ],
                        max_length=16,
                    ),
                ),
                ("location_text", models.CharField(blank=True, max_length=200)),
                (
                    "status",
                    models.CharField(
                        choices=[("active", "Active"), ("closed", "Closed")], default="active", max_length=16
                    ),
                ),
                ("started_at", models.DateTimeField()),
                ("closed_at", models.DateTimeField(blank=True, null=True)),
                ("revision", models.PositiveBigIntegerField(default=0)),
                (
                    "organisation",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="owned_incidents",
                        to="organisations.organisation",
                    ),
                ),
                ("participants", models.ManyToManyField(related_name="incidents", to="organisations.organisation")),
            ],
        ),
    ]
