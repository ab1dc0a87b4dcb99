import pytest

from pultino.admin.listing import PAGE_SIZE, sort_naturally
from tests.support import builders
from tests.support.admin_client import get_row_titles, get_text, select_elements
from tests.support.database import record_statements
from tests.support.device_client import create_session_headers

LIST_PATHS = ["/devices", "/pairing", "/sync-log", "/grade-entry", "/columns", "/warnings", "/students", "/access"]


@pytest.mark.parametrize(
    ("last_name", "search"),
    [
        ("Özdemir", "ozdemir"),
        ("Ozdemir", "ÖZDEMİR"),
        ("Özdemir", "O\u0308zdemir"),
        ("Claßen", "classen"),
        ("Aydın", " aydin "),
        ("Шевченко", "шевч"),
        ("O'Brien", "o’brien"),
        ("Keller", "keller, mia"),
    ],
)
def test_search_ignores_case_diacritics_and_word_order(session, admin_client, last_name, search):
    builders.create_student(session, last_name=last_name)
    builders.create_student(session, last_name="Zander")

    assert get_row_titles(admin_client.open_page("/students", search=search)) == [f"M{last_name[0]} {last_name}, Mia"]


def test_search_finds_a_student_by_a_changed_name(session, admin_client, student):
    builders.update_row(session, student, last_name="Özdemir")

    assert get_row_titles(admin_client.open_page("/students", search="ozdemir")) == ["MÖ Özdemir, Mia"]


def test_teacher_search_ignores_case_and_diacritics(session, admin_client):
    builders.create_teacher(session, display_name="Petra Böhm", short_code="BÖH")

    assert get_row_titles(admin_client.open_page("/pairing", search="BOHM")) == ["Petra Böhm BÖH"]


@pytest.mark.usefixtures("student")
@pytest.mark.parametrize("search", ["%", "_", "\\", "' OR 1=1 --"])
def test_search_has_no_wildcards(admin_client, search):
    assert "Nothing matches" in get_text(admin_client.open_page("/students", search=search))


def test_next_page_keeps_the_search(session, client, admin_client):
    for index in range(PAGE_SIZE + 1):
        builders.create_student(session, last_name=f"Keller {index:02}")
    builders.create_student(session, last_name="Zander")
    (next_link,) = select_elements(admin_client.open_page("/students", search="keller"), "[rel=next]")

    response = client.get(next_link["href"])

    assert get_row_titles(response) == ["MK Keller 25, Mia"]
    assert get_text(response, ".pagination") == "26–26 of 26 Previous"


def test_class_labels_sort_by_their_number():
    assert sort_naturally(["Q1", "10a", None, "9b", "", "9a"]) == ["9a", "9b", "10a", "Q1"]


@pytest.mark.parametrize("path", [*LIST_PATHS, "/terms", "/school-system/values/waiting", "/school-system/outcomes"])
def test_list_of_a_new_installation_gives_guidance(admin_client, path):
    assert get_text(admin_client.open_page(path), ".empty-state p")


@pytest.mark.parametrize("path", [*LIST_PATHS, "/"])
def test_statement_count_does_not_depend_on_the_row_count(app, session, settings, admin_client, term, path):
    def count_statements_with_one_more_course():
        teacher, student = builders.create_teacher(session), builders.create_student(session)
        course = builders.create_course(session, term, [teacher], [student])
        builders.create_column(session, course)
        builders.create_warning(session, course, student, teacher)
        create_session_headers(session, settings, builders.create_device(session, teacher))
        with record_statements(app.state.session_factory) as statements:
            admin_client.open_page(path).raise_for_status()
        return len(statements)

    assert len({count_statements_with_one_more_course() for _ in range(3)}) == 1
