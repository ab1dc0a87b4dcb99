"""Valid payloads in the JSON form of the HTTP API. Keyword arguments override any field."""


def build_absence_payload(course, student, **fields):
    defaults = {"date": "2026-11-03", "hours": 2, "excused": False, "note": ""}
    return {"courseId": course.id, "studentId": student.id} | defaults | fields


def build_warning_payload(course, student, **fields):
    defaults = {"grade": "5", "date": "2026-11-03", "reason": "Two failed tests"}
    return {"courseId": course.id, "studentId": student.id} | defaults | fields


def build_plan_payload(course, students=(), **fields):
    """Seat the students in one row, followed by one empty seat."""
    student_ids = [*(student.id for student in students), None]
    seats = [{"row": 0, "col": col, "active": True, "studentId": value} for col, value in enumerate(student_ids)]
    defaults = {"name": "Room 104", "rows": 1, "cols": len(seats), "seats": seats, "sharedFrom": None}
    return {"courseId": course.id} | defaults | fields
