"""The fields that we read from an ENM v2 export. Parsing drops all others, such as teachers' password hashes."""

from collections.abc import Iterator
from dataclasses import dataclass
from itertools import starmap
from typing import Annotated

import pydantic
from pydantic import BaseModel, Field, ValidateAs
from pydantic_core import from_json, to_json

from pultino.school_system.svws.revisions import INITIAL_REVISION, Revision
from pultino.school_system.svws.types import GradeCode, OptionalDate, Text


class ExportYearGroup(BaseModel):
    id: int
    code: Text = Field("", alias="kuerzel")
    display_code: Text = Field("", alias="kuerzelAnzeige")
    stage: Text = Field("", alias="stufe")
    order: int = Field(0, alias="sortierung")


class ExportClass(BaseModel):
    id: int
    code: Text = Field("", alias="kuerzel")
    display_code: Text = Field("", alias="kuerzelAnzeige")
    teacher_ids: list[int] = Field(alias="klassenlehrer")


class ExportTeacher(BaseModel):
    id: int
    email: Text = Field("", alias="eMailDienstlich")


class ExportSubject(BaseModel):
    id: int
    code: Text = Field("", alias="kuerzel")
    display_code: Text = Field("", alias="kuerzelAnzeige")
    name: Text = Field("", alias="bezeichnung")


class ExportColumnType(BaseModel):
    id: int
    title: Text = Field("", alias="bezeichnung")
    order: int | None = Field(None, alias="sortierung")
    weight: float | None = Field(None, alias="gewichtung")


class ExportGroup(BaseModel):
    """id differs between exports. owner_id is a class ID when course_type_id is null, and a Kurs ID otherwise."""

    id: int
    owner_id: int = Field(alias="kID")
    subject_id: int = Field(alias="fachID")
    course_type_id: int | None = Field(None, alias="kursartID")
    name: Text = Field("", alias="bezeichnung")
    teacher_ids: list[int] = Field(alias="idsLehrer")


@dataclass(slots=True)
class ExportCell:
    id: int
    column_type_id: Annotated[int, Field(alias="artID")]
    grade: Annotated[GradeCode, Field(alias="note")] = None
    grade_revision: Annotated[Revision, Field(alias="tsNote")] = INITIAL_REVISION


class PackedCells:
    """An export has hundreds of thousands of cells, and as JSON arrays they need a quarter of the memory of objects."""

    __slots__ = ("content",)

    def __init__(self, cells: list[ExportCell]) -> None:
        self.content = to_json([(cell.id, cell.column_type_id, cell.grade, cell.grade_revision) for cell in cells])

    def __iter__(self) -> Iterator[ExportCell]:
        return starmap(ExportCell, from_json(self.content))


# A class with slots needs a fraction of a model's memory.
@pydantic.dataclasses.dataclass(slots=True, kw_only=True)
class ExportEnrollment:
    id: int
    group_id: int = Field(alias="lerngruppenID")
    grade: GradeCode = Field(None, alias="note")
    grade_revision: Revision = Field(INITIAL_REVISION, alias="tsNote")
    hours: int | None = Field(None, alias="fehlstundenFach")
    hours_revision: Revision = Field(INITIAL_REVISION, alias="tsFehlstundenFach")
    unexcused_hours: int | None = Field(None, alias="fehlstundenUnentschuldigtFach")
    unexcused_hours_revision: Revision = Field(INITIAL_REVISION, alias="tsFehlstundenUnentschuldigtFach")
    is_warned: bool | None = Field(None, alias="istGemahnt")
    warning_revision: Revision = Field(INITIAL_REVISION, alias="tsIstGemahnt")
    warning_issued_on: OptionalDate = Field(None, alias="mahndatum")
    cells: Annotated[PackedCells, ValidateAs(list[ExportCell], PackedCells)] = Field(alias="teilleistungen")


class ExportTermRecord(BaseModel):
    id: int
    hours: int | None = Field(None, alias="fehlstundenGesamt")
    hours_revision: Revision = Field(INITIAL_REVISION, alias="tsFehlstundenGesamt")
    unexcused_hours: int | None = Field(None, alias="fehlstundenGesamtUnentschuldigt")
    unexcused_hours_revision: Revision = Field(INITIAL_REVISION, alias="tsFehlstundenGesamtUnentschuldigt")


class ExportStudent(BaseModel):
    id: int
    first_name: Text = Field("", alias="vorname")
    last_name: Text = Field("", alias="nachname")
    class_id: int = Field(alias="klasseID")
    year_group_id: int = Field(alias="jahrgangID")
    term_record: ExportTermRecord = Field(alias="lernabschnitt")
    enrollments: list[ExportEnrollment] = Field(alias="leistungsdaten")
    # An import must repeat the remarks exactly as read. They are never stored or logged.
    remarks: dict[str, object] = Field(alias="bemerkungen", repr=False)


class Export(BaseModel):
    school_year: int = Field(alias="schuljahr")
    half: int = Field(alias="aktuellerAbschnitt")
    term_count: int = Field(alias="anzahlAbschnitte")
    year_groups: list[ExportYearGroup] = Field(alias="jahrgaenge")
    classes: list[ExportClass] = Field(alias="klassen")
    teachers: list[ExportTeacher] = Field(alias="lehrer")
    subjects: list[ExportSubject] = Field(alias="faecher")
    column_types: list[ExportColumnType] = Field(alias="teilleistungsarten")
    groups: list[ExportGroup] = Field(alias="lerngruppen")
    students: list[ExportStudent] = Field(alias="schueler")
