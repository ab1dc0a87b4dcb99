"""Sets the server up as an administrator would, and imports the stand-in's school through the real connector."""

from datetime import date, datetime, timedelta
from random import Random

from sqlalchemy import update
from sqlalchemy.orm import Session, sessionmaker

from pultino.admin.accounts import create_administrator
from pultino.roster.models import Term
from pultino.school.service import get_school
from pultino.school_system.connection import save_connection
from pultino.school_system.connection_settings import ConnectionSettings
from pultino.school_system.reconciliation import reconcile_school_system
from pultino.settings import Settings
from pultino_dev.demo.grades import fill_grades
from pultino_dev.demo.roster import create_roster
from pultino_dev.demo.student_details import add_student_details
from pultino_dev.demo.teacher_records import add_teacher_records
from pultino_dev.svws.records import SVWS_TIME_ZONE
from pultino_dev.svws.school import SCHEMA_NAME, TECHNICAL_PASSWORD, TECHNICAL_USERNAME, SvwsSchool
from pultino_dev.svws.server import SvwsStandIn

ADMIN_USERNAME = "admin"
ADMIN_PASSWORD = "administrator-demo"
RANDOM_SEED = 7


def get_today() -> date:
    return datetime.now(SVWS_TIME_ZONE).date()


def create_demo_school() -> SvwsSchool:
    """Return the demo school at the end of the previous term. Terms start in February and August."""
    today = get_today()
    terms_since_year_zero = (today.year * 12 + today.month - 8) // 6
    school_year, half_index = divmod(terms_since_year_zero - 1, 2)
    random = Random(RANDOM_SEED)
    school = create_roster(random, school_year, half_index + 1)
    add_student_details(school, random, today)
    fill_grades(school, random, is_term_finished=True)
    return school


def connect_stand_in(session: Session, settings: Settings, stand_in: SvwsStandIn) -> None:
    connection_settings = ConnectionSettings(
        base_url=stand_in.url,
        schema_name=SCHEMA_NAME,
        username=TECHNICAL_USERNAME,
        password=TECHNICAL_PASSWORD,
        certificate_trust="ca",
        certificate_pem=stand_in.ca_certificate,
    )
    save_connection(session, settings, connection_settings)


def advance_demo_school(session_factory: sessionmaker[Session], settings: Settings, stand_in: SvwsStandIn) -> None:
    """Import the previous term, then move the demo school to the middle of the current one."""
    reconcile_school_system(session_factory, settings)
    random = Random(RANDOM_SEED)
    with stand_in.backend.store.edit_school() as school:
        school.start_next_term()
        fill_grades(school, random, is_term_finished=False)
    reconcile_school_system(session_factory, settings)
    with session_factory.begin() as session:
        add_teacher_records(session, random, get_today())


def set_up_school(session_factory: sessionmaker[Session], settings: Settings, stand_in: SvwsStandIn) -> None:
    with session_factory.begin() as session:
        school = get_school(session)
        school.name = stand_in.backend.store.school.name
        school.licence_number = "DEMO-0001"
        school.licence_valid_until = get_today() + timedelta(days=5 * 365)
        school.exposes_photos = school.exposes_date_of_birth = True
        school.exposes_phone = school.exposes_email = school.exposes_guardian = True
    reconcile_school_system(session_factory, settings)
    with session_factory.begin() as session:
        session.execute(update(Term).where(Term.is_current).values(grade_entry_open=True))
        create_administrator(session, ADMIN_USERNAME, ADMIN_PASSWORD, "Karin Sommer", "admin@lindenberg.example")
