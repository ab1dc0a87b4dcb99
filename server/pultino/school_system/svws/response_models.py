"""The fields that we read from the routes other than the export. Parsing drops all others, such as religion."""

from pydantic import BaseModel, Field

from pultino.school_system.svws.types import OptionalDate, Text

GENERAL_ACCOUNT_TYPE = 0
TEACHER_ACCOUNT_TYPE = 1


class SvwsAccount(BaseModel):
    username: str = Field(alias="name")
    account_type: int = Field(alias="typ")
    person_id: int | None = Field(None, alias="typID")


class SvwsTerm(BaseModel):
    id: int
    school_year: int = Field(alias="schuljahr")
    half: int = Field(alias="abschnitt")


class SvwsSchoolProfile(BaseModel):
    number: int = Field(alias="schulNr")
    name: Text = Field("", alias="bezeichnung1")
    terms: list[SvwsTerm] = Field(alias="abschnitte")


class SvwsTeacher(BaseModel):
    id: int
    short_code: Text = Field("", alias="kuerzel")
    first_name: Text = Field("", alias="vorname")
    last_name: Text = Field("", alias="nachname")
    is_active: bool = Field(alias="istAktiv")


class SvwsAdditionalTeacher(BaseModel):
    teacher_id: int = Field(alias="idLehrer")


class SvwsCourse(BaseModel):
    id: int
    additional_teachers: list[SvwsAdditionalTeacher] = Field(alias="weitereLehrer")


class SvwsStudentProfile(BaseModel):
    id: int
    photo_base64: Text = Field("", alias="foto")
    date_of_birth: OptionalDate = Field(None, alias="geburtsdatum")
    phone: Text = Field("", alias="telefon")
    mobile_phone: Text = Field("", alias="telefonMobil")
    private_email: Text = Field("", alias="emailPrivat")
    school_email: Text = Field("", alias="emailSchule")
    is_confidential: bool = Field(alias="keineAuskunftAnDritte")


class SvwsGuardian(BaseModel):
    student_id: int = Field(alias="idSchueler")
    type_id: int | None = Field(None, alias="idErzieherArt")
    first_name: Text = Field("", alias="vorname")
    last_name: Text = Field("", alias="name")
    email: Text = ""


class SvwsPhone(BaseModel):
    type_id: int | None = Field(None, alias="idTelefonArt")
    number: Text = Field("", alias="telefonnummer")
    order: int | None = Field(None, alias="sortierung")
    is_blocked: bool = Field(alias="istGesperrt")


class SvwsCatalogEntry(BaseModel):
    id: int
    label: Text = Field("", alias="bezeichnung")
