"""The text of codes that the database stores. Templates translate it with _()."""

from typing import Literal

from pultino.admin.i18n import mark_message
from pultino.devices.models import DeviceStatus
from pultino.errors import ErrorCode
from pultino.photos.images import PhotoErrorCode
from pultino.roster.models import GradeScale, Term
from pultino.sync.models import ChangeStatus, Entity, RejectionCode

ExposureField = Literal["photos", "date_of_birth", "phone", "email", "guardian"]

DEVICE_STATUSES: dict[DeviceStatus, str] = {
    "pending": mark_message("Pending"),
    "approved": mark_message("Approved"),
    "revoked": mark_message("Revoked"),
}

EXPOSURE_FIELDS: dict[ExposureField, str] = {
    "photos": mark_message("Photos"),
    "date_of_birth": mark_message("Date of birth"),
    "phone": mark_message("Phone"),
    "email": mark_message("Email"),
    "guardian": mark_message("Guardian"),
}

GRADE_SCALES: dict[GradeScale, str] = {
    "grades1to6": mark_message("Grades 1–6"),
    "points0to15": mark_message("Points 0–15"),
}

ENTITIES: dict[Entity, str] = {
    "partialGrade": mark_message("Partial grade"),
    "reportGrade": mark_message("Report grade"),
    "absence": mark_message("Absence"),
    "warning": mark_message("Warning"),
    "seatingPlan": mark_message("Seating plan"),
    "planShare": mark_message("Answer to a shared plan"),
    "lateConflict": mark_message("Resolved conflict"),
}

CHANGE_STATUSES: dict[ChangeStatus, str] = {
    "applied": mark_message("Applied"),
    "conflict": mark_message("Conflict"),
    "rejected": mark_message("Rejected"),
}

REJECTIONS: dict[RejectionCode, str] = {
    "term_locked": mark_message("Term locked"),
    "out_of_scope": mark_message("No access"),
    "invalid_grade": mark_message("Grade not on the scale"),
    "invalid_value": mark_message("Invalid entry"),
    "warning_read_only": mark_message("Warning already synced"),
    "plan_limit_reached": mark_message("Too many seating plans"),
}

SIGN_IN_REFUSALS: dict[ErrorCode, str] = {
    "invalid_credentials": mark_message("Wrong username or password"),
    "device_pending": mark_message("Device not approved yet"),
    "device_revoked": mark_message("Device revoked"),
    "teacher_inactive": mark_message("Teacher inactive"),
    "account_not_mapped": mark_message("Account not linked to a teacher"),
    "too_many_attempts": mark_message("Too many attempts"),
    "school_system_unavailable": mark_message("School system not available"),
}

PHOTO_ERRORS: dict[PhotoErrorCode, str] = {
    "file_too_large": mark_message("The file is larger than 10 MB."),
    "too_many_pixels": mark_message("The image has more than 40 megapixels."),
    "not_an_image": mark_message("This file is not an image. Choose a JPEG, PNG or WebP file."),
}


def get_half_label(term: Term) -> str:
    return mark_message("1st half") if term.half == 1 else mark_message("2nd half")
