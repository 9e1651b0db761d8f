import hashlib
from typing import Any
from uuid import UUID

from django.http import FileResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import status
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from tagtrail.accounts.authentication import AuthenticatedRequest
from tagtrail.core.idempotency import WriteResult, run_idempotent_request
from tagtrail.records.api.photo_serializers import PhotoSerializer, PhotoUploadSerializer
from tagtrail.records.selectors import get_visible_photos
from tagtrail.records.services.photo import PhotoVariant, create_photo, open_photo


class PhotoListView(APIView):
    parser_classes = [MultiPartParser]

    @extend_schema(operation_id="createPhoto", request=PhotoUploadSerializer, responses={201: PhotoSerializer})
    def post(self, request: AuthenticatedRequest) -> Response:
        """Add a photo to a record. A non-image is 400 `invalid_image`, an oversized one 413 `payload_too_large`."""
        arguments = PhotoUploadSerializer().run_validation(request.data)
        file_digest = hashlib.file_digest(arguments["file"], "sha256").hexdigest()
        arguments["file"].seek(0)

        def apply_write() -> WriteResult:
            photo = create_photo(user=request.user, **arguments)
            return WriteResult(status.HTTP_201_CREATED, PhotoSerializer(photo).data)

        return run_idempotent_request(
            request,
            apply_write=apply_write,
            visible_entities=get_visible_photos(request.user),
            payload={**request.POST.dict(), "file": file_digest},
        )


class PhotoDownloadView(APIView):
    variant: PhotoVariant

    def perform_content_negotiation(self, request: Request, force: bool = False) -> Any:
        # The JSON renderer serves only errors here, so `Accept: image/jpeg` must not cause a 406.
        return super().perform_content_negotiation(request, force=True)

    @extend_schema(responses={(200, "image/jpeg"): OpenApiTypes.BINARY})
    def get(self, request: AuthenticatedRequest, id: UUID) -> FileResponse:
        """Download a photo of a visible record. Each download is audited."""
        return FileResponse(open_photo(user=request.user, photo_id=id, variant=self.variant), content_type="image/jpeg")


@extend_schema_view(get=extend_schema(operation_id="getPhotoFile"))
class PhotoFileView(PhotoDownloadView):
    variant = "file"


@extend_schema_view(get=extend_schema(operation_id="getPhotoThumbnail"))
class PhotoThumbnailView(PhotoDownloadView):
    variant = "thumbnail"
