"""Validates an uploaded image and re-encodes its pixels, so that no other byte of the upload is stored."""

import io
from threading import BoundedSemaphore
from typing import IO, NamedTuple

from PIL import Image, ImageOps

from tagtrail.core.limits import MAX_PHOTO_PIXELS
from tagtrail.records.exceptions import InvalidImage, PhotoTooLarge

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
# About 14 pixels per millimetre square of a letter-size ECG that fills the frame.
MAX_IMAGE_SIZE = (4096, 4096)
IMAGE_QUALITY = 88
MAX_THUMBNAIL_SIZE = (320, 320)
THUMBNAIL_QUALITY = 75

# A decoded image of MAX_PHOTO_PIXELS takes 200 MB, so the number per process is limited.
decoding_semaphore = BoundedSemaphore(2)


class ProcessedImage(NamedTuple):
    content: bytes
    thumbnail_content: bytes
    width: int
    height: int


def process_image(file: IO[bytes]) -> ProcessedImage:
    """Return `file` and its thumbnail as upright JPEG images without metadata."""
    with decoding_semaphore:
        try:
            image = _decode_image(file)
        except Image.DecompressionBombError as error:
            raise PhotoTooLarge from error
        # Pillow reports a malformed PNG chunk or EXIF block as SyntaxError.
        except (OSError, SyntaxError, ValueError) as error:
            raise InvalidImage from error

        width, height = image.size
        content = _encode_jpeg(image, IMAGE_QUALITY)
        image.thumbnail(MAX_THUMBNAIL_SIZE)
        return ProcessedImage(content, _encode_jpeg(image, THUMBNAIL_QUALITY), width, height)


def _decode_image(file: IO[bytes]) -> Image.Image:
    # Image.open decodes no pixels, so an oversized image is refused from its header.
    source = Image.open(file, formats=ACCEPTED_FORMATS)
    if source.width * source.height > MAX_PHOTO_PIXELS:
        raise PhotoTooLarge

    ImageOps.exif_transpose(source, in_place=True)
    image = _convert_to_rgb(source)
    image.thumbnail(MAX_IMAGE_SIZE, Image.Resampling.LANCZOS)
    # The JPEG encoder would copy a comment from `info`.
    image.info.clear()
    return image


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # Image.convert clips 16-bit samples instead of scaling them.
        image = image.point(lambda sample: sample / 256)
    if image.has_transparency_data:
        foreground = image.convert("RGBA")
        image = Image.new("RGB", image.size, "white")
        image.paste(foreground, mask=foreground)
    return image if image.mode == "RGB" else image.convert("RGB")


def _encode_jpeg(image: Image.Image, quality: int) -> bytes:
    output = io.BytesIO()
    # Chroma subsampling would blur an ECG's thin red grid lines.
    image.save(output, "JPEG", quality=quality, subsampling="4:4:4")
    return output.getvalue()
