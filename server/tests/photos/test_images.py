from io import BytesIO

import pytest
from PIL import ExifTags, Image

from pultino.photos.images import MAX_PHOTO_BYTES, InvalidPhotoError, normalize_photo
from tests.support.images import JPEG_PHOTO, encode_image

ROTATE_CLOCKWISE_ORIENTATION = 6


def normalize_image(image, image_format="JPEG", **options):
    return Image.open(BytesIO(normalize_photo(encode_image(image, image_format, **options))))


def get_error_code(content):
    with pytest.raises(InvalidPhotoError) as error_info:
        normalize_photo(content)
    return error_info.value.code


def test_large_photo_is_resized_with_its_aspect_ratio():
    assert normalize_image(Image.new("RGB", (1500, 2000))).size == (360, 480)


def test_small_photo_is_not_enlarged():
    assert normalize_image(Image.new("RGB", (30, 40))).size == (30, 40)


def test_photo_taken_sideways_is_upright():
    image = Image.new("L", (800, 600), "black")
    image.paste("white", (0, 0, 400, 600))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_CLOCKWISE_ORIENTATION

    photo = normalize_image(image, exif=exif)

    assert photo.size == (360, 480)
    assert (photo.getpixel((350, 10)), photo.getpixel((10, 470))) == ((255, 255, 255), (0, 0, 0))


def test_metadata_is_removed():
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    content = encode_image(Image.new("RGB", (30, 40)), exif=exif, comment=b"private", xmp=b"private")

    assert content.count(b"private") == 3
    assert b"private" not in normalize_photo(content)


def test_transparent_area_becomes_white():
    assert normalize_image(Image.new("RGBA", (8, 8)), "PNG").getpixel((4, 4)) == (255, 255, 255)


@pytest.mark.parametrize(
    ("image_format", "mode"), [("JPEG", "CMYK"), ("PNG", "P"), ("PNG", "LA"), ("WEBP", "RGB"), ("BMP", "1")]
)
def test_common_formats_become_rgb_jpeg(image_format, mode):
    photo = normalize_image(Image.new(mode, (600, 600)), image_format)

    assert (photo.format, photo.mode) == ("JPEG", "RGB")


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg xmlns='http://www.w3.org/2000/svg'/>", JPEG_PHOTO[:-20], encode_image(Image.new("L", (8, 8)), "TIFF")],
    ids=["empty", "SVG", "truncated JPEG", "TIFF"],
)
def test_other_content_is_refused(content):
    assert get_error_code(content) == "not_an_image"


def test_file_over_10_megabytes_is_refused():
    assert get_error_code(JPEG_PHOTO.ljust(MAX_PHOTO_BYTES + 1)) == "file_too_large"


def test_image_over_40_megapixels_is_refused_from_its_header():
    header = encode_image(Image.new("1", (8000, 5001)), "PNG")[:100]

    assert get_error_code(header) == "too_many_pixels"
