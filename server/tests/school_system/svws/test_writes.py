import pytest

from pultino.school_system.protocol import FieldWrite
from pultino.school_system.svws.revisions import format_revision, parse_revision


def test_import_has_only_the_changed_fields_and_the_remarks_as_read(connector, office, backend):
    office.student["bemerkungen"]["ZB"] = "Plays in the orchestra"
    office.add_classmate([office.column_type])
    [course] = [course for course in connector.fetch_snapshot().courses if course.subject]
    results = course.build_results()["1"]
    values = {results.report_grade: "2-", results.partial_grades_by_column_id[course.columns[0].id]: None}

    connector.write_results([FieldWrite(field.id, value, field.revision) for field, value in values.items()])

    timestamp = "2020-08-20 09:00:00.001"
    cell = {"id": office.cell["id"], "note": None, "tsNote": timestamp}
    enrollment = {"id": office.enrollment["id"], "note": "2-", "tsNote": timestamp, "teilleistungen": [cell]}
    student = {
        "id": office.student["id"],
        "lernabschnitt": {"id": office.term_record["id"]},
        "ankreuzkompetenzen": [],
        "sprachenfolge": [],
        "zp10": [],
        "bemerkungen": office.student["bemerkungen"],
        "leistungsdaten": [enrollment],
    }
    assert [(body["lehrer"], body["schueler"]) for body in backend.received_imports] == [([], [student])]


def test_large_write_is_split_into_several_imports(connector, office, backend):
    for _ in range(200):
        office.add_classmate(column_types=[])
    fields = [student.term_absences.hours for student in connector.fetch_snapshot().students]

    connector.write_results([FieldWrite(field.id, 1, field.revision) for field in fields])

    assert [len(body["schueler"]) for body in backend.received_imports] == [200, 1]


@pytest.mark.parametrize(
    ("read_timestamp", "submitted_timestamp"),
    [
        ("2026-11-03 14:12:07", "2026-11-03 14:12:07.001"),
        ("2026-11-03 14:12:07.33", "2026-11-03 14:12:07.331"),
        ("2026-12-31 23:59:59.999", "2027-01-01 00:00:00.000"),
        ("2026-10-24 02:30:00.0", "2026-10-24 02:30:00.001"),
        pytest.param("2026-10-25 02:30:00.0", "2026-10-25 03:00:00.000", id="hour that repeats in autumn"),
        (None, "2000-01-01 00:00:00.001"),
    ],
)
def test_submitted_timestamp_is_the_first_one_later_than_the_read_one(read_timestamp, submitted_timestamp):
    assert format_revision(parse_revision(read_timestamp) + 1) == submitted_timestamp
