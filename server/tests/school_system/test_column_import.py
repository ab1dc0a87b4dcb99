from sqlalchemy import select

from pultino.grades.models import PartialColumn
from tests.support.builders import create_column, update_row


def test_first_columns_share_100_percent_by_their_weights(session, office, run_exchange):
    office.add_classmate([office.builder.add_column_type("Exam", 3.0), office.builder.add_column_type("Sek1-KAG")])

    run_exchange()

    columns = session.execute(select(PartialColumn.title, PartialColumn.weight_percent).order_by(PartialColumn.order))
    assert columns.all() == [("Test 1", 25), ("Exam", 75), ("Sek1-KAG", 0)]


def test_later_column_keeps_the_proportion_to_the_stored_weights(
    session, column, office, run_exchange, download_values
):
    update_row(session, column, weight_percent=20)
    office.add_classmate([office.builder.add_column_type("Exam", weight=2.0)])

    run_exchange()

    assert download_values("columns", "weightPercent") == [20, 40]


def test_renamed_column_keeps_the_administrators_settings(session, column, office, run_exchange):
    update_row(session, column, weight_percent=20, order=7, is_hidden=True)
    office.column_type["bezeichnung"] = "Quiz"

    run_exchange()

    session.refresh(column)
    assert (column.title, column.weight_percent, column.order, column.is_hidden) == ("Quiz", 20, 7, True)


def test_removed_column_is_archived_and_a_local_column_is_not(session, course, office, run_exchange, download_values):
    create_column(session, course, title="Oral", source="administrator")
    office.enrollment["teilleistungen"] = []

    run_exchange()

    assert download_values("columns", "title") == ["Oral"]


def test_removed_column_with_a_teachers_grade_stays_visible(enter_grade, office, run_exchange, download_values):
    enter_grade("2")
    run_exchange()
    office.enrollment["teilleistungen"] = []

    run_exchange()

    assert download_values("partialGrades") == ["2"]


def test_archived_column_returns_with_its_cells(office, run_exchange, download_values):
    office.enrollment["teilleistungen"] = []
    run_exchange()
    office.enrollment["teilleistungen"] = [office.cell]

    run_exchange()

    assert download_values("columns", "title") == ["Test 1"]
