"""The external systems that an entry point hands to create_app."""

from dataclasses import dataclass

from pultino.jobs.queue import JobQueue


@dataclass(frozen=True)
class Integrations:
    job_queue: JobQueue
