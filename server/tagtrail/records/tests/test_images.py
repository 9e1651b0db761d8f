import io

import pytest
from PIL import ExifTags, Image, ImageChops, ImageDraw, PngImagePlugin

from tagtrail.records.exceptions import InvalidImage, PhotoTooLarge
from tagtrail.records.images import process_image
from tagtrail.records.tests.factories import encode_image


def get_stored_image(content):
    return Image.open(io.BytesIO(process_image(io.BytesIO(content)).content))


@pytest.mark.parametrize(
    ("image_format", "mode", "color", "expected_gray_level"),
    [
        ("JPEG", "RGB", "gray", 128),
        ("JPEG", "CMYK", (0, 0, 0, 127), 128),
        ("WEBP", "RGB", "gray", 128),
        ("PNG", "P", "gray", 128),
        ("PNG", "I;16", 0x8000, 128),
        ("PNG", "RGBA", (0, 0, 0, 0), 255),
    ],
)
def test_converts_to_rgb_jpeg(image_format, mode, color, expected_gray_level):
    image = get_stored_image(encode_image(Image.new(mode, (8, 8), color), image_format))

    assert image.format == "JPEG"
    assert image.getpixel((0, 0)) == pytest.approx([expected_gray_level] * 3, abs=2)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_strips_metadata(image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    metadata = dict.fromkeys(["comment", "xmp", "icc_profile"], b"private")
    content = encode_image(Image.new("RGB", (8, 8)), image_format, exif=exif, **metadata) + b"private"

    image = process_image(io.BytesIO(content))

    assert b"private" not in image.content + image.thumbnail_content


def test_applies_exif_orientation():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert get_stored_image(encode_image(Image.new("RGB", (40, 20)), exif=exif)).size == (20, 40)


def test_limits_the_longer_side():
    assert get_stored_image(encode_image(Image.new("RGB", (8192, 16)))).size == (4096, 8)


def test_preserves_one_pixel_ecg_lines():
    ecg = Image.new("RGB", (64, 64), "white")
    drawing = ImageDraw.Draw(ecg)
    for x in range(0, 64, 7):
        drawing.line([(x, 0), (x, 63)], "salmon")
    drawing.line([(0, 40), (28, 40), (32, 4), (36, 50), (63, 40)], "black")

    difference = ImageChops.difference(ecg, get_stored_image(encode_image(ecg, "PNG")))

    assert max(maximum for _, maximum in difference.getextrema()) < 64


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"<svg/>", id="text"),
        pytest.param(encode_image(Image.new("RGB", (8, 8)), "GIF"), id="unsupported format"),
        *(
            pytest.param(encode_image(Image.effect_noise((64, 64), 50), name)[:-200], id=f"truncated {name}")
            for name in ("JPEG", "PNG", "WEBP")
        ),
    ],
)
def test_refuses_invalid_image(content):
    with pytest.raises(InvalidImage):
        process_image(io.BytesIO(content))


@pytest.mark.parametrize("size", [(10_000, 5_001), (15_000, 15_000)])
def test_refuses_too_many_pixels_from_the_header(size):
    header = encode_image(Image.new("1", size), "PNG", compress_level=1)[:100]

    with pytest.raises(PhotoTooLarge, match="50000000 pixels"):
        process_image(io.BytesIO(header))


def test_decodes_a_50_megapixel_jpeg_at_half_size():
    assert get_stored_image(encode_image(Image.new("L", (8160, 6120)))).size == (4080, 3060)


@pytest.mark.parametrize(("size", "expected_size"), [((3000, 3000), (3000, 3000)), ((4000, 3000), (2000, 1500))])
def test_decodes_a_progressive_jpeg_above_9_megapixels_at_half_size(size, expected_size):
    assert get_stored_image(encode_image(Image.new("L", size), "JPEG", progressive=True)).size == expected_size


@pytest.mark.parametrize(
    ("image_format", "options"), [("JPEG", {"progressive": True}), ("PNG", {}), ("WEBP", {"method": 0})]
)
def test_refuses_a_large_image_that_decodes_only_at_full_size(image_format, options):
    content = encode_image(Image.new("L", (4000, 3300)), image_format, **options)

    with pytest.raises(PhotoTooLarge, match="must be a baseline JPEG"):
        process_image(io.BytesIO(content))


def test_refuses_too_many_rows():
    with pytest.raises(PhotoTooLarge, match="A side"):
        process_image(io.BytesIO(encode_image(Image.new("1", (1, 70_000)), "PNG")))


def test_refuses_overcompressed_png_text():
    metadata = PngImagePlugin.PngInfo()
    for index in range(5):
        metadata.add_text(str(index), "a" * 1_000_000, zip=True)

    with pytest.raises(InvalidImage):
        process_image(io.BytesIO(encode_image(Image.new("1", (8, 8)), "PNG", pnginfo=metadata)))
