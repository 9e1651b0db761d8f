from uuid import UUID

from django.conf import settings
from rest_framework import serializers

from tagtrail.accounts.models import Role, User
from tagtrail.accounts.services import TokenResponse

CLIENT_ID = "tagtrail"


def build_constant_field(value: str, *, required: bool = True) -> serializers.RegexField:
    """Return a field that accepts only `value`. A ChoiceField would add an enum component to the schema."""
    return serializers.RegexField(f"^{value}$", required=required, error_messages={"invalid": f"Must be {value}."})


class ProfileSerializer(serializers.Serializer[User]):
    id = serializers.UUIDField()
    displayName = serializers.CharField(source="display_name")
    organisationId = serializers.UUIDField(source="organisation_id")
    organisationName = serializers.CharField(source="organisation.name")
    partnerIds = serializers.SerializerMethodField("get_partner_ids")
    roles = serializers.ListField(child=serializers.ChoiceField(Role.choices))
    facilityId = serializers.UUIDField(source="facility_id", allow_null=True)
    unitId = serializers.UUIDField(source="unit_id", allow_null=True)

    def get_partner_ids(self, user: User) -> list[UUID]:
        return list(user.organisation.partners.order_by("id").values_list("id", flat=True))


class AuthorizationQuerySerializer(serializers.Serializer[None]):
    client_id = build_constant_field(CLIENT_ID)
    response_type = build_constant_field("code")
    redirect_uri = serializers.CharField(trim_whitespace=False)
    code_challenge = serializers.RegexField(r"^[A-Za-z0-9_-]{43}$")
    code_challenge_method = build_constant_field("S256")
    state = serializers.CharField(max_length=512, trim_whitespace=False)

    def validate_redirect_uri(self, redirect_uri: str) -> str:
        if redirect_uri not in settings.OAUTH_REDIRECT_URIS:
            raise serializers.ValidationError("Must be listed in OAUTH_REDIRECT_URIS.")
        return redirect_uri


class AuthorizationCodeGrantSerializer(serializers.Serializer[None]):
    grant_type = build_constant_field("authorization_code")
    client_id = build_constant_field(CLIENT_ID, required=False)
    code = serializers.CharField()
    code_verifier = serializers.CharField()
    redirect_uri = serializers.CharField()


class RefreshTokenGrantSerializer(serializers.Serializer[None]):
    grant_type = build_constant_field("refresh_token")
    client_id = build_constant_field(CLIENT_ID, required=False)
    refresh_token = serializers.CharField()


class RevocationSerializer(serializers.Serializer[None]):
    token = serializers.CharField(required=False, help_text="The refresh token.")


class TokensSerializer(serializers.Serializer[TokenResponse]):
    access_token = serializers.CharField()
    refresh_token = serializers.CharField()
    token_type = build_constant_field("Bearer")
    expires_in = serializers.IntegerField(help_text="Lifetime of `access_token` in seconds.")


class OAuthErrorSerializer(serializers.Serializer[None]):
    error = serializers.CharField(help_text="`invalid_request`, `invalid_grant` or `unsupported_grant_type`.")
    error_description = serializers.CharField()
    error_reason = serializers.CharField(
        required=False, help_text="`device_revoked`, with `invalid_grant`, if the device must erase its synced data."
    )
