"""A field's revision is its SVWS timestamp in milliseconds since the epoch."""

from datetime import UTC, datetime, timedelta
from typing import Annotated
from zoneinfo import ZoneInfo

from pydantic import PlainValidator

SVWS_TIME_ZONE = ZoneInfo("Europe/Berlin")
EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MILLISECOND = timedelta(milliseconds=1)
# The revision of a field without a timestamp. It is earlier than any edit.
INITIAL_REVISION = (datetime(2000, 1, 1, tzinfo=UTC) - EPOCH) // MILLISECOND


def parse_revision(timestamp: object) -> int:
    if timestamp is None:
        return INITIAL_REVISION
    parsed = datetime.fromisoformat(str(timestamp))
    local_time = datetime.combine(parsed, parsed.time(), SVWS_TIME_ZONE)
    # Timestamps have no offset. In the hour that repeats in autumn, one millisecond later could be read as an
    # hour earlier, and SVWS would skip every write. The hour's last millisecond makes the next revision 03:00.
    if local_time.hour == 2 and local_time.dst() and not local_time.replace(fold=1).dst():
        local_time = local_time.replace(minute=59, second=59, microsecond=999_000, fold=1)
    return (local_time - EPOCH) // MILLISECOND


def format_revision(revision: int) -> str:
    local_time = (EPOCH + revision * MILLISECOND).astimezone(SVWS_TIME_ZONE)
    return local_time.replace(tzinfo=None).isoformat(" ", "milliseconds")


Revision = Annotated[int, PlainValidator(parse_revision)]
