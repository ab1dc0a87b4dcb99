from fastapi import APIRouter, Response

from pultino.admin.context import AdminContext
from pultino.admin.forms import SwitchValue
from pultino.admin.labels import EXPOSURE_FIELDS, ExposureField
from pultino.school.service import get_exposure

router = APIRouter(prefix="/exposure")


@router.get("")
def show_exposure(context: AdminContext) -> Response:
    return context.render_page("exposure", exposure=get_exposure(context.school))


@router.post("/{field_name}")
def set_exposure(context: AdminContext, field_name: ExposureField, is_on: SwitchValue) -> Response:
    setattr(context.school, f"exposes_{field_name}", is_on)
    # The exchange reads only what is exposed.
    context.enqueue_job("reconcile_school_system")
    return context.complete_action(
        "exposure_enabled" if is_on else "exposure_disabled", "/exposure", label=EXPOSURE_FIELDS[field_name]
    )
