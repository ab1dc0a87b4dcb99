import pytest
from sqlalchemy import select, text

from pultino.bulk import delete_rows, insert_rows, upsert_rows
from pultino.roster.models import Student


def build_row(student_id, **columns):
    return {"id": student_id, "first_name": "Mia", "last_name": "Keller", "class_label": "9b"} | columns


def list_names(session):
    return session.execute(select(Student.first_name, Student.last_name).order_by(Student.id)).all()


@pytest.mark.parametrize("name", ["", "NULL", "{a,b}", "O'Neil \"\\", " Özdemir ", "%(id)s"])
def test_text_is_stored_literally(session, name):
    insert_rows(session, Student, [build_row("1", last_name=name, contacts=[{"value": name}])])

    assert session.execute(select(Student.last_name, Student.contacts)).all() == [(name, [{"value": name}])]


def test_null_keeps_the_following_values_in_their_rows(session):
    insert_rows(session, Student, [build_row("1", photo_version=None), build_row("2", photo_version="null")])

    assert session.scalars(select(Student.photo_version).order_by(Student.id)).all() == [None, "null"]


def test_shared_value_is_stored_in_every_row(session):
    insert_rows(session, Student, [build_row("1"), build_row("2")], photo_version="a")

    assert session.scalars(select(Student.photo_version)).all() == ["a", "a"]


def test_upsert_updates_existing_rows_and_inserts_new_ones(session):
    insert_rows(session, Student, [build_row("1")])

    upsert_rows(session, Student, [build_row("1", last_name="Roth"), build_row("2")])

    assert list_names(session) == [("Mia", "Roth"), ("Mia", "Keller")]


@pytest.mark.parametrize(
    ("update_columns", "expected_name"), [(["last_name"], ("Mia", "Roth")), ([], ("Mia", "Keller"))]
)
def test_upsert_changes_only_update_columns(session, update_columns, expected_name):
    insert_rows(session, Student, [build_row("1")])

    upsert_rows(session, Student, [build_row("1", first_name="Lea", last_name="Roth")], update_columns)

    assert list_names(session) == [expected_name]


def test_upsert_does_not_rewrite_an_unchanged_row(session):
    insert_rows(session, Student, [build_row("1")])
    row_location = session.scalar(text("SELECT ctid FROM students"))

    upsert_rows(session, Student, [build_row("1")])

    assert session.scalar(text("SELECT ctid FROM students")) == row_location


def test_delete_removes_only_the_given_keys(session):
    insert_rows(session, Student, [build_row("1"), build_row("2")])

    delete_rows(session, Student, [{"id": "1"}])

    assert session.scalars(select(Student.id)).all() == ["2"]
