from tests.support.admin_client import get_rows
from tests.support.builders import create_warning


def test_notice_is_listed_with_its_author(session, admin_client, course, student, teacher):
    create_warning(session, course, student, teacher, grade="5-")

    (cells,) = get_rows(admin_client.open_page("/warnings", search="berg"))

    assert cells[:5] == ["Keller, Mia 9b", "Maths 9b Anna Berg", "5−", "3 Nov 2026", "Two failed tests"]


def test_flag_of_the_school_system_is_listed_without_details(session, admin_client, course, student):
    create_warning(session, course, student, grade=None, date=None, reason="", issuedOn="2026-11-20")

    (cells,) = get_rows(admin_client.open_page("/warnings"))

    assert cells[1:] == ["Maths 9b School office", "–", "–", "–", "Issued 20 Nov 2026"]


def test_filter_hides_issued_notices(session, admin_client, course, student):
    create_warning(session, course, student, grade="5", issuedOn="2026-11-20")
    create_warning(session, course, student, grade="6")

    assert [cells[2] for cells in get_rows(admin_client.open_page("/warnings", state="not_issued"))] == ["6"]


def test_withdrawn_notice_leaves_the_download(session, admin_client, device_client, course, student, teacher):
    notice = create_warning(session, course, student, teacher)

    admin_client.submit_form(f"/warnings/{notice.id}/withdraw")

    assert device_client.download_term()["warnings"] == []


def test_issued_notice_cannot_be_withdrawn(session, admin_client, device_client, course, student):
    notice = create_warning(session, course, student, issuedOn="2026-11-20")

    response = admin_client.submit_form(f"/warnings/{notice.id}/withdraw")

    assert response.status_code == 409
    assert len(device_client.download_term()["warnings"]) == 1
