"""The demo students' photos, dates of birth and contacts."""

from base64 import b64encode
from datetime import date, timedelta
from random import Random

from pultino_dev.demo.portraits import draw_portrait
from pultino_dev.demo.roster import FIRST_NAMES
from pultino_dev.svws.school import SvwsSchool

PHOTO_PROBABILITY = 0.8
AGE_BEFORE_FIRST_YEAR_GROUP = 9
GUARDIAN_NAMES_BY_TYPE_ID = {1: ("Sabine", "Fatma", "Julia", "Marta"), 2: ("Thomas", "Murat", "Daniel", "Piotr")}
# The Bundesnetzagentur reserves 0171 3920000 to 0171 3920099 for fiction.
FICTIONAL_PHONE_PREFIX = "0171 39200"


def add_student_details(school: SvwsSchool, random: Random, today: date) -> None:
    for student in school.export["schueler"]:
        student_id = student["id"]
        age_in_days = 365 * (AGE_BEFORE_FIRST_YEAR_GROUP + student["jahrgangID"]) + random.randrange(365)
        details = {
            "id": student_id,
            "geburtsdatum": (today - timedelta(days=age_in_days)).isoformat(),
            "emailSchule": f"student{student_id}@lindenberg.example",
        }
        if random.random() < PHOTO_PROBABILITY:
            has_long_hair = FIRST_NAMES.index(student["vorname"]) % 2 == 0
            details["foto"] = b64encode(draw_portrait(random, has_long_hair)).decode()
        school.student_details.append(details)

        type_id = random.choice(list(GUARDIAN_NAMES_BY_TYPE_ID))
        school.guardians.append(
            {
                "id": student_id,
                "idSchueler": student_id,
                "idErzieherArt": type_id,
                "vorname": random.choice(GUARDIAN_NAMES_BY_TYPE_ID[type_id]),
                "name": student["nachname"],
                "email": f"family{student_id}@mail.example",
            }
        )
        school.phones.append(
            {
                "id": student_id,
                "idSchueler": student_id,
                "idTelefonArt": type_id,
                "telefonnummer": f"{FICTIONAL_PHONE_PREFIX}{student_id % 100:02}",
                "sortierung": 1,
                "istGesperrt": False,
            }
        )
