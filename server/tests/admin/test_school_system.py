from uuid import uuid4

import pytest
from sqlalchemy import select

from pultino.school_system.absence_modes import get_absence_modes
from pultino.school_system.accounts import find_teacher_id
from pultino.school_system.models import UnknownOutcome
from pultino.school_system.protocol import Account
from tests.support import builders
from tests.support.admin_client import get_field_errors, get_rows

GENERAL_ACCOUNT = Account("a.berg", teacher_id=None)


@pytest.fixture
def unknown_outcome(session, term, student):
    hours = {"measure": "hours", "previous_hours": 2, "submitted_hours": 3, "found_hours": 4}
    outcome = UnknownOutcome(id=uuid4(), term_id=term.id, student_id=student.id, field_id="total", **hours)
    return builders.save_row(session, outcome)


def test_exchange_now_enqueues_the_job(admin_client, job_queue):
    admin_client.submit_form("/school-system/exchange")

    assert job_queue.job_names == ["reconcile_school_system"]


def test_absence_modes_are_saved_per_stage(session, admin_client):
    modes = {"primary": "per_term", "lower_secondary": "per_subject", "upper_secondary": "per_term"}

    admin_client.submit_form("/school-system/absence-modes", **modes)

    assert get_absence_modes(session) == modes


def test_linked_account_belongs_to_its_teacher(session, admin_client, teacher):
    admin_client.submit_form("/school-system/accounts", account_name=" A.Berg ", teacher_id=teacher.id)

    assert find_teacher_id(session, GENERAL_ACCOUNT) == teacher.id


def test_removed_link_belongs_to_nobody(session, admin_client, teacher):
    admin_client.submit_form("/school-system/accounts", account_name="a.berg", teacher_id=teacher.id)

    admin_client.submit_form("/school-system/accounts/remove", account_name="a.berg")

    assert find_teacher_id(session, GENERAL_ACCOUNT) is None


@pytest.mark.usefixtures("teacher")
def test_link_needs_a_teacher(admin_client):
    response = admin_client.submit_form("/school-system/accounts", account_name="a.berg", teacher_id="")

    assert get_field_errors(response) == {"teacher_id": "Fill in this field."}


@pytest.mark.parametrize(
    ("state", "expected_cells"),
    [
        ("waiting", ["Absence", "2 h", "Anna Berg"]),
        ("untransferable", ["Test 1", "2−", "Anna Berg", "Column only on this server"]),
    ],
)
def test_undelivered_values_are_listed(session, admin_client, course, student, teacher, state, expected_cells):
    column = builders.create_column(session, course, source="administrator")
    builders.create_partial_grade(session, column, student, "2-", teacher)
    builders.create_absence(session, course, student, teacher)

    response = admin_client.open_page(f"/school-system/values/{state}", search="keller")

    assert get_rows(response) == [["Keller, Mia", "Maths 9b", *expected_cells]]


@pytest.mark.usefixtures("unknown_outcome")
def test_unknown_outcome_is_listed_with_its_totals(admin_client):
    (cells,) = get_rows(admin_client.open_page("/school-system/outcomes"))

    assert cells[:5] == ["Keller, Mia", "Whole term All hours", "2", "+1", "4"]


def test_change_withheld_after_a_restore_is_explained(session, admin_client, unknown_outcome):
    builders.update_row(session, unknown_outcome, is_withheld=True)

    (cells,) = get_rows(admin_client.open_page("/school-system/outcomes"))

    assert "Held back after a restore." in cells[1]


@pytest.mark.parametrize(("is_included", "expected_resend_flags"), [(True, []), (False, [True])])
def test_only_hours_that_are_not_included_are_resent(
    session, admin_client, unknown_outcome, is_included, expected_resend_flags
):
    response = admin_client.submit_form(f"/school-system/outcomes/{unknown_outcome.id}", is_included=is_included)

    assert get_rows(response) == []
    assert session.scalars(select(UnknownOutcome.is_resend_requested)).all() == expected_resend_flags
