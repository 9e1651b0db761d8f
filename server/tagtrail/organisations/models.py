import uuid

from django.contrib.postgres.fields import ArrayField
from django.db import models


class Organisation(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    name = models.CharField(max_length=200)
    partners = models.ManyToManyField(
        "self",
        symmetrical=False,
        blank=True,
        related_name="partner_of",
        help_text="Organisations that join this organisation's new incidents.",
    )

    def __str__(self) -> str:
        return self.name


class Capability(models.TextChoices):
    STEMI = "stemi", "STEMI"
    STROKE = "stroke"
    TRAUMA = "trauma"
    GENERAL = "general"
    SHELTER = "shelter"
    VET = "vet"


class Facility(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    organisation = models.ForeignKey(Organisation, on_delete=models.PROTECT, related_name="facilities")
    name = models.CharField(max_length=200)
    capabilities = ArrayField(models.CharField(max_length=16, choices=Capability.choices), default=list, blank=True)
    diversion = models.BooleanField(default=False)
    contact_email = models.EmailField(blank=True, help_text="Is emailed when a notification gets no reply.")

    class Meta:
        verbose_name_plural = "facilities"

    def __str__(self) -> str:
        return self.name


class Unit(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    organisation = models.ForeignKey(Organisation, on_delete=models.PROTECT, related_name="units")
    name = models.CharField(max_length=200)

    def __str__(self) -> str:
        return self.name
