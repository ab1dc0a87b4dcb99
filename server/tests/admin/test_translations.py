from datetime import datetime, timedelta
from typing import get_args

import pytest
from babel.messages.frontend import CommandLineInterface
from babel.messages.pofile import read_po

from pultino.admin import labels, school_system_labels
from pultino.admin.action_log import DESCRIPTION_BY_KIND
from pultino.admin.i18n import CATALOG_DIRECTORY
from pultino.admin.models import ActionKind
from pultino.photos.images import PhotoErrorCode
from pultino.school_system.errors import SchoolSystemErrorCode
from pultino.school_system.snapshot import Stage
from pultino.sync.models import Entity, RejectionCode
from tests.support.admin_client import get_text
from tests.support.builders import create_device


def read_catalog(path):
    with path.open("rb") as catalog_file:
        return read_po(catalog_file)


def test_german_catalog_translates_exactly_the_messages_of_the_source(tmp_path):
    template_path = tmp_path / "messages.pot"
    arguments = ["-F", CATALOG_DIRECTORY / "extraction.cfg", "-o", template_path, CATALOG_DIRECTORY.parent]
    CommandLineInterface().run(["pybabel", "--quiet", "extract", *map(str, arguments)])

    translated_ids = {
        message.id
        for message in read_catalog(CATALOG_DIRECTORY / "de.po")
        if message.string and all(message.string) and not message.fuzzy
    }

    assert translated_ids == {message.id for message in read_catalog(template_path)}


def test_german_messages_have_valid_placeholders_and_plural_forms():
    assert list(read_catalog(CATALOG_DIRECTORY / "de.po").check()) == []


@pytest.mark.parametrize(
    ("label_by_code", "code_type"),
    [
        (DESCRIPTION_BY_KIND, ActionKind),
        (labels.ENTITIES, Entity),
        (labels.REJECTIONS, RejectionCode),
        (labels.PHOTO_ERRORS, PhotoErrorCode),
        (school_system_labels.ERRORS, SchoolSystemErrorCode),
        (school_system_labels.STAGES, Stage),
    ],
)
def test_every_code_has_a_label(label_by_code, code_type):
    assert set(label_by_code) == set(get_args(code_type))


@pytest.mark.parametrize(
    ("accept_language", "expected_title"),
    [("de-AT,en;q=0.8", "Geräte"), ("tr, de;q=0.7", "Geräte"), ("en-US,de;q=0.5", "Devices"), ("fr", "Devices")],
)
def test_language_follows_the_browser(admin_client, accept_language, expected_title):
    admin_client.client.headers["Accept-Language"] = accept_language

    assert get_text(admin_client.open_page("/devices"), "h1") == expected_title


def test_language_switch_applies_to_later_pages(admin_client):
    admin_client.open_page("/devices", language="de")

    assert get_text(admin_client.open_page("/licence"), "h1") == "Lizenz"


def test_action_log_is_in_the_language_of_its_reader(admin_client):
    admin_client.submit_form("/exposure/photos", is_on="true")

    assert "„Fotos“ für Lehrkräfte freigegeben." in get_text(admin_client.open_page("/administrators", language="de"))


@pytest.mark.parametrize(("language", "expected_text"), [("en", "9 days ago"), ("de", "vor 9 Tagen")])
def test_old_sync_is_highlighted_with_its_age(session, settings, admin_client, teacher, language, expected_text):
    create_device(session, teacher, last_sync_at=datetime.now(settings.time_zone) - timedelta(days=9))

    assert get_text(admin_client.open_page("/devices", language=language), ".badge time") == expected_text
