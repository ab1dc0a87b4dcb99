"""Value types that the models of SVWS responses share."""

from datetime import date
from functools import lru_cache
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator


def normalize_text(value: object) -> object:
    """Turn null into an empty string, and drop the U+0000 characters that PostgreSQL cannot store."""
    if value is None:
        return ""
    return value.replace("\x00", "").strip() if isinstance(value, str) else value


@lru_cache
def normalize_grade_code(code: str | None) -> str | None:
    """Return None for a blank. An export has few distinct codes."""
    return (code or "").strip("\x00 ").upper() or None


GradeCode = Annotated[str | None, AfterValidator(normalize_grade_code)]
Text = Annotated[str, BeforeValidator(normalize_text)]
OptionalDate = Annotated[date | None, BeforeValidator(lambda value: value or None)]
