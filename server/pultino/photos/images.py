"""Converts an uploaded or imported image to the JPEG that devices receive."""

from io import BytesIO
from typing import Literal

from PIL import Image, ImageOps

MAX_PHOTO_BYTES = 10 * 1024 * 1024
MAX_PHOTO_PIXELS = 40_000_000
MAX_EDGE_PIXELS = 480
JPEG_QUALITY = 82
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF", "BMP")

PhotoErrorCode = Literal["file_too_large", "too_many_pixels", "not_an_image"]


class InvalidPhotoError(Exception):
    def __init__(self, code: PhotoErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code


def normalize_photo(content: bytes) -> bytes:
    """Return an upright JPEG without metadata, at most MAX_EDGE_PIXELS wide and high."""
    if len(content) > MAX_PHOTO_BYTES:
        raise InvalidPhotoError("file_too_large", f"content has {len(content)} bytes; the limit is {MAX_PHOTO_BYTES}")
    try:
        thumbnail = decode_thumbnail(content)
    except Image.DecompressionBombError as error:
        raise InvalidPhotoError("too_many_pixels", f"the image has more than {MAX_PHOTO_PIXELS} pixels") from error
    # Pillow's decoders report damaged files with any of these three.
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidPhotoError("not_an_image", f"content is not a valid image in {ACCEPTED_FORMATS}") from error
    # A new image has none of the source's metadata, and gives transparent areas a background.
    photo = Image.new("RGB", thumbnail.size, "white")
    photo.paste(thumbnail, mask=thumbnail)
    output = BytesIO()
    photo.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return output.getvalue()


def decode_thumbnail(content: bytes) -> Image.Image:
    with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
        # Only the header has been read at this point.
        if image.width * image.height > MAX_PHOTO_PIXELS:
            raise Image.DecompressionBombError(f"size {image.size} exceeds {MAX_PHOTO_PIXELS} pixels")
        image.thumbnail((MAX_EDGE_PIXELS, MAX_EDGE_PIXELS))
        return ImageOps.exif_transpose(image).convert("RGBA")
