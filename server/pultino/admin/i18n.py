"""The language of the current request and its translations."""

from contextvars import ContextVar
from functools import cache
from io import BytesIO
from pathlib import Path

from babel.messages.mofile import write_mo
from babel.messages.pofile import read_po
from babel.support import NullTranslations, Translations
from fastapi import Request, Response
from starlette.middleware.base import RequestResponseEndpoint

SOURCE_LANGUAGE = "en"
LOCALE_BY_LANGUAGE = {"en": "en_GB", "de": "de_DE"}
CATALOG_DIRECTORY = Path(__file__).parent / "locales"
LANGUAGE_COOKIE = "pultino_language"
LANGUAGE_COOKIE_MAX_AGE_SECONDS = 365 * 24 * 60 * 60

current_language = ContextVar("current_language", default=SOURCE_LANGUAGE)


@cache
def load_translations(language: str) -> NullTranslations:
    """Compile the catalog in memory, so that the package needs no build step."""
    if language == SOURCE_LANGUAGE:
        return NullTranslations()
    compiled_catalog = BytesIO()
    with (CATALOG_DIRECTORY / f"{language}.po").open("rb") as catalog_file:
        write_mo(compiled_catalog, read_po(catalog_file))
    compiled_catalog.seek(0)
    return Translations(compiled_catalog)


def get_locale() -> str:
    return LOCALE_BY_LANGUAGE[current_language.get()]


def translate_message(message: str) -> str:
    return load_translations(current_language.get()).gettext(message)


def translate_plural(singular: str, plural: str, count: int) -> str:
    return load_translations(current_language.get()).ngettext(singular, plural, count)


def mark_message(message: str) -> str:
    """Mark a message for extraction. It is translated where it is shown."""
    return message


def mark_plural(singular: str, plural: str) -> tuple[str, str]:
    return singular, plural


def negotiate_language(request: Request) -> str:
    """Prefer the language switch, then its cookie, then the browser's languages."""
    browser_languages = [entry.strip()[:2].lower() for entry in request.headers.get("accept-language", "").split(",")]
    chosen_languages = [request.query_params.get("language", ""), request.cookies.get(LANGUAGE_COOKIE, "")]
    candidates = (language for language in chosen_languages + browser_languages if language in LOCALE_BY_LANGUAGE)
    return next(candidates, SOURCE_LANGUAGE)


async def apply_language(request: Request, call_next: RequestResponseEndpoint) -> Response:
    language = negotiate_language(request)
    current_language.set(language)
    cookie_path = request.scope["root_path"]
    response = await call_next(request)
    if "language" in request.query_params:
        response.set_cookie(
            LANGUAGE_COOKIE, language, LANGUAGE_COOKIE_MAX_AGE_SECONDS, path=cookie_path, secure=True, httponly=True
        )
    return response
