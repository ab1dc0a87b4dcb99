"""The application of the test controls, which the proxy mounts at /dev."""

import json

from fastapi import FastAPI

from pultino.database import JsonObject
from pultino.school_system.errors import SchoolSystemError
from pultino.school_system.reconciliation import reconcile_school_system
from pultino_dev.controls import administrator, office, simulation
from pultino_dev.databases import restore_database_snapshot, save_database_snapshot
from pultino_dev.environment import DevEnvironment
from pultino_dev.svws.app import SvwsFaults
from pultino_dev.svws.school import SvwsSchool


def create_controls_app(environment: DevEnvironment) -> FastAPI:
    app = FastAPI(openapi_url=None)
    app.state.environment = environment
    app.include_router(administrator.router)
    app.include_router(office.router)
    app.include_router(simulation.router)

    backend = environment.stand_in.backend
    initial_school_json = json.dumps(vars(backend.store.school))
    initial_photos = {path: path.read_bytes() for path in environment.settings.photo_directory.glob("*")}
    with environment.session_factory.begin() as session:
        save_database_snapshot(session)

    @app.post("/reset")
    def reset_environment() -> None:
        """Return the database, the photos and the stand-in to their state at start-up."""
        with environment.job_queue.job_lock, environment.session_factory.begin() as session:
            restore_database_snapshot(session)
            for path, content in initial_photos.items():
                path.write_bytes(content)
            backend.store.school = SvwsSchool(**json.loads(initial_school_json))
            backend.faults = SvwsFaults()
            backend.delayed_imports.clear()
        environment.job_queue.runner.run_job("send_queued_mail")

    @app.post("/reconcile")
    def run_reconciliation() -> JsonObject:
        with environment.job_queue.job_lock:
            try:
                reconcile_school_system(environment.session_factory, environment.settings)
            except SchoolSystemError as error:
                return {"errorCode": error.code}
        return {"errorCode": None}

    return app
