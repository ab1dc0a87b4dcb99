"""Publishes jobs to Celery's Redis broker."""

import logging
import time

from celery import Celery
from kombu.exceptions import OperationalError
from redis import Redis, RedisError

from pultino.jobs.queue import JobName

BROKER_TIMEOUT_SECONDS = 1
COALESCING_SECONDS = 60

logger = logging.getLogger(__name__)


class CeleryJobQueue:
    def __init__(self, redis_url: str, coalescing_seconds: int = COALESCING_SECONDS) -> None:
        # Without socket timeouts, a Redis server that does not respond would block a request thread indefinitely.
        timeouts = {"socket_timeout": BROKER_TIMEOUT_SECONDS, "socket_connect_timeout": BROKER_TIMEOUT_SECONDS}
        self.celery_app = Celery("pultino", broker=redis_url, set_as_current=False)
        self.celery_app.conf.update(broker_transport_options=timeouts | {"max_retries": 0}, task_publish_retry=False)
        self.redis = Redis.from_url(redis_url, **timeouts)
        self.coalescing_seconds = coalescing_seconds
        self.last_interval_index: float | None = None

    def enqueue_job(self, job_name: JobName, delay_seconds: float = 0) -> None:
        try:
            self.celery_app.send_task(job_name, countdown=delay_seconds)
        except (OperationalError, RedisError):
            logger.exception("job %s was not published; its next scheduled run does the work", job_name)

    def request_reconciliation(self) -> None:
        """The first request of an interval, from any server process, schedules one run at the interval's end."""
        interval_index, elapsed_seconds = divmod(time.time(), self.coalescing_seconds)
        # One attempt per interval keeps an unresponsive Redis from occupying a thread for every upload.
        if interval_index == self.last_interval_index:
            return
        self.last_interval_index = interval_index
        key = f"pultino:reconciliation:{interval_index:.0f}"
        try:
            is_first_request = self.redis.set(key, 1, nx=True, ex=2 * self.coalescing_seconds)
        except RedisError:
            logger.exception("reconciliation was not requested; its next scheduled run does the work")
            return
        if is_first_request:
            self.enqueue_job("reconcile_school_system", self.coalescing_seconds - elapsed_seconds)
