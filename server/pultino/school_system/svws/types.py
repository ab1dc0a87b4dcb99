"""Value types that the models of SVWS responses share."""

from datetime import date
from typing import Annotated

from pydantic import BeforeValidator


def normalize_text(value: object) -> object:
    """Turn null into an empty string, and drop the U+0000 characters that PostgreSQL cannot store."""
    if value is None:
        return ""
    return value.replace("\x00", "").strip() if isinstance(value, str) else value


Text = Annotated[str, BeforeValidator(normalize_text)]
OptionalDate = Annotated[date | None, BeforeValidator(lambda value: value or None)]
