import uuid

import django.contrib.postgres.fields
import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("incidents", "0001_initial"),
        ("organisations", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="TrackingRecord",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                (
                    "kind",
                    models.CharField(
                        choices=[
                            ("person", "Person"),
                            ("patient", "Patient"),
                            ("pet", "Pet"),
                            ("property", "Property"),
                        ],
                        default="patient",
                        max_length=16,
                    ),
                ),
                ("tag_number", models.CharField(blank=True, max_length=64, null=True)),
                ("duplicate_tag_number", models.CharField(blank=True, max_length=64, null=True)),
                ("first_name", models.CharField(blank=True, max_length=200, null=True)),
                ("last_name", models.CharField(blank=True, max_length=200, null=True)),
                ("dob", models.DateField(blank=True, null=True)),
                (
                    "sex",
                    models.CharField(
                        choices=[("m", "Male"), ("f", "Female"), ("x", "X"), ("unknown", "Unknown")],
                        default="unknown",
                        max_length=16,
                    ),
                ),
                ("address", models.CharField(blank=True, max_length=500, null=True)),
                ("chief_complaint", models.CharField(blank=True, max_length=200)),
                (
                    "triage",
                    models.CharField(
                        choices=[
                            ("immediate", "Immediate"),
                            ("delayed", "Delayed"),
                            ("minor", "Minor"),
                            ("expectant", "Expectant"),
                            ("deceased", "Deceased"),
                            ("none", "None"),
                        ],
                        default="none",
                        max_length=16,
                    ),
                ),
                ("vitals", models.JSONField(blank=True, null=True)),
                ("notes", models.CharField(blank=True, max_length=10000)),
                ("location", models.JSONField(blank=True, null=True)),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("registered", "Registered"),
                            ("awaiting_transport", "Awaiting Transport"),
                            ("in_transport", "In Transport"),
                            ("arrived", "Arrived"),
                            ("received", "Received"),
                            ("discharged", "Discharged"),
                        ],
                        default="registered",
                        max_length=32,
                    ),
                ),
                (
                    "assignment_history",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.UUIDField(), blank=True, default=list, size=None
                    ),
                ),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("updated_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("vitals_updated_at", models.DateTimeField(blank=True, null=True)),
                ("deleted_at", models.DateTimeField(blank=True, null=True)),
                ("version", models.PositiveIntegerField(default=1)),
                ("revision", models.PositiveBigIntegerField()),
                (
                    "created_by",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT, related_name="+", to=settings.AUTH_USER_MODEL
                    ),
                ),
                (
                    "destination_facility",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="records",
                        to="organisations.facility",
                    ),
                ),
                (
                    "incident",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="records",
                        to="incidents.incident",
                    ),
                ),
                (
                    "unit",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="records",
                        to="organisations.unit",
                    ),
                ),
                (
                    "updated_by",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT, related_name="+", to=settings.AUTH_USER_MODEL
                    ),
                ),
            ],
            options={
                "constraints": [
                    models.UniqueConstraint(fields=("incident", "revision"), name="unique_record_revision"),
                    models.UniqueConstraint(
                        condition=models.Q(("deleted_at", None)),
                        fields=("incident", "tag_number"),
                        name="unique_record_tag_number",
                    ),
                    models.CheckConstraint(
                        condition=models.Q(("deleted_at", None), ("status", "registered"), _connector="OR"),
                        name="deleted_record_is_registered",
                    ),
                ],
            },
        ),
    ]
