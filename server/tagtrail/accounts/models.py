import uuid
from typing import Any

from django.contrib.auth.models import AbstractUser
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models.functions import Upper

from tagtrail.organisations.models import Facility, Organisation, Unit


class Role(models.TextChoices):
    RESPONDER = "responder"
    TRANSPORT = "transport"
    RECEIVER = "receiver"
    SUPERVISOR = "supervisor"


class User(AbstractUser):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    first_name = None  # type: ignore[assignment]
    last_name = None  # type: ignore[assignment]
    display_name = models.CharField(max_length=200)
    organisation = models.ForeignKey(Organisation, on_delete=models.PROTECT, related_name="users")
    roles = ArrayField(models.CharField(max_length=16, choices=Role.choices), default=list, blank=True)
    facility = models.ForeignKey(Facility, on_delete=models.PROTECT, null=True, blank=True, related_name="users")
    unit = models.ForeignKey(Unit, on_delete=models.PROTECT, null=True, blank=True, related_name="users")

    REQUIRED_FIELDS = ["email", "display_name", "organisation_id"]

    class Meta:
        # Sign-in ignores case, so each username and email must identify one user in any case.
        constraints = [
            models.UniqueConstraint(Upper("username"), name="unique_user_username"),
            models.UniqueConstraint(Upper("email"), condition=~models.Q(email=""), name="unique_user_email"),
        ]

    def save(self, *args: Any, **kwargs: Any) -> None:
        # allauth lower-cases the submitted email and looks it up with an exact match.
        self.email = self.email.lower()
        super().save(*args, **kwargs)

    def get_full_name(self) -> str:
        return self.display_name

    def get_short_name(self) -> str:
        return self.display_name


class DeviceSession(models.Model):
    """One sign-in on one device. Its id is the `sid` claim of the access and refresh tokens."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="device_sessions")
    # User.get_session_auth_hash() at sign-in; it stops matching when the password changes.
    auth_hash = models.CharField(max_length=64)
    created_at = models.DateTimeField(auto_now_add=True)
    revoked_at = models.DateTimeField(null=True, blank=True)
    # Set only by an administrator. After a restore, a device may hold the only copy of a record.
    requires_erasure = models.BooleanField(db_default=False)

    def __str__(self) -> str:
        return str(self.id)


class AuthorizationCode(models.Model):
    """A single-use OAuth authorization code, stored as its SHA-256 digest."""

    code_hash = models.CharField(primary_key=True, max_length=43)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    auth_hash = models.CharField(max_length=64)
    code_challenge = models.CharField(max_length=43)
    redirect_uri = models.TextField()
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"Authorization code of user {self.user_id}"
