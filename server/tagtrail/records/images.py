"""Validates an uploaded image and re-encodes its pixels, so that no other byte of the upload is stored."""

import io
import struct
from threading import BoundedSemaphore
from typing import IO, NamedTuple

from PIL import Image, ImageOps

from tagtrail.core.limits import MAX_PHOTO_PIXELS
from tagtrail.records.exceptions import InvalidImage, PhotoTooLarge

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
# About 14 pixels per millimetre of a letter-size ECG that fills the frame.
MAX_IMAGE_SIDE = 4096
IMAGE_QUALITY = 88
MAX_THUMBNAIL_SIDE = 320
THUMBNAIL_QUALITY = 75
# Pillow has no common exception class for malformed pixel data and EXIF blocks.
DECODING_ERRORS = (EOFError, OSError, SyntaxError, TypeError, ValueError, struct.error)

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
        except DECODING_ERRORS as error:
            raise InvalidImage from error

        thumbnail_content = _encode_jpeg(_limit_size(image, MAX_THUMBNAIL_SIDE), THUMBNAIL_QUALITY)
        return ProcessedImage(_encode_jpeg(image, IMAGE_QUALITY), thumbnail_content, image.width, image.height)


def _decode_image(file: IO[bytes]) -> Image.Image:
    # Image.open decodes no pixels, so an oversized image is refused from its header.
    source = Image.open(file, formats=ACCEPTED_FORMATS)
    if source.width * source.height > MAX_PHOTO_PIXELS:
        raise PhotoTooLarge

    ImageOps.exif_transpose(source, in_place=True)
    image = _limit_size(_convert_to_rgb(source), MAX_IMAGE_SIDE)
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


def _limit_size(image: Image.Image, max_side: int) -> Image.Image:
    """Return a copy whose sides are 1 to `max_side` pixels. Image.thumbnail can round a side to 0."""
    scale = min(1, max_side / max(image.size))
    width, height = (max(1, round(side * scale)) for side in image.size)
    return image.resize((width, height), Image.Resampling.LANCZOS, reducing_gap=2)


def _encode_jpeg(image: Image.Image, quality: int) -> bytes:
    output = io.BytesIO()
    # Chroma subsampling would blur an ECG's thin red grid lines.
    image.save(output, "JPEG", quality=quality, subsampling="4:4:4")
    return output.getvalue()
