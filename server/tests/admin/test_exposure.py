import pytest

from pultino.admin.labels import EXPOSURE_FIELDS
from pultino.school.service import get_exposure, get_school
from tests.support.admin_client import select_elements
from tests.support.builders import update_row, update_school


def test_all_exposure_switches_of_a_new_installation_are_off(admin_client):
    switches = select_elements(admin_client.open_page("/exposure"), "[role=switch]")

    assert [switch["aria-checked"] for switch in switches] == ["false"] * 5


@pytest.mark.parametrize("field_name", EXPOSURE_FIELDS)
def test_switch_exposes_only_its_field_and_starts_an_exchange(session, admin_client, job_queue, field_name):
    admin_client.submit_form(f"/exposure/{field_name}", is_on="true")

    assert [name for name, is_exposed in get_exposure(get_school(session)) if is_exposed] == [field_name]
    assert job_queue.job_names == ["reconcile_school_system"]


@pytest.mark.usefixtures("course")
def test_switching_photos_off_removes_them_from_the_download(session, admin_client, device_client, student):
    update_school(session, exposes_photos=True)
    update_row(session, student, photo_version="1")

    admin_client.submit_form("/exposure/photos", is_on="false")

    assert "photoVersion" not in device_client.download_term()["students"][0]
