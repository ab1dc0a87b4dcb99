"""The school's settings."""

from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session

from pultino.school.models import SCHOOL_ID, School
from pultino.school.schemas import ExposureSchema


def get_school(session: Session) -> School:
    return session.get_one(School, SCHOOL_ID)


def is_licence_valid(school: School, time_zone: ZoneInfo) -> bool:
    """A licence includes its last day in the school's time_zone."""
    return school.licence_valid_until is not None and datetime.now(time_zone).date() <= school.licence_valid_until


def get_exposure(school: School) -> ExposureSchema:
    return ExposureSchema(
        photos=school.exposes_photos,
        date_of_birth=school.exposes_date_of_birth,
        phone=school.exposes_phone,
        email=school.exposes_email,
        guardian=school.exposes_guardian,
    )
