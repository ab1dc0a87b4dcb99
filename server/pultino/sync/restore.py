"""Makes a restored backup safe for devices that have seen later versions."""

import time
from uuid import uuid4

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from pultino.roster.models import Course
from pultino.school.models import School
from pultino.sync.models import Tombstone
from pultino.sync.record_types import RECORD_TYPES
from pultino.sync.records import lock_courses


def finish_restore(session: Session) -> None:
    """Raise every version past any that was issued, and change the server epoch."""
    courses = lock_courses(session, session.scalars(select(Course.id)))
    # A counter advances less than once a millisecond, so the clock exceeds every version, also those issued
    # after an earlier restore of the same backup. A fixed offset would issue those again.
    unix_milliseconds = time.time_ns() // 1_000_000
    version = max([unix_milliseconds, *(course.server_version + 1 for course in courses.values())])
    session.execute(update(Course).values(server_version=version))
    session.execute(update(Tombstone).values(version=version))
    for record_type in RECORD_TYPES.values():
        session.execute(update(record_type.model).values(version=version))
    session.execute(update(School).values(server_epoch=uuid4()))
