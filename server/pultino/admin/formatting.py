"""Jinja filters that format values in the request's language and the school's time zone."""

from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

from babel import dates, numbers
from jinja2 import pass_context
from jinja2.runtime import Context

from pultino.admin.i18n import get_locale
from pultino.admin.i18n import translate_message as _
from pultino.admin.labels import get_half_label
from pultino.roster.models import Course, Student, Term

MAX_RELATIVE_AGE = timedelta(days=30)
MAX_RECENT_AGE = timedelta(days=7)


def get_time_zone(context: Context) -> ZoneInfo:
    time_zone: ZoneInfo = context["request"].app.state.settings.time_zone
    return time_zone


def format_number(number: int) -> str:
    return numbers.format_decimal(number, locale=get_locale())


def format_date(day: date) -> str:
    return dates.format_date(day, "medium", get_locale())


def format_iso_date(text: str) -> str:
    return format_date(date.fromisoformat(text))


@pass_context
def format_timestamp(context: Context, timestamp: datetime) -> str:
    local_timestamp = timestamp.astimezone(get_time_zone(context))
    return f"{format_date(local_timestamp.date())}, {local_timestamp:%H:%M}"


@pass_context
def format_relative_timestamp(context: Context, timestamp: datetime) -> str:
    local_timestamp = timestamp.astimezone(get_time_zone(context))
    age = datetime.now(local_timestamp.tzinfo).date() - local_timestamp.date()
    if age.days == 0:
        return _("Today, %(time)s") % {"time": f"{local_timestamp:%H:%M}"}
    if age.days == 1:
        return _("Yesterday, %(time)s") % {"time": f"{local_timestamp:%H:%M}"}
    if timedelta() < age <= MAX_RELATIVE_AGE:
        # This threshold keeps Babel from rounding to weeks.
        return dates.format_timedelta(-age, "day", threshold=age.days, add_direction=True, locale=get_locale())
    return format_date(local_timestamp.date())


def is_recent(timestamp: datetime) -> bool:
    return datetime.now(UTC) - timestamp <= MAX_RECENT_AGE


def format_term(term: Term) -> str:
    half = _(get_half_label(term))
    return f"{term.school_year} · {half}"


def format_course(course: Course) -> str:
    return course.name if course.subject else _("Class %(name)s") % {"name": course.name}


def format_student(student: Student) -> str:
    return f"{student.first_name} {student.last_name}"


def format_grade(value: str) -> str:
    return value.replace("-", "−")
