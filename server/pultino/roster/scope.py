"""What a teacher may read and write. Every query of the device API starts from one of these statements."""

from sqlalchemy import Select, func, select

from pultino.roster.models import Course, CourseAssignment, Enrollment, Student, Term

HAS_ACCESS = func.coalesce(CourseAssignment.access_override, CourseAssignment.is_imported)
IS_CLASS_TEACHER_COURSE = Course.subject.is_(None)


def select_assigned_courses(teacher_id: str) -> Select[Course]:
    """Select the active courses of the offered terms that the teacher may read and write."""
    return (
        select(Course)
        .join(CourseAssignment, CourseAssignment.course_id == Course.id)
        .join(Term, Term.id == Course.term_id)
        .where(CourseAssignment.teacher_id == teacher_id, HAS_ACCESS, Course.is_active, Term.is_offered)
        .correlate(None)
    )


def select_visible_student_ids(teacher_id: str) -> Select[str]:
    """Select the student ID of each active enrollment in the teacher's courses. Callers may filter by Course."""
    return (
        select_assigned_courses(teacher_id)
        .join(Enrollment, Enrollment.course_id == Course.id)
        .join(Student, Student.id == Enrollment.student_id)
        .where(Enrollment.is_active, Student.is_active)
        .with_only_columns(Enrollment.student_id)
    )
