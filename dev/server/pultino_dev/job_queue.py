"""Stand-ins for Celery and the SMTP server."""

from collections.abc import Iterator
from contextlib import contextmanager
from queue import Empty, Queue
from threading import RLock, Thread

from pultino.jobs.queue import JobName
from pultino.jobs.runner import JobRunner


class TerminalMailer:
    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        print(f"\nMail to {recipient}: {subject}\n\n{body}\n", flush=True)


class ThreadJobQueue:
    """Runs jobs one at a time on a background thread. While job_lock is held elsewhere, none starts."""

    def __init__(self, runner: JobRunner) -> None:
        self.runner = runner
        self.job_lock = RLock()
        self.job_names: Queue[JobName | None] = Queue()

    def enqueue_job(self, job_name: JobName) -> None:
        self.job_names.put(job_name)

    def request_reconciliation(self) -> None:
        """The periodic reconciliation serves the request."""

    def process_jobs(self, reconcile_seconds: float) -> None:
        while True:
            try:
                job_name = self.job_names.get(timeout=reconcile_seconds)
            except Empty:
                job_name = "reconcile_school_system"
            if job_name is None:
                return
            with self.job_lock:
                self.runner.run_job(job_name)

    @contextmanager
    def run_worker_thread(self, reconcile_seconds: float) -> Iterator[None]:
        thread = Thread(target=self.process_jobs, args=(reconcile_seconds,), daemon=True)
        thread.start()
        try:
            yield
        finally:
            self.job_names.put(None)
            thread.join()
