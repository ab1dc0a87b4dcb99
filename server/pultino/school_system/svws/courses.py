"""Turns the teaching groups and classes of an export into courses."""

import re
from collections import defaultdict
from collections.abc import Collection, Iterable
from functools import partial
from typing import NamedTuple

from pultino.roster.models import GradeScale
from pultino.school_system.snapshot import AbsenceFields, SnapshotColumn, SnapshotCourse, StudentResults
from pultino.school_system.svws.course_names import (
    build_course_name,
    get_label,
    get_subject_name,
    number_repeated_name,
)
from pultino.school_system.svws.export_models import (
    Export,
    ExportCell,
    ExportEnrollment,
    ExportGroup,
    ExportStudent,
    ExportYearGroup,
)
from pultino.school_system.svws.fields import build_results, build_subject_absences
from pultino.school_system.svws.response_models import SvwsCourse

# The year groups Q1 and Q2.
POINTS_STAGES = ("SII-2", "SII-3")
# SchILD's default types "Sek1-KAG" and "Sek1-SomiG" summarize other columns, so they must not count again.
SUMMARY_TITLE_PATTERN = re.compile(r"-(KA|Somi)G$", re.IGNORECASE)

# A column type ID and an occurrence, counted from 1: one student can have several cells of one type.
ColumnKey = tuple[int, int]


class Member(NamedTuple):
    student: ExportStudent
    enrollment: ExportEnrollment


class CourseBuilder:
    def __init__(
        self, export: Export, term_id: str, svws_courses: list[SvwsCourse], known_teacher_ids: Collection[int]
    ) -> None:
        self.term_id = term_id
        self.known_teacher_ids = set(known_teacher_ids)
        self.students = sorted(export.students, key=lambda student: student.id)
        self.classes = {school_class.id: school_class for school_class in export.classes}
        self.year_groups = {year_group.id: year_group for year_group in export.year_groups}
        self.subjects = {subject.id: subject for subject in export.subjects}
        self.groups = {group.id: group for group in export.groups}
        self.column_types = {column_type.id: column_type for column_type in export.column_types}
        self.additional_teachers = {course.id: course.additional_teachers for course in svws_courses}

    def build_courses(self) -> list[SnapshotCourse]:
        students_by_class_id: dict[int, list[ExportStudent]] = defaultdict(list)
        members_by_course_id: dict[str, dict[int, Member]] = defaultdict(dict)
        for student in self.students:
            students_by_class_id[student.class_id].append(student)
            # Of two records of one student in one group, the older one counts.
            for enrollment in sorted(student.enrollments, key=lambda enrollment: enrollment.id):
                course_id = self.build_course_id(self.groups[enrollment.group_id])
                members_by_course_id[course_id].setdefault(student.id, Member(student, enrollment))
        return [
            *(self.build_class_course(class_id, students) for class_id, students in students_by_class_id.items()),
            *(self.build_subject_course(key, list(members.values())) for key, members in members_by_course_id.items()),
        ]

    def build_course_id(self, group: ExportGroup) -> str:
        if group.course_type_id is None:
            return f"{self.term_id}-class-{group.owner_id}-{group.subject_id}"
        return f"{self.term_id}-course-{group.owner_id}"

    def build_class_course(self, class_id: int, students: list[ExportStudent]) -> SnapshotCourse:
        year_groups = self.list_year_groups(students)
        return SnapshotCourse(
            id=f"{self.term_id}-class-{class_id}",
            name=get_label(self.classes[class_id]),
            subject=None,
            year_group=get_label(year_groups[0]),
            kind="class",
            default_grade_scale=choose_grade_scale(year_groups),
            teacher_ids=self.list_known_teacher_ids(self.classes[class_id].teacher_ids),
            student_ids=[str(student.id) for student in students],
            columns=[],
        )

    def build_subject_course(self, course_id: str, members: list[Member]) -> SnapshotCourse:
        # A course that is split between teachers can have one group for each.
        groups = [self.groups[member.enrollment.group_id] for member in members]
        teacher_ids = [teacher_id for group in groups for teacher_id in group.teacher_ids]
        year_groups = self.list_year_groups(member.student for member in members)
        group = groups[0]
        subject = self.subjects[group.subject_id]
        if group.course_type_id is None:
            name = f"{get_subject_name(subject)} {get_label(self.classes[group.owner_id])}"
        else:
            name = build_course_name(subject, [get_label(year_group) for year_group in year_groups], group.name)
            teacher_ids += [teacher.teacher_id for teacher in self.additional_teachers.get(group.owner_id, [])]
        column_keys = {key for member in members for key in index_cells(member.enrollment)}
        columns = {key: self.build_column(course_id, key) for key in sorted(column_keys, key=self.get_column_order)}
        return SnapshotCourse(
            id=course_id,
            name=name,
            subject=get_subject_name(subject),
            year_group=get_label(year_groups[0]),
            kind="class" if group.course_type_id is None else "course",
            default_grade_scale=choose_grade_scale(year_groups),
            teacher_ids=self.list_known_teacher_ids(teacher_ids),
            student_ids=[str(member.student.id) for member in members],
            columns=list(columns.values()),
            build_results=partial(build_member_results, members, columns),
            build_absences=partial(build_member_absences, members),
        )

    def build_column(self, course_id: str, key: ColumnKey) -> SnapshotColumn:
        column_type_id, occurrence = key
        column_type = self.column_types[column_type_id]
        weight = 1.0 if column_type.weight is None else max(column_type.weight, 0.0)
        return SnapshotColumn(
            id=f"{course_id}_{column_type_id}_{occurrence}",
            title=number_repeated_name(column_type.title or str(column_type.id), occurrence),
            relative_weight=0.0 if SUMMARY_TITLE_PATTERN.search(column_type.title) else weight,
        )

    def get_column_order(self, key: ColumnKey) -> tuple[int, ColumnKey]:
        column_type_id, _ = key
        return self.column_types[column_type_id].order or 0, key

    def list_year_groups(self, students: Iterable[ExportStudent]) -> list[ExportYearGroup]:
        year_groups = [self.year_groups[key] for key in {student.year_group_id for student in students}]
        return sorted(year_groups, key=lambda year_group: (year_group.order, year_group.id))

    def list_known_teacher_ids(self, teacher_ids: Iterable[int]) -> list[str]:
        return [str(teacher_id) for teacher_id in sorted(self.known_teacher_ids.intersection(teacher_ids))]


def build_member_results(members: list[Member], columns: dict[ColumnKey, SnapshotColumn]) -> dict[str, StudentResults]:
    return {
        str(student.id): build_results(
            enrollment, {columns[key].id: cell for key, cell in index_cells(enrollment).items()}
        )
        for student, enrollment in members
    }


def build_member_absences(members: list[Member]) -> dict[str, AbsenceFields]:
    return {str(student.id): build_subject_absences(enrollment) for student, enrollment in members}


def index_cells(enrollment: ExportEnrollment) -> dict[ColumnKey, ExportCell]:
    occurrence_counts: dict[int, int] = defaultdict(int)
    cells = {}
    for cell in sorted(enrollment.cells, key=lambda cell: cell.id):
        occurrence_counts[cell.column_type_id] += 1
        cells[cell.column_type_id, occurrence_counts[cell.column_type_id]] = cell
    return cells


def choose_grade_scale(year_groups: list[ExportYearGroup]) -> GradeScale:
    return "points0to15" if all(year_group.stage in POINTS_STAGES for year_group in year_groups) else "grades1to6"
