from decimal import Decimal

import pytest

from pultino.grades.scale import InvalidGradeError, get_numeric_value, list_grade_values, parse_grade


@pytest.mark.parametrize(
    ("value", "grade_scale", "expected_number"),
    [
        ("1+", "grades1to6", "0.67"),
        ("2-", "grades1to6", "2.33"),
        ("5-", "grades1to6", "5.33"),
        ("6", "grades1to6", "6"),
        ("0", "points0to15", "0"),
        ("15", "points0to15", "15"),
    ],
)
def test_value_has_its_number(value, grade_scale, expected_number):
    assert get_numeric_value(value, grade_scale) == Decimal(expected_number)


def test_special_code_has_no_number():
    assert get_numeric_value("NB", "grades1to6") is None


def test_equal_indexes_of_the_two_scales_correspond():
    points_by_grade = dict(zip(list_grade_values("grades1to6"), list_grade_values("points0to15"), strict=True))

    assert [points_by_grade[grade] for grade in ("1+", "2-", "6")] == ["15", "10", "0"]


@pytest.mark.parametrize("text", ["2-", " 2- ", "2−", "2–"])
def test_grade_is_accepted_as_people_type_it(text):
    assert parse_grade(text, "grades1to6") == "2-"


@pytest.mark.parametrize("text", ["", "0", "7", "6+", "6-", "2.5", "NB"])
def test_text_outside_the_grade_scale_is_refused(text):
    with pytest.raises(InvalidGradeError, match="grades1to6"):
        parse_grade(text, "grades1to6")


@pytest.mark.parametrize("text", ["16", "-1", "2-"])
def test_text_outside_the_points_scale_is_refused(text):
    with pytest.raises(InvalidGradeError, match="points0to15"):
        parse_grade(text, "points0to15")
