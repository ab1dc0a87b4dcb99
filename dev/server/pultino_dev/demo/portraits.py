"""Draws the demo students' portraits."""

from io import BytesIO
from random import Random

from PIL import Image, ImageDraw

BACKGROUND_COLORS = ("#BFDBFE", "#C7D2FE", "#DDD6FE", "#A7F3D0", "#BAE6FD", "#FBCFE8")
SKIN_COLORS = ("#FBDCC4", "#F3C9A5", "#E2B088", "#C68B5E", "#94603C")
HAIR_COLORS = ("#1F1B18", "#3B2A20", "#6B4226", "#A9622B", "#D9A441")
SHIRT_COLORS = ("#2563EB", "#0F766E", "#7C3AED", "#334155", "#BE185D", "#15803D")
FEATURE_COLOR = "#2B211C"


def draw_portrait(random: Random, has_long_hair: bool) -> bytes:
    """Return a JPEG. It is drawn at twice its size and reduced, because Pillow draws without antialiasing."""
    image = Image.new("RGB", (480, 480), random.choice(BACKGROUND_COLORS))
    canvas = ImageDraw.Draw(image)
    skin_color, hair_color = random.choice(SKIN_COLORS), random.choice(HAIR_COLORS)
    canvas.rounded_rectangle((122, 70, 358, 400 if has_long_hair else 270), radius=100, fill=hair_color)
    canvas.ellipse((70, 368, 410, 640), fill=random.choice(SHIRT_COLORS))
    canvas.rounded_rectangle((204, 300, 276, 410), radius=36, fill=skin_color)
    canvas.ellipse((142, 104, 338, 342), fill=skin_color)
    parting_angle = random.randint(-14, 14)
    canvas.chord((134, 84, 346, 290), 192 + parting_angle, 348 + parting_angle, fill=hair_color)
    for eye_x in (200, 280):
        canvas.ellipse((eye_x - 9, 214, eye_x + 9, 236), fill=FEATURE_COLOR)
    canvas.arc((206, 250, 274, 298), 25, 155, fill=FEATURE_COLOR, width=7)
    output = BytesIO()
    image.reduce(2).save(output, "JPEG", quality=88)
    return output.getvalue()
