"""The values of the two grade scales, and their numbers in integer hundredths."""

from decimal import Decimal
from functools import lru_cache

from pultino.roster.models import GradeScale

TENDENCY_HUNDREDTHS = {"+": -33, "": 0, "-": 33}

# Both scales list their 16 values from best to worst, so equal indexes correspond: "2-" is 10 points.
HUNDREDTHS_BY_VALUE: dict[GradeScale, dict[str, int]] = {
    "grades1to6": {
        **{
            f"{grade}{tendency}": grade * 100 + offset
            for grade in range(1, 6)
            for tendency, offset in TENDENCY_HUNDREDTHS.items()
        },
        "6": 600,
    },
    "points0to15": {str(points): points * 100 for points in range(15, -1, -1)},
}


class InvalidGradeError(ValueError):
    pass


def list_grade_values(grade_scale: GradeScale) -> list[str]:
    """List the scale's canonical values from best to worst."""
    return list(HUNDREDTHS_BY_VALUE[grade_scale])


def parse_grade(text: str, grade_scale: GradeScale) -> str:
    """Return the canonical value of a grade that a teacher entered. Special codes cannot be entered."""
    value = text.strip().replace("\N{MINUS SIGN}", "-").replace("\N{EN DASH}", "-")
    if is_special_code(value, grade_scale):
        raise InvalidGradeError(f"value {text!r} is not valid for grade_scale {grade_scale}")
    return value


def is_special_code(value: str, grade_scale: GradeScale) -> bool:
    """Tell whether value is outside the scale, as the school system's codes without a number are (NB, AT, E3)."""
    return value not in HUNDREDTHS_BY_VALUE[grade_scale]


@lru_cache
def get_numeric_value(value: str, grade_scale: GradeScale) -> Decimal | None:
    """Return 2.33 for "2-", and None for a special code."""
    if is_special_code(value, grade_scale):
        return None
    return Decimal(HUNDREDTHS_BY_VALUE[grade_scale][value]).scaleb(-2)
