"""Reads a download as a device does, for tests and benchmarks."""

from pultino.database import JsonObject


def list_partial_grades(download: JsonObject) -> list[JsonObject]:
    """Return one object per grade, ordered by column ID and student ID."""
    grades = [
        {
            "columnId": group["columnId"],
            "studentId": student_id,
            "value": value,
            "version": version,
            "author": group["author"],
        }
        for group in download["partialGradeGroups"]
        for student_id, value, version in zip(group["studentIds"], group["values"], group["versions"], strict=True)
    ]
    return sorted(grades, key=lambda grade: (grade["columnId"], grade["studentId"]))
