"""Schemathesis cannot guess existing IDs, so these changes combine them with arbitrary payload values."""

from uuid import UUID

from hypothesis import HealthCheck, given, strategies
from hypothesis import settings as hypothesis_settings

from tests.support import builders
from tests.support.changes import build_change
from tests.support.payloads import build_absence_payload, build_plan_payload, build_warning_payload

JSON_VALUES = strategies.recursive(
    strategies.one_of(
        strategies.sampled_from([None, True, "\x00", "\ud83d", "3", "0001-01-01", "9999-12-31"]),
        strategies.integers(),
        strategies.floats(),
        strategies.text(),
    ),
    lambda children: strategies.lists(children) | strategies.dictionaries(strategies.text(), children),
    max_leaves=3,
)


@strategies.composite
def generate_change(draw, payload_by_entity, record_ids):
    entity = draw(strategies.sampled_from(list(payload_by_entity)))
    valid_payload = payload_by_entity[entity]
    overrides = draw(strategies.dictionaries(strategies.sampled_from(list(valid_payload)), JSON_VALUES, max_size=1))
    payload = draw(strategies.sampled_from([valid_payload, valid_payload | overrides, None]))
    record_id = draw(strategies.sampled_from(record_ids))
    return build_change(entity, record_id, payload, base_version=draw(strategies.sampled_from([0, 1_000_000])))


def test_any_sequence_of_changes_gets_its_results_and_leaves_a_valid_download(
    device_client, session, course, column, student, teacher
):
    payload_by_entity = {
        **{entity: {"value": "2"} for entity in ("partialGrade", "reportGrade", "lateConflict")},
        "absence": build_absence_payload(course, student),
        "warning": build_warning_payload(course, student),
        "seatingPlan": build_plan_payload(course, [student]),
        "planShare": {"status": "accepted"},
    }
    late_conflict = builders.create_late_conflict(session, column, student, teacher)
    record_ids = [f"{column.id}:{student.id}", f"{course.id}:{student.id}", UUID(int=1), late_conflict.id]

    @given(strategies.lists(generate_change(payload_by_entity, record_ids), min_size=15, max_size=30))
    @hypothesis_settings(max_examples=30, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))
    def check_upload(changes):
        response = device_client.post_changes(*changes)

        assert [result["changeId"] for result in response.json()["results"]] == [change["id"] for change in changes]
        assert device_client.request_download().status_code == 200

    check_upload()
