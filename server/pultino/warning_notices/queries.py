"""Warning notices as devices receive them."""

from pultino.roster.scope import match_enrollments
from pultino.sync.queries import select_versioned_records
from pultino.warning_notices.models import WarningNotice
from pultino.warning_notices.schemas import WarningSchema

SELECT_WARNINGS = (
    select_versioned_records(WarningNotice, WarningSchema.model_fields)
    .where(match_enrollments(WarningNotice))
    .order_by(WarningNotice.date, WarningNotice.id)
)
