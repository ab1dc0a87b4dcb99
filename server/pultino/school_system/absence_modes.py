"""Whether a stage's absences go to the school system's totals per subject or per term."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from pultino.school_system.models import AbsenceMode, AbsenceModeSetting
from pultino.school_system.snapshot import Stage

DEFAULT_ABSENCE_MODES: dict[Stage, AbsenceMode] = {
    "primary": "per_term",
    "lower_secondary": "per_term",
    "upper_secondary": "per_subject",
}


def get_absence_modes(session: Session) -> dict[Stage, AbsenceMode]:
    stored_modes = {setting.stage: setting.mode for setting in session.scalars(select(AbsenceModeSetting))}
    return DEFAULT_ABSENCE_MODES | stored_modes


def save_absence_mode(session: Session, stage: Stage, mode: AbsenceMode) -> None:
    session.merge(AbsenceModeSetting(stage=stage, mode=mode))
