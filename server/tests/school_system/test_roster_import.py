from sqlalchemy import select

from pultino.grades.models import PartialGrade
from pultino.roster.models import CourseAssignment, Term
from pultino_dev.downloads import list_partial_grades
from tests.support.builders import save_row, update_row


def test_teacher_downloads_the_subject_course_and_the_class(device_client):
    courses = device_client.download_term()["courses"]

    assert {(course["name"], course["subject"]) for course in courses} == {("Maths 9b", "Maths"), ("9b", None)}


def test_renamed_student_is_updated(office, run_exchange, download_values):
    office.student["nachname"] = "Özdemir"

    run_exchange()

    assert download_values("students", "lastName") == ["Özdemir"]


def test_class_teacher_sees_a_student_without_a_subject(office, run_exchange, download_values):
    office.builder.add_student("Noah", "Lang", office.school_class)

    run_exchange()

    assert set(download_values("students", "lastName")) == {"Keller", "Lang"}
    assert set(download_values("courses", "name")) == {"9b", "Maths 9b"}


def test_inactive_teacher_leaves_the_directory(office, run_exchange, device_client):
    office.school.inactive_teacher_ids.append(office.colleague["id"])

    run_exchange()

    assert device_client.send_request("GET", "/teachers").json() == []


def test_reassigned_course_leaves_its_former_teacher(office, run_exchange, download_values):
    office.group["idsLehrer"] = [office.colleague["id"]]

    run_exchange()

    assert download_values("courses", "name") == ["9b"]


def test_access_removed_by_the_administrator_survives(session, course, teacher, run_exchange, download_values):
    update_row(session, session.get(CourseAssignment, (course.id, teacher.id)), access_override=False)

    run_exchange()

    assert download_values("courses", "name") == ["9b"]


def test_access_added_by_the_administrator_survives(session, course, colleague, run_exchange, colleague_client):
    save_row(session, CourseAssignment(course_id=course.id, teacher_id=colleague.id, access_override=True))

    run_exchange()

    assert [course["name"] for course in colleague_client.download_term()["courses"]] == ["Maths 9b"]


def test_student_who_changes_class_leaves_the_former_courses(office, run_exchange, download_values):
    office.move_student_to_other_class()

    run_exchange()

    assert download_values("students", "lastName") == ["Lang"]


def test_student_who_changes_class_takes_transferred_grades_along(enter_grade, office, run_exchange, colleague_client):
    enter_grade("2")
    run_exchange()
    office.move_student_to_other_class()

    run_exchange()

    assert [grade["value"] for grade in list_partial_grades(colleague_client.download_term())] == ["2"]


def test_empty_export_deactivates_the_roster_and_deletes_no_grade(
    session, enter_grade, office, run_exchange, download_values
):
    enter_grade("2")
    office.school.export["schueler"] = []

    run_exchange()

    assert download_values("courses") == []
    assert session.scalars(select(PartialGrade.value)).all() == ["2"]


def test_grade_of_a_returning_student_is_transferred(enter_grade, office, run_exchange, download_values):
    enter_grade("2")
    office.school.export["schueler"] = []
    run_exchange()
    office.school.export["schueler"] = [office.student]

    run_exchange()

    assert download_values("partialGrades") == [office.cell["note"]] == ["2"]


def test_rollover_locks_both_terms_and_makes_the_new_one_current(session, course, office, run_exchange, device_client):
    update_row(session, session.get(Term, course.term_id), grade_entry_open=True)
    office.school.start_next_term()

    run_exchange()

    terms = device_client.download_term()["terms"]
    assert [(term["half"], term["isCurrent"]) for term in terms] == [(2, True), (1, False)]
    assert not any(term["gradeEntryOpen"] for term in terms)


def test_only_the_last_two_terms_are_offered(office, run_exchange, download_values):
    for _ in range(2):
        office.school.start_next_term()
        run_exchange()

    assert download_values("terms", "schoolYear") == ["2027/28", "2026/27"]


def test_grade_of_a_past_term_stays_in_that_term(course, enter_grade, office, backend, run_exchange, download_values):
    enter_grade("2")
    office.school.start_next_term()

    run_exchange()

    assert download_values("partialGrades", term=course.term_id) == ["2"]
    assert download_values("partialGrades") == backend.received_imports == []
