"""Validates an uploaded image and re-encodes its pixels, so that no other byte of the upload is stored."""

import io
import struct
from concurrent.futures import ThreadPoolExecutor
from typing import IO, NamedTuple

from PIL import Image, ImageOps, PngImagePlugin

from tagtrail.core.limits import MAX_PHOTO_PIXELS, MAX_PHOTO_SIDE
from tagtrail.records.exceptions import InvalidImage, PhotoTooLarge

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
# About 14 pixels per millimetre of a letter-size ECG that fills the frame.
MAX_IMAGE_SIDE = 4096
IMAGE_QUALITY = 88
MAX_THUMBNAIL_SIDE = 320
THUMBNAIL_QUALITY = 75
# Pillow has no common exception class for malformed pixel data and EXIF blocks.
DECODING_ERRORS = (EOFError, OSError, SyntaxError, TypeError, ValueError, struct.error)
# Each limit takes about 100 MB: 2 copies at 4 bytes per pixel, or up to 4 in the progressive and WebP decoders.
MAX_DECODED_PIXELS_BY_FORMAT = {"JPEG": 13_000_000, "MPO": 13_000_000, "PNG": 13_000_000, "WEBP": 9_000_000}
MAX_UNSCALED_PROGRESSIVE_PIXELS = 9_000_000

# By default, 64 kB of compressed PNG text chunks may expand to 64 MB.
PngImagePlugin.MAX_TEXT_MEMORY = 4 * 1024 * 1024

# One image at a time per process, and on one thread, because malloc retains freed memory per thread.
image_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="image")


class ProcessedImage(NamedTuple):
    content: bytes
    thumbnail_content: bytes
    width: int
    height: int


def process_image(file: IO[bytes]) -> ProcessedImage:
    """Return `file` and its thumbnail as upright JPEG images without metadata."""
    return image_executor.submit(_transcode_image, file).result()


def _transcode_image(file: IO[bytes]) -> ProcessedImage:
    try:
        # Nested calls release each intermediate image as soon as the next one exists.
        image = _limit_size(_convert_to_rgb(_decode_image(file)), MAX_IMAGE_SIDE)
    except Image.DecompressionBombError as error:
        raise PhotoTooLarge from error
    except DECODING_ERRORS as error:
        raise InvalidImage from error

    # The JPEG encoder would copy a comment from `info`.
    image.info.clear()
    thumbnail_content = _encode_jpeg(_limit_size(image, MAX_THUMBNAIL_SIDE), THUMBNAIL_QUALITY)
    return ProcessedImage(_encode_jpeg(image, IMAGE_QUALITY), thumbnail_content, image.width, image.height)


def _decode_image(file: IO[bytes]) -> Image.Image:
    # Image.open decodes no pixels, so an oversized image is refused from its header.
    image = Image.open(file, formats=ACCEPTED_FORMATS)
    if image.width * image.height > MAX_PHOTO_PIXELS:
        raise PhotoTooLarge
    if max(image.size) > MAX_PHOTO_SIDE:
        raise PhotoTooLarge(f"A side of the photo exceeds {MAX_PHOTO_SIDE} pixels.")
    _limit_decoded_size(image)
    ImageOps.exif_transpose(image, in_place=True)
    return image


def _limit_decoded_size(image: Image.Image) -> None:
    """Configure a large JPEG to decode at half its width and height. Refuse an image that would still be too large."""
    max_pixels = MAX_DECODED_PIXELS_BY_FORMAT[str(image.format)]
    is_progressive = image.info.get("progressive")
    pixel_count = image.width * image.height
    # Other formats ignore `draft`.
    if pixel_count > (MAX_UNSCALED_PROGRESSIVE_PIXELS if is_progressive else max_pixels):
        image.draft(None, (image.width // 2, image.height // 2))
    # A progressive JPEG's decoder holds the full-size coefficients at any scale.
    if (pixel_count if is_progressive else image.width * image.height) > max_pixels:
        raise PhotoTooLarge(f"A photo of more than {max_pixels} pixels must be a baseline JPEG.")


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # Image.convert clips 16-bit samples instead of scaling them.
        image = image.point(lambda sample: sample / 256)
    if image.has_transparency_data:
        image = image.convert("RGBA")
        background = Image.new("RGB", image.size, "white")
        background.paste(image, mask=image)
        return background
    return image if image.mode == "RGB" else image.convert("RGB")


def _limit_size(image: Image.Image, max_side: int) -> Image.Image:
    """Return a copy whose sides are 1 to `max_side` pixels. Image.thumbnail can round a side to 0."""
    scale = min(1, max_side / max(image.size))
    width, height = (max(1, round(side * scale)) for side in image.size)
    # A single call would hold the source, the result of its horizontal pass and the final image at once.
    image = image.resize((width, image.height), Image.Resampling.LANCZOS, reducing_gap=2)
    return image.resize((width, height), Image.Resampling.LANCZOS, reducing_gap=2)


def _encode_jpeg(image: Image.Image, quality: int) -> bytes:
    output = io.BytesIO()
    # Chroma subsampling would blur an ECG's thin red grid lines.
    image.save(output, "JPEG", quality=quality, subsampling="4:4:4")
    return output.getvalue()
