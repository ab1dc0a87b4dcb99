from anyio import from_thread
from fastapi import APIRouter, HTTPException, Response
from sqlalchemy import delete
from starlette.datastructures import FormData, UploadFile

from pultino.admin.context import AdminContext, RequestContext
from pultino.admin.errors import FormError
from pultino.admin.formatting import format_student
from pultino.admin.forms import SwitchValue
from pultino.admin.i18n import translate_message as _
from pultino.admin.labels import PHOTO_ERRORS
from pultino.admin.listing import ListFilters
from pultino.admin.models import ActionKind
from pultino.admin.pages.students import RequestedStudent, show_student
from pultino.photos.images import MAX_PHOTO_BYTES, InvalidPhotoError, normalize_photo
from pultino.photos.storage import delete_photo, read_photo, store_photo
from pultino.roster.models import Student
from pultino.school_system.models import StudentDetailsState

# Above the photo limit, so that a somewhat larger file gets its message at the field.
MAX_UPLOAD_BYTES = 2 * MAX_PHOTO_BYTES

router = APIRouter(prefix="/students/{student_id}/photo")


def read_uploaded_photo(form: FormData) -> bytes:
    upload = form.get("photo")
    try:
        return normalize_photo(upload.file.read() if isinstance(upload, UploadFile) else b"")
    except InvalidPhotoError as error:
        raise FormError({"photo": _(PHOTO_ERRORS[error.code])}) from error


def lock_student(context: RequestContext, student: Student) -> None:
    """The exchange takes the same lock before it replaces the photo file."""
    context.session.refresh(student, with_for_update={"key_share": True})


def complete_photo_action(context: RequestContext, kind: ActionKind, student: Student) -> Response:
    return context.complete_action(
        kind, f"/students/{student.id}", student=format_student(student), student_id=student.id
    )


@router.get("")
def get_photo(context: AdminContext, student: RequestedStudent) -> Response:
    photo = from_thread.run(read_photo, context.settings.photo_directory, student.id)
    if photo is None:
        raise HTTPException(404)
    return Response(photo, media_type="image/jpeg")


@router.post("", max_body_size=MAX_UPLOAD_BYTES)
def upload_photo(context: AdminContext, student: RequestedStudent) -> Response:
    try:
        photo = read_uploaded_photo(context.form)
    except FormError as error:
        return show_student(context.with_error(error), student, ListFilters())
    lock_student(context, student)
    student.photo_version = from_thread.run(store_photo, context.settings.photo_directory, student.id, photo)
    student.photo_source = "administrator"
    return complete_photo_action(context, "photo_uploaded", student)


@router.post("/remove")
def remove_photo(context: AdminContext, student: RequestedStudent) -> Response:
    lock_student(context, student)
    student.photo_version = student.photo_source = None
    from_thread.run(delete_photo, context.settings.photo_directory, student.id)
    # Without this row, the next exchange reads the school system's photo again.
    context.session.execute(delete(StudentDetailsState).where(StudentDetailsState.student_id == student.id))
    context.enqueue_job("reconcile_school_system")
    return complete_photo_action(context, "photo_removed", student)


@router.post("/withheld")
def set_photo_withheld(context: AdminContext, student: RequestedStudent, is_on: SwitchValue) -> Response:
    student.is_photo_withheld = is_on
    return complete_photo_action(context, "photo_withheld" if is_on else "photo_released", student)
