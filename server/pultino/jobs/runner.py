"""Runs a job by name, for the Celery worker or any other job queue."""

import logging
from dataclasses import dataclass

from sqlalchemy.orm import Session, sessionmaker

from pultino.jobs.mailer import Mailer
from pultino.jobs.outbox import send_queued_mail
from pultino.jobs.queue import JobName
from pultino.jobs.retention import delete_expired_records
from pultino.jobs.status import record_job_start
from pultino.school_system.errors import SchoolSystemError
from pultino.school_system.reconciliation import reconcile_school_system
from pultino.settings import Settings

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class JobRunner:
    session_factory: sessionmaker[Session]
    settings: Settings
    mailer: Mailer

    def run_job(self, job_name: JobName) -> bool:
        """Return False if a concurrent run kept the job from starting.

        A failure is logged here, because Celery would log its message, which can quote student data.
        The next scheduled run repeats the work.
        """
        try:
            with self.session_factory.begin() as session:
                record_job_start(session, job_name)
            match job_name:
                case "reconcile_school_system":
                    return reconcile_school_system(self.session_factory, self.settings)
                case "send_queued_mail":
                    send_queued_mail(self.session_factory, self.settings, self.mailer)
                case "delete_expired_records":
                    with self.session_factory.begin() as session:
                        delete_expired_records(session, self.settings.log_retention_months)
        except SchoolSystemError as error:
            logger.warning("job %s failed with code %s", job_name, error.code)
        except Exception:
            logger.exception("job %s failed", job_name)
        return True
