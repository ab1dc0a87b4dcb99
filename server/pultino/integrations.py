"""The external systems that an entry point hands to create_app."""

from dataclasses import dataclass

from pultino.jobs.queue import JobQueue
from pultino.school_system import connection


@dataclass(frozen=True)
class Integrations:
    job_queue: JobQueue
    open_school_system: connection.SchoolSystemFactory = connection.open_school_system
