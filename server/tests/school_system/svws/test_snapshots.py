import traceback

import pytest

from pultino.school_system.errors import SchoolSystemError


def fetch_courses_by_name(connector):
    return {course.name: course for course in connector.fetch_snapshot().courses}


@pytest.mark.parametrize(
    ("svws_name", "expected_name"),
    [("M-GK1", "Maths 9 GK1"), ("m", "Maths 9"), ("Maths 9 E", "Maths 9 E"), ("MINT", "Maths 9 MINT")],
)
def test_course_name_has_subject_and_year_group(connector, office, svws_name, expected_name):
    office.add_course(svws_name, office.teacher)

    assert fetch_courses_by_name(connector).keys() == {"9b", "Maths 9b", expected_name}


def test_equal_course_names_are_distinguished(connector, office):
    for teacher in (office.teacher, office.colleague, office.colleague):
        office.add_course("M", teacher)

    names = fetch_courses_by_name(connector).keys() - {"9b", "Maths 9b"}

    assert names == {"Maths 9 (BER)", "Maths 9 (VOG)", "Maths 9 (VOG) (2)"}


def test_course_ids_do_not_depend_on_the_exports_group_counter(connector, office):
    courses = fetch_courses_by_name(connector)
    office.group["id"] = office.enrollment["lerngruppenID"] = 54

    assert fetch_courses_by_name(connector) == courses


def test_course_with_the_id_of_a_class_stays_separate(connector, office):
    office.add_course("M-GK1", office.teacher).update(kID=office.school_class["id"], kursartID=0)

    courses = fetch_courses_by_name(connector)

    assert (courses["Maths 9b"].kind, courses["Maths 9 GK1"].kind) == ("class", "course")


def test_additional_teacher_is_assigned(connector, office):
    group = office.add_course("M-GK1", office.teacher)
    office.school.additional_teachers.append({"idKurs": group["kID"], "idLehrer": office.colleague["id"]})

    assert fetch_courses_by_name(connector)["Maths 9 GK1"].teacher_ids == ["1", "2"]


def test_groups_split_between_teachers_are_one_course(connector, office):
    second_group = office.builder.add_class_group(office.school_class, office.subject, office.colleague)
    office.add_classmate(column_types=[])["lerngruppenID"] = second_group["id"]

    course = fetch_courses_by_name(connector)["Maths 9b"]

    assert (len(course.teacher_ids), len(course.student_ids)) == (2, 2)


@pytest.mark.parametrize(
    ("stage", "expected_scale"),
    [(None, "grades1to6"), ("SII-1", "grades1to6"), ("SII-2", "points0to15"), ("SII-3", "points0to15")],
)
def test_stage_decides_the_default_scale(connector, office, stage, expected_scale):
    office.year_group["stufe"] = stage

    assert fetch_courses_by_name(connector)["Maths 9b"].default_grade_scale == expected_scale


def test_repeated_cell_type_becomes_a_second_column(connector, office):
    office.add_classmate([office.column_type, office.column_type])

    columns = fetch_courses_by_name(connector)["Maths 9b"].columns

    assert [column.title for column in columns] == ["Test 1", "Test 1 (2)"]


def test_teachers_secrets_are_dropped(connector, office):
    retained_text = repr([connector.fetch_snapshot(), connector.last_export])

    assert office.teacher["passwordHash"] not in retained_text
    assert office.teacher["totpSecret"] not in retained_text


def test_error_for_an_invalid_export_holds_no_student_data(connector, office):
    office.student["klasseID"] = office.student["nachname"]

    with pytest.raises(SchoolSystemError, match="unexpected_response") as error:
        connector.fetch_snapshot()

    assert office.student["nachname"] not in "".join(traceback.format_exception(error.value))
