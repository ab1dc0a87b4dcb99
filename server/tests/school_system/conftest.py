"""The fixtures teacher, student, course and column are rows that a first exchange imported from office."""

from functools import partial

import pytest
from sqlalchemy import select

from pultino.grades.models import PartialColumn
from pultino.roster.models import Course, Student, Teacher
from pultino.school_system.connection import save_connection
from pultino.school_system.connection_settings import ConnectionSettings
from pultino.school_system.reconciliation import reconcile_school_system
from pultino.school_system.svws.connector import SvwsConnector
from pultino_dev.certificates import issue_certificates
from pultino_dev.downloads import list_partial_grades
from pultino_dev.server_thread import open_listener, run_server_thread
from pultino_dev.svws.app import SvwsBackend, create_svws_app
from pultino_dev.svws.school import SCHEMA_NAME, TECHNICAL_PASSWORD, TECHNICAL_USERNAME, SchoolStore
from tests.support.builders import create_absence, save_record
from tests.support.svws_school import RequestInterceptor, SchoolOffice


@pytest.fixture(scope="session")
def shared_interceptor():
    return RequestInterceptor(create_svws_app(SvwsBackend(SchoolStore(SchoolOffice().school))))


@pytest.fixture(scope="session")
def connection_settings(shared_interceptor, tmp_path_factory):
    certificates = issue_certificates(tmp_path_factory.mktemp("certificates"))
    with open_listener(port=0) as listener, run_server_thread(shared_interceptor, listener, certificates):
        yield ConnectionSettings(
            base_url=f"https://127.0.0.1:{listener.getsockname()[1]}",
            schema_name=SCHEMA_NAME,
            username=TECHNICAL_USERNAME,
            password=TECHNICAL_PASSWORD,
            certificate_trust="ca",
            certificate_pem=certificates.ca_certificate_path.read_text(),
        )


@pytest.fixture
def office():
    return SchoolOffice()


@pytest.fixture
def backend(office):
    return SvwsBackend(SchoolStore(office.school))


@pytest.fixture
def interceptor(shared_interceptor, backend):
    shared_interceptor.reset_backend(backend)
    return shared_interceptor


@pytest.fixture
def connector(connection_settings, interceptor):
    return SvwsConnector(connection_settings)


@pytest.fixture
def run_exchange(session_factory, settings, connection_settings, interceptor):
    with session_factory.begin() as session:
        save_connection(session, settings, connection_settings)
    return partial(reconcile_school_system, session_factory, settings)


@pytest.fixture
def course(session, run_exchange):
    run_exchange()
    return session.scalars(select(Course).where(Course.name == "Maths 9b")).one()


@pytest.fixture
def class_course(session, course):
    return session.scalars(select(Course).where(Course.name == "9b")).one()


@pytest.fixture
def column(session, course):
    return session.scalars(select(PartialColumn)).one()


@pytest.fixture
def student(session, course, office):
    return session.get_one(Student, str(office.student["id"]))


@pytest.fixture
def teacher(session, course, office):
    return session.get_one(Teacher, str(office.teacher["id"]))


@pytest.fixture
def colleague(session, course, office):
    return session.get_one(Teacher, str(office.colleague["id"]))


@pytest.fixture
def enter_grade(session, column, student, teacher):
    """Store the teacher's value in Mia's cell, or clear the cell with None."""

    def store_value(value):
        payload = None if value is None else {"value": value}
        save_record(session, "partialGrade", f"{column.id}:{student.id}", column.course_id, payload, teacher)

    return store_value


@pytest.fixture
def enter_absence(session, course, student, teacher):
    return partial(create_absence, session, course, student, teacher)


@pytest.fixture
def download_values(device_client):
    """Return one field of each element of one list in the teacher's download."""

    def list_values(list_name, field="value", **parameters):
        download = device_client.download_term(**parameters)
        records = list_partial_grades(download) if list_name == "partialGrades" else download[list_name]
        return [record.get(field) for record in records]

    return list_values
