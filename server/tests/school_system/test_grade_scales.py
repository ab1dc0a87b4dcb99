import pytest

from pultino.school_system.grade_scales import GradeScaleInUseError, change_grade_scale, convert_grade
from pultino_dev.svws.school import set_office_value


@pytest.fixture
def switch_to_points(session_factory, course):
    def change_scale():
        with session_factory.begin() as session:
            change_grade_scale(session, course.id, "points0to15")

    return change_scale


@pytest.mark.parametrize(("grade", "points"), [("1+", "15"), ("2-", "10"), ("5", "2"), ("6", "0"), ("NB", "NB")])
def test_grades_and_points_convert_both_ways(grade, points):
    assert convert_grade(grade, "grades1to6", "points0to15") == points
    assert convert_grade(points, "points0to15", "grades1to6") == grade


def test_points_are_written_as_grade_codes(switch_to_points, enter_grade, run_exchange, office):
    switch_to_points()
    stored_codes = []

    for points in ("0", "7", None):
        enter_grade(points)
        run_exchange()
        stored_codes.append(office.cell["note"])

    assert stored_codes == ["6", "3-", None]


def test_scale_change_converts_imported_grades(switch_to_points, run_exchange, office, download_values):
    set_office_value(office.cell, "note", "2")
    run_exchange()

    switch_to_points()

    assert download_values("partialGrades") == ["11"]


def test_exchange_after_a_scale_change_changes_neither_side(
    switch_to_points, run_exchange, office, backend, device_client
):
    set_office_value(office.cell, "note", "2")
    run_exchange()
    switch_to_points()
    download = device_client.download_term()

    run_exchange()

    assert device_client.download_term() == download
    assert backend.received_imports == []


def test_scale_cannot_change_once_a_teacher_has_entered_a_grade(switch_to_points, enter_grade):
    enter_grade("2")

    with pytest.raises(GradeScaleInUseError):
        switch_to_points()
