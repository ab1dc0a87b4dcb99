from io import BytesIO

from PIL import Image


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


JPEG_PHOTO = encode_image(Image.new("RGB", (30, 40), "teal"))
