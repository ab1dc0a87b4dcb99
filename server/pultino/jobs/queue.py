"""The interface through which requests start background jobs."""

from typing import Literal, Protocol

JobName = Literal["reconcile_school_system", "send_queued_mail", "delete_expired_records"]


class JobQueue(Protocol):
    """Jobs take no arguments: each derives its work from the database, so a lost message only delays it.

    Call these methods from a background task, which runs after the commit and the response.
    They log a broker failure and do not raise it.
    """

    def enqueue_job(self, job_name: JobName) -> None:
        """Run the job as soon as a worker is free."""

    def request_reconciliation(self) -> None:
        """Run reconcile_school_system soon. Calls are coalesced to at most one run a minute."""
