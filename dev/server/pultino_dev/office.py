"""The school office's command: reads and changes grades in the running SVWS stand-in."""

import json
import ssl
from pathlib import Path
from typing import Annotated, Literal

import httpx2
import typer

from pultino.database import JsonObject
from pultino_dev.server_description import DESCRIPTION_FILE_NAME
from pultino_dev.svws.export_builder import GRADE_CODES, SPECIAL_CODES
from pultino_dev.svws.school import SCHEMA_NAME, TECHNICAL_PASSWORD, TECHNICAL_USERNAME

office_cli = typer.Typer(help="Read and change grades in the running SVWS stand-in.", no_args_is_help=True)


@office_cli.callback()
def connect_to_stand_in(context: typer.Context, data_directory: Annotated[Path, typer.Option()]) -> None:
    description_path = data_directory / DESCRIPTION_FILE_NAME
    if not description_path.exists():
        raise SystemExit("The SVWS stand-in is not running. Start it with `npm run dev`.")
    description = json.loads(description_path.read_bytes())
    context.obj = httpx2.Client(
        base_url=f"{description['svwsUrl']}/db/{SCHEMA_NAME}",
        auth=(TECHNICAL_USERNAME, TECHNICAL_PASSWORD),
        verify=ssl.create_default_context(cafile=description["caCertificatePath"]),
    )


@office_cli.command("show")
def show_student_grades(context: typer.Context, student_name: str) -> None:
    """List the grades, with their record IDs, of each student whose name contains STUDENT_NAME."""
    export = context.obj.get("/enm/v2/alle").raise_for_status().json()
    students = [student for student in export["schueler"] if student_name.casefold() in get_name(student).casefold()]
    if not students:
        raise SystemExit(f"No student's name contains {student_name!r}.")
    group_names = {group["id"]: group["bezeichnung"] for group in export["lerngruppen"]}
    column_titles = {column_type["id"]: column_type["bezeichnung"] for column_type in export["teilleistungsarten"]}
    for student in students:
        print(f"{get_name(student)}: {student['lernabschnitt']['fehlstundenGesamt'] or 0} absence hours in the term")
        for enrollment in student["leistungsdaten"]:
            print_grade("report", enrollment, group_names[enrollment["lerngruppenID"]])
            for cell in enrollment["teilleistungen"]:
                print_grade("partial", cell, f"  {column_titles[cell['artID']]}")


@office_cli.command("set")
def set_grade(
    context: typer.Context,
    grade_kind: Literal["report", "partial"],
    record_id: int,
    value: Annotated[str | None, typer.Argument()] = None,
) -> None:
    """Change a grade, or clear it if VALUE is omitted."""
    if value is not None and value not in GRADE_CODES + SPECIAL_CODES:
        raise SystemExit(f"value {value!r} is not one of {', '.join(GRADE_CODES + SPECIAL_CODES)}")
    record_kind = "leistung" if grade_kind == "report" else "teilleistung"
    response = context.obj.post(f"/office/{record_kind}/{record_id}/note", json={"value": value})
    if response.is_error:
        raise SystemExit(response.text)


def get_name(student: JsonObject) -> str:
    return f"{student['vorname']} {student['nachname']}"


def print_grade(grade_kind: str, record: JsonObject, title: str) -> None:
    print(f"  {grade_kind:<7} {record['id']:>9}  {title:<20} {record['note'] or '-'}")
