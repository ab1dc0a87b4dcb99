"""A small school for the SVWS stand-in, and a wrapper that observes and replaces the stand-in's responses."""

from pultino_dev.svws.export_builder import ExportBuilder
from pultino_dev.svws.school import SvwsSchool


class SchoolOffice:
    """The SVWS records of Mia Keller, who has one cell in Maths 9b. Anna Berg teaches it and is the class teacher."""

    def __init__(self):
        self.builder = ExportBuilder()
        self.school = SvwsSchool(self.builder.export)
        self.teacher = self.builder.add_teacher("BER", "Anna", "Berg", "berg@school.example")
        self.colleague = self.builder.add_teacher("VOG", "Jan", "Vogel")
        self.year_group = self.builder.add_year_group("9")
        self.school_class = self.builder.add_class("9b", self.year_group, [self.teacher])
        self.subject = self.builder.add_subject("M", "Maths")
        self.group = self.builder.add_class_group(self.school_class, self.subject, self.teacher)
        self.column_type = self.builder.add_column_type("Test 1")
        self.student = self.builder.add_student("Mia", "Keller", self.school_class)
        self.term_record = self.student["lernabschnitt"]
        self.enrollment = self.builder.add_enrollment(self.student, self.group, [self.column_type])
        self.cell = self.enrollment["teilleistungen"][0]

    def add_classmate(self, column_types):
        """Return the enrollment in Maths 9b of a new student with one cell for each of column_types."""
        classmate = self.builder.add_student("Noah", "Lang", self.school_class)
        return self.builder.add_enrollment(classmate, self.group, column_types)

    def add_course(self, name, teacher):
        """Add a Kurs in Maths with Mia as its only student, and return its group."""
        group = self.builder.add_course_group(name, self.subject, teacher)
        self.builder.add_enrollment(self.student, group, [self.column_type])
        return group

    def move_student_to_other_class(self):
        """Move Mia to 9c, whose Maths the colleague teaches. Her records keep their IDs, and a classmate stays."""
        self.add_classmate([self.column_type])
        other_class = self.builder.add_class("9c", self.year_group, [self.colleague])
        self.student["klasseID"] = other_class["id"]
        self.enrollment["lerngruppenID"] = self.builder.add_class_group(other_class, self.subject, self.colleague)["id"]

    def recreate_enrollment(self):
        """Replace Mia's record in Maths 9b with an empty one under new IDs."""
        self.student["leistungsdaten"].remove(self.enrollment)
        self.enrollment = self.builder.add_enrollment(self.student, self.group, [self.column_type])
        self.cell = self.enrollment["teilleistungen"][0]

    def get_term_totals(self):
        return self.term_record["fehlstundenGesamt"] or 0, self.term_record["fehlstundenGesamtUnentschuldigt"] or 0

    def get_subject_totals(self):
        return self.enrollment["fehlstundenFach"] or 0, self.enrollment["fehlstundenUnentschuldigtFach"] or 0


class RequestInterceptor:
    """ASGI middleware. responses replace the stand-in's, and callbacks run once before it. Both are keyed by route."""

    def __init__(self, app):
        self.app = app
        self.reset_backend(app.state.backend)

    def reset_backend(self, backend):
        self.app.state.backend = backend
        self.requested_routes = []
        self.responses = {}
        self.callbacks = {}

    async def __call__(self, scope, receive, send):
        if scope["type"] != "http":
            return
        route = "/".join(scope["path"].split("/")[3:]) or scope["path"]
        self.requested_routes.append(route)
        if route in self.callbacks:
            self.callbacks.pop(route)()
        await self.responses.get(route, self.app)(scope, receive, send)
