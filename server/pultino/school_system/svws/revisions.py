"""A field's revision is its SVWS timestamp as a number of milliseconds."""

from datetime import datetime, timedelta
from typing import Annotated
from zoneinfo import ZoneInfo

from pydantic import PlainValidator

SVWS_TIME_ZONE = ZoneInfo("Europe/Berlin")
MILLISECOND = timedelta(milliseconds=1)
# A field without a timestamp has INITIAL_REVISION. Its time is earlier than any edit.
INITIAL_REVISION = 0
INITIAL_TIME = datetime.fromisoformat("2000-01-01 00:00:00")


def parse_revision(timestamp: object) -> int:
    if timestamp is None:
        return INITIAL_REVISION
    local_time = datetime.fromisoformat(str(timestamp))
    if local_time.tzinfo is not None:
        raise ValueError("timestamp must be a local time without an offset")
    # In the hour that repeats in autumn, SVWS could read one millisecond later as an hour earlier, and would then
    # skip every write. With that hour's last millisecond as the revision, the next one is the unambiguous 03:00.
    if local_time.hour == 2 and is_repeated_time(local_time):
        local_time = local_time.replace(minute=59, second=59, microsecond=999_000)
    return (local_time - INITIAL_TIME) // MILLISECOND


def format_revision(revision: int) -> str:
    return (INITIAL_TIME + revision * MILLISECOND).isoformat(" ", "milliseconds")


def is_repeated_time(local_time: datetime) -> bool:
    return bool(SVWS_TIME_ZONE.dst(local_time)) and not SVWS_TIME_ZONE.dst(local_time.replace(fold=1))


Revision = Annotated[int, PlainValidator(parse_revision)]
