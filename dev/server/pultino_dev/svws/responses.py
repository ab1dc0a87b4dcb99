"""Bodies of the stand-in's read routes other than the ENM export."""

from pultino.database import JsonObject
from pultino_dev.svws.school import SvwsSchool, get_term_id

PHONE_TYPES = [{"id": 1, "bezeichnung": "Mother, mobile"}, {"id": 2, "bezeichnung": "Father, mobile"}]
GUARDIAN_TYPES = [{"id": 1, "bezeichnung": "Mother"}, {"id": 2, "bezeichnung": "Father"}]


def describe_school(school: SvwsSchool) -> JsonObject:
    current_year = school.export["schuljahr"]
    return {
        "schulNr": school.export["schulnummer"],
        "schulform": school.export["schulform"],
        "bezeichnung1": school.name,
        "idSchuljahresabschnitt": school.term_id,
        "schuleAbschnitte": {
            "anzahlAbschnitte": school.export["anzahlAbschnitte"],
            "abschnittBez": "Halbjahr",
            "bezAbschnitte": ["1. Halbjahr", "2. Halbjahr"],
        },
        "abschnitte": [
            {"id": get_term_id(year, half), "schuljahr": year, "abschnitt": half}
            for year in range(current_year - 2, current_year + 1)
            for half in (1, 2)
        ],
    }


def list_teachers(school: SvwsSchool) -> list[JsonObject]:
    return [
        {key: teacher[key] for key in ("id", "kuerzel", "nachname", "vorname")}
        | {"personTyp": "LEHRKRAFT", "istSichtbar": True, "istAktiv": teacher["id"] not in school.inactive_teacher_ids}
        for teacher in school.export["lehrer"]
    ]


def list_courses(school: SvwsSchool) -> list[JsonObject]:
    return [
        {
            "id": group["kID"],
            "idSchuljahresabschnitt": school.term_id,
            "kuerzel": group["bezeichnung"],
            "idFach": group["fachID"],
            "idJahrgaenge": [],
            "lehrer": group["idsLehrer"][0],
            "weitereLehrer": [entry for entry in school.additional_teachers if entry["idKurs"] == group["kID"]],
            "kursartAllg": group["kursartKuerzel"] or "",
            "schueler": [],
            "schienen": [],
        }
        for group in school.export["lerngruppen"]
        if group["kursartID"] is not None
    ]


def list_student_details(school: SvwsSchool, student_ids: set[int]) -> list[JsonObject]:
    details_by_student_id = {details["id"]: details for details in school.student_details}
    return [
        {
            "id": student["id"],
            "nachname": student["nachname"],
            "vorname": student["vorname"],
            "alleVornamen": student["vorname"],
            "keineAuskunftAnDritte": False,
            # Sensitive fields that the real route returns and the connector must drop.
            "religionID": 1,
            "hatMasernimpfnachweis": True,
        }
        | dict.fromkeys(("foto", "geburtsdatum", "telefon", "telefonMobil", "emailPrivat", "emailSchule"))
        | details_by_student_id.get(student["id"], {})
        for student in school.export["schueler"]
        if student["id"] in student_ids
    ]
