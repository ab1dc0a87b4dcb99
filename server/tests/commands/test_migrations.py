import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.runtime.migration import MigrationContext
from sqlalchemy import make_url, select, text

from pultino.migrations import create_alembic_config, load_metadata, migrate_database
from pultino.roster.models import Student
from pultino.school_system.models import AbsenceTotalState, CourseExchangeState
from pultino_dev.databases import create_missing_database, drop_database
from tests.support.builders import create_course, create_term
from tests.support.database import open_session_factory


@pytest.fixture
def initial_database_url(database_url):
    """A database with the schema of the first migration."""
    url = make_url(database_url)
    initial_url = url.set(database=f"{url.database}_0001").render_as_string(hide_password=False)
    create_missing_database(initial_url)
    command.upgrade(create_alembic_config(initial_url), "0001")
    yield initial_url
    drop_database(initial_url)


def insert_initial_student(session):
    """Return the ID of a new student. The model has columns that the first schema lacks."""
    return session.scalar(text("INSERT INTO students VALUES ('student-1', 'Mia', 'Özdemir', '9B') RETURNING id"))


def test_migrations_create_the_schema_of_the_models(session):
    assert compare_metadata(MigrationContext.configure(session.connection()), load_metadata()) == []


def test_upgrade_keeps_the_exchange_state_of_a_course(initial_database_url):
    with open_session_factory(initial_database_url) as session_factory, session_factory() as session:
        course = create_course(session, create_term(session))
        session.execute(
            text("INSERT INTO course_exchange_states VALUES (:id, 'digest', 7, false, 2)"), {"id": course.id}
        )
        session.commit()

        migrate_database(initial_database_url)

        state = session.scalars(select(CourseExchangeState)).one()
        assert (state.course_id, state.results_digest, state.settled_version) == (course.id, "digest", 7)


def test_upgrade_keeps_an_absence_total(initial_database_url):
    with open_session_factory(initial_database_url) as session_factory, session_factory() as session:
        key = {"term_id": create_term(session).id, "student_id": insert_initial_student(session)}
        values = "(:term_id, :student_id, 'hours', :term_id, 'field', 13, 3)"
        session.execute(text(f"INSERT INTO absence_total_states VALUES {values}"), key)
        session.commit()

        migrate_database(initial_database_url)

        state = session.scalars(select(AbsenceTotalState)).one()
        assert (state.total_hours, state.transferred_hours, state.has_lost_office_edit) == (13, 3, False)


def test_upgrade_fills_the_search_text_of_a_student(initial_database_url):
    with open_session_factory(initial_database_url) as session_factory, session_factory() as session:
        insert_initial_student(session)
        session.commit()

        migrate_database(initial_database_url)

        assert session.scalars(select(Student.search_text)).all() == ["mia ozdemir 9b"]
