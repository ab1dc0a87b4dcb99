from typing import Annotated

from fastapi import APIRouter, Depends, Response

from pultino.admin.context import AdminContext
from pultino.admin.errors import FormError, RefusalError
from pultino.admin.forms import SwitchValue
from pultino.admin.i18n import translate_message as _
from pultino.admin.labels import get_half_label
from pultino.admin.queries.terms import select_terms_with_course_count
from pultino.admin.term_deletion import count_unique_values, delete_term
from pultino.photos.storage import delete_photo
from pultino.roster.models import Term
from pultino.schemas import Identifier

router = APIRouter(prefix="/terms")


def get_past_term(context: AdminContext, term_id: Identifier) -> Term:
    term = context.session.get_one(Term, term_id)
    if term.is_current:
        raise RefusalError(_("The current term is always offered and cannot be deleted."))
    return term


PastTerm = Annotated[Term, Depends(get_past_term)]


@router.get("")
def show_terms(context: AdminContext) -> Response:
    return context.render_page("terms", rows=context.session.execute(select_terms_with_course_count()).all())


@router.post("/{term_id}/offered")
def set_term_offered(context: AdminContext, term: PastTerm, is_on: SwitchValue) -> Response:
    term.is_offered = is_on
    return context.complete_action(
        "term_offered" if is_on else "term_withheld", "/terms", school_year=term.school_year, label=get_half_label(term)
    )


@router.get("/{term_id}/delete")
def confirm_deletion(context: AdminContext, term: PastTerm) -> Response:
    return context.render_page("term_delete", term=term, counts=count_unique_values(context.session, term.id))


@router.post("/{term_id}/delete")
def submit_deletion(context: AdminContext, term: PastTerm) -> Response:
    if str(context.form.get("school_year")).strip() != term.school_year:
        error = FormError({"school_year": _("This is not the term's school year.")})
        return confirm_deletion(context.with_error(error), term)
    for student_id in delete_term(context.session, term.id):
        context.background_tasks.add_task(delete_photo, context.settings.photo_directory, student_id)
    return context.complete_action("term_deleted", "/terms", school_year=term.school_year, label=get_half_label(term))
