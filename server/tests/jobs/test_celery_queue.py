import signal

from redis import Redis

from pultino.jobs.celery_queue import CeleryJobQueue

SECONDS_PER_YEAR = 365 * 24 * 3600


def test_requests_from_several_processes_publish_one_reconciliation(settings, redis_process):
    for _ in range(3):
        CeleryJobQueue(settings.redis_url, coalescing_seconds=SECONDS_PER_YEAR).request_reconciliation()

    assert Redis.from_url(settings.redis_url).llen("celery") == 1


def test_enqueue_logs_and_returns_while_redis_is_down(settings, caplog):
    CeleryJobQueue(settings.redis_url).enqueue_job("send_queued_mail")

    assert "send_queued_mail was not published" in caplog.text


def test_enqueue_times_out_while_redis_does_not_respond(settings, redis_process, caplog):
    redis_process.send_signal(signal.SIGSTOP)

    CeleryJobQueue(settings.redis_url).enqueue_job("send_queued_mail")

    assert "send_queued_mail was not published" in caplog.text


def test_uploads_of_one_interval_wait_only_once_for_an_unresponsive_redis(settings, redis_process, caplog):
    redis_process.send_signal(signal.SIGSTOP)
    job_queue = CeleryJobQueue(settings.redis_url, coalescing_seconds=SECONDS_PER_YEAR)

    for _ in range(3):
        job_queue.request_reconciliation()

    assert caplog.text.count("reconciliation was not requested;") == 1
