"""The dependency of every page behind the login."""

import hmac
from dataclasses import dataclass, field, replace
from typing import Annotated, Self

from fastapi import BackgroundTasks, Depends, Request, Response
from fastapi.responses import RedirectResponse
from sqlalchemy.orm import Session
from starlette.datastructures import FormData

from pultino.admin.action_log import describe_action, record_action
from pultino.admin.errors import FormError, LoginRequiredError, RefusalError
from pultino.admin.i18n import translate_message as _
from pultino.admin.models import ActionKind, Administrator, AdminSession
from pultino.admin.queries.devices import count_devices_by_status
from pultino.admin.sessions import extend_admin_session, find_admin_session, get_csrf_token
from pultino.admin.templating import build_url, render_template
from pultino.dependencies import AppIntegrations, AppSettings, DatabaseSession
from pultino.integrations import Integrations
from pultino.jobs.queue import JobName
from pultino.school.models import School
from pultino.school.service import get_school, is_licence_valid
from pultino.settings import Settings

# static/js/live-updates.js sends it. Such a request is not the administrator's activity.
LIVE_UPDATE_HEADER = "x-live-update"


@dataclass(frozen=True)
class RequestContext:
    request: Request
    session: Session
    settings: Settings
    integrations: Integrations
    background_tasks: BackgroundTasks
    admin_session: AdminSession
    form: FormData
    next_query: dict[str, str]
    form_errors: dict[str, str] = field(default_factory=dict)

    @property
    def administrator(self) -> Administrator:
        return self.admin_session.administrator

    @property
    def school(self) -> School:
        return get_school(self.session)

    @property
    def has_valid_licence(self) -> bool:
        return is_licence_valid(self.school, self.settings.time_zone)

    def enqueue_job(self, job_name: JobName) -> None:
        """Start the job after the commit and the response."""
        self.background_tasks.add_task(self.integrations.job_queue.enqueue_job, job_name)

    def with_error(self, error: FormError) -> Self:
        """Return a context whose pages show the submitted values and the error's messages."""
        return replace(self, form_errors=error.message_by_field)

    def render_page(self, template_name: str, **variables: object) -> Response:
        shell_variables = {
            "administrator": self.administrator,
            "school": self.school,
            "device_counts": count_devices_by_status(self.session),
            "csrf_token": get_csrf_token(self.request),
            "flash_message": self.pop_flash_message(),
            "form": self.form,
            "form_errors": self.form_errors,
        }
        return render_template(
            self.request, template_name, shell_variables | variables, 422 if self.form_errors else 200
        )

    def pop_flash_message(self) -> str | None:
        if LIVE_UPDATE_HEADER in self.request.headers:
            return None
        flash_message, self.admin_session.flash_message = self.admin_session.flash_message, None
        return flash_message

    def complete_action(self, kind: ActionKind, next_path: str, **parameters: str | int) -> Response:
        """Log the action and redirect to next_path, which confirms it. next_query keeps the list's filters."""
        action = record_action(self.session, self.administrator, kind, **parameters)
        self.admin_session.flash_message = describe_action(action)
        return RedirectResponse(build_url(self.request, next_path, self.next_query), 303)


async def read_form(request: Request) -> FormData:
    return await request.form() if request.method == "POST" else FormData()


SubmittedForm = Annotated[FormData, Depends(read_form)]


# form precedes session, so that a slow upload occupies no database connection.
def authenticate_request(
    request: Request,
    form: SubmittedForm,
    session: DatabaseSession,
    settings: AppSettings,
    integrations: AppIntegrations,
    background_tasks: BackgroundTasks,
) -> RequestContext:
    admin_session = find_admin_session(session, request.cookies)
    if admin_session is None:
        raise LoginRequiredError
    submitted_token = str(form.get("csrf_token", "")).encode()
    if request.method == "POST" and not hmac.compare_digest(submitted_token, get_csrf_token(request).encode()):
        raise RefusalError(_("The form has expired, so nothing was changed. Open the page again."), 403)
    if LIVE_UPDATE_HEADER not in request.headers:
        extend_admin_session(admin_session)
    return RequestContext(
        request, session, settings, integrations, background_tasks, admin_session, form, dict(request.query_params)
    )


AdminContext = Annotated[RequestContext, Depends(authenticate_request)]
