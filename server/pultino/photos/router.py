from typing import Annotated

from fastapi import APIRouter, Depends, Path, Response, status
from sqlalchemy import select

from pultino.auth.dependencies import CALLER_ERROR_CODES, AuthorizedCaller
from pultino.dependencies import AppSettings, DatabaseSession
from pultino.errors import ApiError, declare_errors
from pultino.photos.storage import read_photo
from pultino.roster.models import Student
from pultino.roster.scope import SELECT_VISIBLE_STUDENT_IDS
from pultino.schemas import Identifier
from pultino.school.models import School

JPEG_MEDIA_TYPE = "image/jpeg"

StudentIdParameter = Annotated[Identifier, Path(alias="id")]

router = APIRouter(tags=["roster"])


def is_photo_visible(student_id: StudentIdParameter, caller: AuthorizedCaller, session: DatabaseSession) -> bool:
    statement = select(Student.id).where(
        Student.id == student_id,
        Student.id.in_(SELECT_VISIBLE_STUDENT_IDS),
        Student.photo_version.is_not(None),
        ~Student.is_photo_withheld,
        select(School.exposes_photos).scalar_subquery(),
    )
    return session.scalar(statement, {"teacher_id": caller.teacher_id}) is not None


@router.get(
    "/students/{id}/photo",
    response_class=Response,
    responses={
        status.HTTP_200_OK: {"content": {JPEG_MEDIA_TYPE: {}}},
        **declare_errors(*CALLER_ERROR_CODES, "not_found"),
    },
)
async def get_student_photo(
    student_id: StudentIdParameter, is_visible: Annotated[bool, Depends(is_photo_visible)], settings: AppSettings
) -> Response:
    """A photo that is missing, not exposed or outside the caller's scope gets the same 404."""
    jpeg = await read_photo(settings.photo_directory, student_id) if is_visible else None
    if jpeg is None:
        raise ApiError("not_found", "no photo of this student is available to the teacher")
    return Response(jpeg, media_type=JPEG_MEDIA_TYPE)
