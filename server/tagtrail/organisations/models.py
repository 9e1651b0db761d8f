import uuid

from django.contrib.postgres.fields import ArrayField
from django.db import models

from tagtrail.organisations.encryption import decrypt_secret, encrypt_secret


class SignInMethod(models.TextChoices):
    LOCAL = "local", "Tagtrail password"
    OIDC = "oidc", "OpenID Connect provider"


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
    sign_in_method = models.CharField(
        "sign-in method", max_length=8, choices=SignInMethod.choices, default=SignInMethod.LOCAL
    )
    requires_totp = models.BooleanField(
        "require an authenticator app", default=True, help_text="Applies to sign-in with a Tagtrail password."
    )
    oidc_server_url = models.URLField("provider address", blank=True, help_text="The provider's issuer URL.")
    oidc_client_id = models.CharField("client ID", max_length=191, blank=True)
    encrypted_oidc_client_secret = models.TextField(blank=True, editable=False)

    def __str__(self) -> str:
        return self.name

    @property
    def uses_oidc(self) -> bool:
        return self.sign_in_method == SignInMethod.OIDC

    def get_oidc_client_secret(self) -> str:
        return decrypt_secret(self.encrypted_oidc_client_secret)

    def set_oidc_client_secret(self, secret: str) -> None:
        self.encrypted_oidc_client_secret = encrypt_secret(secret)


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
