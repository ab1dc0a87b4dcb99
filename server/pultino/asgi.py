"""The production entry point of the web server."""

from fastapi import FastAPI

from pultino.app import create_app
from pultino.garbage_collection import tune_garbage_collector
from pultino.integrations import Integrations
from pultino.jobs.celery_queue import CeleryJobQueue
from pultino.settings import Settings


def create_production_app() -> FastAPI:
    settings = Settings()
    app = create_app(settings, Integrations(job_queue=CeleryJobQueue(settings.redis_url)))
    tune_garbage_collector()
    return app
