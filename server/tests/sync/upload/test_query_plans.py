from uuid import uuid4

from sqlalchemy import text

from pultino.auth.tokens import Caller
from pultino.sync.upload.results import Outcome, load_outcomes, save_outcomes
from tests.support.database import listen_to_engine

CHANGE_COUNT = 300


def store_outcomes(session, device_id):
    outcomes = [Outcome(uuid4(), "partialGrade", "column:student") for _ in range(CHANGE_COUNT)]
    save_outcomes(session, Caller("teacher", device_id, uuid4()), outcomes)


def count_plan_rows(node):
    """Return the number of rows that the nodes of an EXPLAIN ANALYZE plan produced in all of their loops."""
    return node["Actual Rows"] * node["Actual Loops"] + sum(map(count_plan_rows, node.get("Plans", [])))


def test_replay_check_is_linear_for_a_device_that_the_statistics_lack(session, session_factory):
    new_device_id = uuid4()
    store_outcomes(session, device_id=uuid4())
    session.execute(text("ANALYZE change_results"))
    store_outcomes(session, new_device_id)
    executions = []

    with listen_to_engine(session_factory, "after_cursor_execute", lambda **execution: executions.append(execution)):
        load_outcomes(session, new_device_id, [uuid4() for _ in range(CHANGE_COUNT)])

    [execution] = executions
    explain_sql = f"EXPLAIN (ANALYZE, FORMAT JSON) {execution['statement']}"
    [explanation] = session.connection().exec_driver_sql(explain_sql, execution["parameters"]).scalar_one()
    assert count_plan_rows(explanation["Plan"]) < 10 * CHANGE_COUNT
