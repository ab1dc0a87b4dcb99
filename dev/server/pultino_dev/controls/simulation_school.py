"""Writes the gzipped export of the fault simulation's school to standard output."""

import gzip
import json
import sys

from pultino.database import JsonObject
from pultino_dev.svws.export_builder import ExportBuilder


def build_simulation_export() -> JsonObject:
    """Two teachers share four grade cells, so that random edits often collide."""
    builder = ExportBuilder()
    teacher = builder.add_teacher("WEB", "Katrin", "Weber")
    co_teacher = builder.add_teacher("ROT", "Stefan", "Roth")
    school_class = builder.add_class("9b", builder.add_year_group("9"), [teacher])
    group = builder.add_class_group(school_class, builder.add_subject("M", "Maths"), teacher)
    group["idsLehrer"].append(co_teacher["id"])
    column_type = builder.add_column_type("Test 1")
    for first_name, last_name in (("Mia", "Keller"), ("Noah", "Lang")):
        builder.add_enrollment(builder.add_student(first_name, last_name, school_class), group, [column_type])
    return builder.export


if __name__ == "__main__":
    sys.stdout.buffer.write(gzip.compress(json.dumps(build_simulation_export()).encode()))
