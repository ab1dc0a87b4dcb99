"""The writable records of an ENM export, and their per-field timestamps."""

from collections.abc import Iterator
from datetime import datetime, timedelta
from typing import Literal
from zoneinfo import ZoneInfo

from pultino.database import JsonObject

SVWS_TIME_ZONE = ZoneInfo("Europe/Berlin")

RecordKind = Literal["lernabschnitt", "leistung", "teilleistung"]

WRITABLE_FIELDS: dict[RecordKind, tuple[str, ...]] = {
    "lernabschnitt": ("fehlstundenGesamt", "fehlstundenGesamtUnentschuldigt"),
    "leistung": (
        "note",
        "noteQuartal",
        "fehlstundenFach",
        "fehlstundenUnentschuldigtFach",
        "istGemahnt",
        "fachbezogeneBemerkungen",
    ),
    "teilleistung": ("note", "datum", "bemerkung", "artID"),
}
REMARK_FIELDS = (
    "ASV",
    "AUE",
    "ZB",
    "LELS",
    "schulformEmpf",
    "foerderbemerkungen",
    "individuelleVersetzungsbemerkungen",
)


def get_timestamp_field(field: str) -> str:
    return f"ts{field[0].upper()}{field[1:]}"


def parse_timestamp(text: str) -> datetime:
    """Raise ValueError for any form that SVWS refuses: a T, an offset, or more than three fractional digits."""
    seconds, _, fraction = text.partition(".")
    if len(fraction) > 3:
        raise ValueError(f"timestamp {text!r} has more than 3 fractional digits")
    timestamp = datetime.strptime(seconds, "%Y-%m-%d %H:%M:%S").replace(tzinfo=SVWS_TIME_ZONE)
    return timestamp + timedelta(milliseconds=int(fraction.ljust(3, "0")))


def format_timestamp(timestamp: datetime) -> str:
    return timestamp.astimezone(SVWS_TIME_ZONE).replace(tzinfo=None).isoformat(sep=" ", timespec="milliseconds")


def iterate_records(students: list[JsonObject]) -> Iterator[tuple[RecordKind, JsonObject]]:
    for student in students:
        yield "lernabschnitt", student["lernabschnitt"]
        for enrollment in student.get("leistungsdaten", []):
            yield "leistung", enrollment
            for cell in enrollment.get("teilleistungen", []):
                yield "teilleistung", cell
