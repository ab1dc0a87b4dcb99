"""The production entry point of the web server."""

from fastapi import FastAPI

from pultino.app import create_app
from pultino.integrations import Integrations
from pultino.jobs.celery_queue import CeleryJobQueue
from pultino.settings import Settings


def create_production_app() -> FastAPI:
    settings = Settings()
    return create_app(settings, Integrations(job_queue=CeleryJobQueue(settings.redis_url)))
