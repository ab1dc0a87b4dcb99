import subprocess
import sys
from io import BytesIO

import pytest
from PIL import Image

from tests.support.images import encode_image

SCRIPT = """
import resource, sys
from pultino.photos.images import normalize_photo
limit_bytes = int(sys.argv[1]) * 1024 * 1024
resource.setrlimit(resource.RLIMIT_DATA, (limit_bytes, limit_bytes))
sys.stdout.buffer.write(normalize_photo(sys.stdin.buffer.read()))
"""


# A JPEG is decoded at a reduced size. A PNG is decoded in full, and copied once if it has an alpha channel.
@pytest.mark.parametrize(("image_format", "mode", "limit_megabytes"), [("JPEG", "RGB", 100), ("PNG", "RGBA", 450)])
def test_40_megapixel_photo_is_accepted_under_a_memory_limit(image_format, mode, limit_megabytes):
    content = encode_image(Image.new(mode, (8000, 5000)), image_format)

    jpeg = subprocess.check_output([sys.executable, "-c", SCRIPT, str(limit_megabytes)], input=content)

    assert Image.open(BytesIO(jpeg)).size == (480, 300)
