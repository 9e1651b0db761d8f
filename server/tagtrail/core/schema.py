from typing import Any

from drf_spectacular import openapi
from drf_spectacular.plumbing import ResolvedComponent
from drf_spectacular.utils import OpenApiParameter
from rest_framework.permissions import SAFE_METHODS

from tagtrail.core.idempotency import IDEMPOTENCY_HEADER
from tagtrail.core.limits import MAX_IDEMPOTENCY_KEY_LENGTH

ERROR_SCHEMA = {
    "type": "object",
    "properties": {
        "code": {"type": "string", "description": "Stable identifier of the cause."},
        "message": {"type": "string"},
        "fields": {
            "type": "object",
            "description": "Messages of a `validation_error`, by dotted field path.",
            "additionalProperties": {"type": "array", "items": {"type": "string"}},
        },
        "record": {"$ref": "#/components/schemas/Record"},
    },
    "required": ["code", "message"],
}

IDEMPOTENCY_PARAMETER = OpenApiParameter(
    IDEMPOTENCY_HEADER,
    type={"type": "string", "minLength": 1, "maxLength": MAX_IDEMPOTENCY_KEY_LENGTH},
    location=OpenApiParameter.HEADER,
    description="A retry with the same key and body gets the first successful response again.",
)


class AutoSchema(openapi.AutoSchema):
    """Adds the error responses to every operation and the idempotency header to writes."""

    def get_override_parameters(self) -> list[Any]:
        is_idempotent_write = self.method not in SAFE_METHODS and not self.path.startswith("/auth/")
        return [IDEMPOTENCY_PARAMETER] if is_idempotent_write else []

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is None:
            return None
        error = ResolvedComponent("Error", ResolvedComponent.SCHEMA, ERROR_SCHEMA, "Error")
        self.registry.register_on_missing(error)
        for status_range, description in (("4XX", "Refused request"), ("5XX", "Server error")):
            operation["responses"][status_range] = {
                "description": description,
                "content": {"application/json": {"schema": error.ref}},
            }
        # RequestLimitMiddleware answers in JSON even where the view's own 400 is a page.
        if bad_request := operation["responses"].get("400"):
            bad_request["content"].setdefault("application/json", {"schema": error.ref})
        return operation
