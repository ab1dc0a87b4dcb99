"""Plausible grades for the demo school."""

from random import Random

from pultino_dev.svws.export_builder import GRADE_CODES
from pultino_dev.svws.school import SvwsSchool

# The other columns of the current term stay empty, ready for a first grade.
FILLED_COLUMN_TITLES = ("Test 1", "Oral", "Quiz")
FILLED_CELL_PROBABILITY = 0.96
EARLY_REPORT_GRADE_PROBABILITY = 0.25


def draw_grade(random: Random, student_id: int) -> str:
    # Seeding with student_id gives a student the same level in every subject and term.
    mean_points = Random(student_id).gauss(9, 2.6)
    return GRADE_CODES[max(0, min(15, round(random.gauss(mean_points, 1.8))))]


def fill_grades(school: SvwsSchool, random: Random, is_term_finished: bool) -> None:
    titles = {column_type["id"]: column_type["bezeichnung"] for column_type in school.export["teilleistungsarten"]}
    for student in school.export["schueler"]:
        for enrollment in student["leistungsdaten"]:
            if is_term_finished or random.random() < EARLY_REPORT_GRADE_PROBABILITY:
                enrollment["note"] = draw_grade(random, student["id"])
            for cell in enrollment["teilleistungen"]:
                is_due = is_term_finished or titles[cell["artID"]] in FILLED_COLUMN_TITLES
                if is_due and random.random() < FILLED_CELL_PROBABILITY:
                    cell["note"] = draw_grade(random, student["id"])
