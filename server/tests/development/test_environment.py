import gzip
import json

import pytest

from pultino_dev.environment import DevOptions, run_dev_environment
from pultino_dev.svws import export_file
from pultino_dev.svws.export_builder import ExportBuilder
from pultino_dev.svws.school import set_office_value
from pultino_dev.verify_export import count_downloaded_records


@pytest.fixture
def export_path(tmp_path):
    builder = ExportBuilder()
    teacher = builder.add_teacher("ROT", "Stefan", "Roth")
    school_class = builder.add_class("9b", builder.add_year_group("9"), [teacher])
    group = builder.add_class_group(school_class, builder.add_subject("M", "Maths"), teacher)
    builder.add_student("Ben", "Brandt", school_class)
    student = builder.add_student("Mia", "Keller", school_class)
    enrollment = builder.add_enrollment(student, group, [builder.add_column_type("Test 1")])
    enrollment["teilleistungen"][0]["note"] = "2-"
    path = tmp_path / "export.json.gz"
    path.write_bytes(gzip.compress(json.dumps(builder.export).encode()))
    return path


@pytest.fixture
def options(settings, export_path, tmp_path):
    return DevOptions(settings.database_url, tmp_path / "data", school_export=export_path)


def get_enrollment(school):
    return school.export["schueler"][1]["leistungsdaten"][0]


def test_export_check_counts_what_the_teachers_download(options):
    with run_dev_environment(options) as environment:
        counts = count_downloaded_records(environment)

    assert counts == {
        "studentCount": 2,
        "teacherCount": 1,
        "subjectCourseCount": 1,
        "reportGradeCount": 0,
        "partialGradeCount": 1,
    }


def test_stand_in_keeps_an_office_edit_across_a_restart(options):
    with run_dev_environment(options) as environment, environment.stand_in.backend.store.edit_school() as school:
        set_office_value(get_enrollment(school), "note", "3+")

    with run_dev_environment(options) as environment:
        assert get_enrollment(environment.stand_in.backend.store.school)["note"] == "3+"


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [(b"{}", "not a gzipped JSON file"), (gzip.compress(b"{}", mtime=0), "not an ENM export")],
    ids=["not gzip", "other JSON"],
)
def test_invalid_export_file_is_refused_with_the_cause(export_path, content, expected_message):
    export_path.write_bytes(content)

    with pytest.raises(SystemExit, match=expected_message):
        export_file.read_school_export(export_path)


def test_export_file_past_the_size_limit_is_refused(export_path):
    export_path.write_bytes(gzip.compress(bytes(1024 * 1024)) * 257)

    with pytest.raises(SystemExit, match="larger than 256 MB"):
        export_file.read_school_export(export_path)
