"""The Jinja environment."""

from collections.abc import Mapping
from urllib.parse import urlencode

from fastapi import Request
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined, pass_context
from jinja2.runtime import Context
from lucide.jinja import lucide

from pultino.admin import formatting, labels, options, school_system_labels
from pultino.admin.accounts import MIN_PASSWORD_LENGTH
from pultino.admin.action_log import describe_action
from pultino.admin.i18n import current_language, translate_message, translate_plural
from pultino.admin.listing import sort_naturally


def build_url(request: Request, path: str, query: Mapping[str, object]) -> str:
    """Return a URL without scheme and host, which stays right behind any proxy."""
    query_string = urlencode({name: value for name, value in query.items() if value})
    return f"{request.scope['root_path']}{path}?{query_string}".removesuffix("?")


def get_page_path(request: Request) -> str:
    return request.url.path.removeprefix(request.scope["root_path"])


@pass_context
def link_to(context: Context, path: str, **query: object) -> str:
    return build_url(context["request"], path, query)


@pass_context
def link_with_filters(context: Context, path: str, **overrides: object) -> str:
    """Like link_to, but with the current search, filters and page number."""
    request = context["request"]
    return build_url(request, path, {**request.query_params, "language": None, **overrides})


environment = Environment(
    loader=PackageLoader("pultino.admin"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
    extensions=["jinja2.ext.i18n"],
)
# The i18n extension adds this method at run time.
environment.install_gettext_callables(translate_message, translate_plural, newstyle=True)  # type: ignore[attr-defined]
environment.globals.update(
    MIN_PASSWORD_LENGTH=MIN_PASSWORD_LENGTH,
    lucide=lucide,
    labels=labels,
    school_system_labels=school_system_labels,
    link_to=link_to,
    link_with_filters=link_with_filters,
)
environment.tests.update(recent=formatting.is_recent)
environment.filters.update(
    action=describe_action,
    course=formatting.format_course,
    date=formatting.format_date,
    grade=formatting.format_grade,
    iso_date=formatting.format_iso_date,
    number=formatting.format_number,
    relative_timestamp=formatting.format_relative_timestamp,
    sort_naturally=sort_naturally,
    student=formatting.format_student,
    term=formatting.format_term,
    timestamp=formatting.format_timestamp,
    label_options=options.build_label_options,
    teacher_options=options.build_teacher_options,
    term_options=options.build_term_options,
    text_options=options.build_text_options,
)


def render_template(
    request: Request, template_name: str, variables: Mapping[str, object], status_code: int = 200
) -> HTMLResponse:
    template = environment.get_template(f"{template_name}.jinja")
    html = template.render(
        variables, request=request, page_path=get_page_path(request), language=current_language.get()
    )
    return HTMLResponse(html, status_code)
