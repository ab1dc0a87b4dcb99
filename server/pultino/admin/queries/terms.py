from collections.abc import Sequence

from sqlalchemy import Select, func, select, tuple_
from sqlalchemy.orm import Session

from pultino.roster.models import Course, Term

NEWEST_FIRST = (Term.school_year.desc(), Term.half.desc())


def list_terms(session: Session) -> Sequence[Term]:
    return session.scalars(select(Term).order_by(*NEWEST_FIRST)).all()


def resolve_term_id(session: Session, term_id: str) -> str:
    """Return term_id, or the current term's ID if it is empty. Without any term the result is empty."""
    default_term_id = select(Term.id).order_by(Term.is_current.desc(), *NEWEST_FIRST).limit(1)
    return term_id or session.scalar(default_term_id) or ""


def find_previous_term(session: Session, term_id: str) -> Term | None:
    term = session.get(Term, term_id)
    if term is None:
        return None
    is_earlier = tuple_(Term.school_year, Term.half) < (term.school_year, term.half)
    return session.scalar(select(Term).where(is_earlier).order_by(*NEWEST_FIRST).limit(1))


def select_terms_with_course_count() -> Select[Term, int]:
    course_count = select(func.count()).where(Course.term_id == Term.id, Course.is_active).scalar_subquery()
    return select(Term, course_count).order_by(*NEWEST_FIRST)
