import pytest
from sqlalchemy import select, text
from sqlalchemy.exc import OperationalError

from pultino.grades.models import ReportGrade
from pultino.sync.models import Tombstone
from pultino.sync.records import RecordWrite, lock_courses, write_records
from tests.support.builders import create_course


def build_write(course, student, value):
    return RecordWrite("reportGrade", f"{course.id}:{student.id}", course.id, value and {"value": value}, None)


def test_each_course_has_its_own_version_counter(session, term, course, student):
    other_course = create_course(session, term)
    write_records(session, [build_write(course, student, "3")])

    versions = write_records(session, [build_write(course, student, "2"), build_write(other_course, student, "2")])

    assert versions == {course.id: 2, other_course.id: 1}


def test_last_write_of_a_record_wins(session, course, student):
    write_records(session, [build_write(course, student, value) for value in ("3", None, "1")])

    assert session.scalars(select(ReportGrade.value)).all() == ["1"]


def test_delete_leaves_a_tombstone_with_the_new_version(session, course, student):
    write_records(session, [build_write(course, student, "3")])

    write_records(session, [build_write(course, student, None)])

    assert session.execute(select(Tombstone.record_id, Tombstone.version)).all() == [(f"{course.id}:{student.id}", 2)]


def test_new_value_removes_the_tombstone(session, course, student):
    write_records(session, [build_write(course, student, None)])

    write_records(session, [build_write(course, student, "3")])

    assert session.scalars(select(Tombstone)).all() == []


def test_locked_course_blocks_a_write_of_another_transaction(session, session_factory, course, student):
    lock_courses(session, [course.id])

    with session_factory() as other_session:
        other_session.execute(text("SET LOCAL lock_timeout = '10ms'"))
        with pytest.raises(OperationalError, match="LockNotAvailable"):
            write_records(other_session, [build_write(course, student, "3")])
