import pytest

from tests.support import builders
from tests.support.changes import build_change, build_new_absence_change
from tests.support.payloads import build_absence_payload


@pytest.fixture
def other_course(session, term, colleague, student):
    return builders.create_course(session, term, [colleague], [student], name="Art 9b")


@pytest.fixture
def colleague_absence(session, other_course, student, colleague):
    return builders.create_absence(session, other_course, student, colleague, hours=3, note="Migraine")


@pytest.fixture
def class_course(session, term, teacher, student):
    return builders.create_class_teacher_course(session, term, [teacher], [student])


def test_subject_teacher_gets_only_date_and_hours_of_a_colleagues_absence(device_client, course, colleague_absence):
    download = device_client.download_term()

    assert download["colleagueAbsences"] == [
        {"studentId": colleague_absence.student_id, "date": "2026-11-03", "hours": 3}
    ]
    assert download["absences"] == []


def test_class_teacher_gets_a_colleagues_absence_in_full(device_client, class_course, colleague_absence):
    download = device_client.download_term()

    assert [(absence["courseName"], absence["note"]) for absence in download["absences"]] == [("Art 9b", "Migraine")]
    assert download["colleagueAbsences"] == []


def test_class_teacher_can_excuse_a_colleagues_absence(
    device_client, colleague_client, class_course, other_course, student, colleague_absence
):
    payload = build_absence_payload(other_course, student, excused=True)

    device_client.upload_change(build_change("absence", colleague_absence.id, payload, colleague_absence.version))

    assert colleague_client.download_term()["absences"][0]["excused"] is True


def test_class_teacher_can_undo_the_deletion_of_a_colleagues_absence(
    device_client, class_course, other_course, student, colleague_absence
):
    deletion = device_client.upload_change(build_change("absence", colleague_absence.id, None, base_version=1))
    payload = build_absence_payload(other_course, student)

    result = device_client.upload_change(build_change("absence", colleague_absence.id, payload, deletion["version"]))

    assert (result["status"], result["version"]) == ("applied", 3)


def test_class_teacher_cannot_add_an_absence_to_a_colleagues_course(device_client, class_course, other_course, student):
    assert device_client.upload_change(build_new_absence_change(other_course, student))["code"] == "out_of_scope"


def test_class_teacher_has_no_access_to_a_student_of_another_class(device_client, session, term, class_course, student):
    other_student = builders.create_student(session, class_label="9c")
    mixed_course = builders.create_course(session, term, students=[student, other_student])
    absence = builders.create_absence(session, mixed_course, other_student)

    result = device_client.upload_change(build_change("absence", absence.id, None, absence.version))

    assert result["code"] == "out_of_scope"
    assert other_student.id not in str(device_client.download_term())


def test_class_teacher_of_a_past_term_has_no_access_in_the_current_term(
    device_client, session, teacher, student, course, colleague_absence
):
    past_term = builders.create_term(session, school_year="2025/26", is_current=False)
    builders.create_class_teacher_course(session, past_term, [teacher], [student])

    result = device_client.upload_change(build_change("absence", colleague_absence.id, None, base_version=1))

    assert result["code"] == "out_of_scope"
    assert "Migraine" not in str([device_client.download_term(), device_client.download_term(term=past_term.id)])
