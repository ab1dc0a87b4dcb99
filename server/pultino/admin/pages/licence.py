from datetime import date

from fastapi import APIRouter, Response
from pydantic import BaseModel

from pultino.admin.context import AdminContext
from pultino.admin.errors import FormError
from pultino.admin.forms import ShortText, parse_form
from pultino.school_system.connection import find_connection

router = APIRouter(prefix="/licence")


class LicenceForm(BaseModel):
    school_name: ShortText
    licence_number: ShortText
    valid_until: date


@router.get("")
def show_licence(context: AdminContext) -> Response:
    return context.render_page("licence", has_valid_licence=context.has_valid_licence)


@router.post("")
def save_licence(context: AdminContext) -> Response:
    try:
        licence = parse_form(LicenceForm, context.form)
    except FormError as error:
        return show_licence(context.with_error(error))
    school = context.school
    school.name = licence.school_name
    school.licence_number = licence.licence_number
    school.licence_valid_until = licence.valid_until
    is_first_set_up = context.has_valid_licence and find_connection(context.session) is None
    next_path = "/school-system" if is_first_set_up else "/licence"
    return context.complete_action("licence_saved", next_path, number=licence.licence_number)
