"""Readable and distinguishable names for courses. SVWS calls a Kurs "D-GK1" in each of three year groups."""

import re
from collections import Counter
from collections.abc import Mapping
from dataclasses import replace

from pultino.school_system.snapshot import SnapshotCourse
from pultino.school_system.svws.export_models import ExportClass, ExportSubject, ExportYearGroup


def get_label(record: ExportClass | ExportSubject | ExportYearGroup) -> str:
    return record.display_code or record.code or str(record.id)


def get_subject_name(subject: ExportSubject) -> str:
    return subject.name or get_label(subject)


def build_course_name(subject: ExportSubject, year_group_labels: list[str], svws_name: str) -> str:
    """Return "Deutsch Q1 GK1" for the svws_name "D-GK1" in the year group Q1."""
    subject_name = get_subject_name(subject)
    prefixes = "|".join(re.escape(prefix) for prefix in (subject_name, subject.display_code, subject.code) if prefix)
    suffix = re.sub(rf"^({prefixes})([\s_-]+|$)", "", svws_name, flags=re.IGNORECASE)
    year_groups = "/".join(label for label in year_group_labels if label not in re.split(r"[\s_/-]+", suffix))
    return " ".join(part for part in (subject_name, year_groups, suffix) if part)


def distinguish_course_names(
    courses: list[SnapshotCourse], short_codes_by_teacher_id: Mapping[str, str]
) -> list[SnapshotCourse]:
    """Append the teachers' short codes to equal names, and a number to those that are still equal."""
    name_counts = Counter(course.name for course in courses)
    used_name_counts: Counter[str] = Counter()
    distinguished_courses = []
    for course in sorted(courses, key=lambda course: course.id):
        name = course.name
        if name_counts[name] > 1 and course.teacher_ids:
            name += f" ({', '.join(short_codes_by_teacher_id[teacher_id] for teacher_id in course.teacher_ids)})"
        used_name_counts[name] += 1
        distinguished_courses.append(replace(course, name=number_repeated_name(name, used_name_counts[name])))
    return distinguished_courses


def number_repeated_name(name: str, occurrence: int) -> str:
    return name if occurrence == 1 else f"{name} ({occurrence})"
