from sqlalchemy import select, update

from pultino.roster.models import Course
from pultino.schemas import MAX_SAFE_JAVASCRIPT_INTEGER
from pultino.sync.restore import finish_restore
from pultino_dev.downloads import list_partial_grades
from tests.support.builders import create_partial_grade
from tests.support.changes import build_grade_change

VERSION_AFTER_BACKUP = 1_000_000


def commit_restore(session):
    finish_restore(session)
    session.commit()


def test_restore_changes_the_server_epoch(device_client, session):
    old_epoch = device_client.download_term()["serverEpoch"]

    commit_restore(session)

    assert device_client.download_term()["serverEpoch"] != old_epoch


def test_change_based_on_a_version_after_the_backup_conflicts(device_client, session, column, student):
    create_partial_grade(session, column, student, "3")
    commit_restore(session)

    result = device_client.upload_change(build_grade_change(column, student, "2", VERSION_AFTER_BACKUP))

    assert result["status"] == "conflict"


def test_change_based_on_a_download_after_the_restore_is_applied(device_client, session, column, student):
    create_partial_grade(session, column, student, "3")
    commit_restore(session)
    version = list_partial_grades(device_client.download_term())[0]["version"]

    assert device_client.upload_change(build_grade_change(column, student, "2", version))["status"] == "applied"


def test_second_restore_of_one_backup_issues_greater_versions(session, course):
    commit_restore(session)
    first_version = session.scalar(select(Course.server_version))
    session.execute(update(Course).values(server_version=0))

    commit_restore(session)

    assert first_version < session.scalar(select(Course.server_version)) < MAX_SAFE_JAVASCRIPT_INTEGER
