from tests.support.builders import create_class_teacher_course, create_course, create_student, update_row, update_school


def test_students_are_sorted_by_last_name_in_dictionary_order(device_client, session, term, teacher):
    students = [create_student(session, last_name=name) for name in ("Zander", "Özdemir", "de Vries")]
    create_course(session, term, [teacher], students)

    names = [student["lastName"] for student in device_client.download_term()["students"]]

    assert names == ["de Vries", "Özdemir", "Zander"]


def test_student_in_two_courses_is_downloaded_once(device_client, session, term, teacher, course, student):
    create_course(session, term, [teacher], [student])

    download = device_client.download_term()

    assert (len(download["students"]), len(download["enrollments"])) == (1, 2)


def test_class_teacher_gets_a_student_without_a_subject(device_client, session, term, teacher, student):
    class_course = create_class_teacher_course(session, term, [teacher], [student])

    assert device_client.download_term()["enrollments"] == [{"courseId": class_course.id, "studentId": student.id}]


def test_exposed_field_without_a_value_is_absent(device_client, session, course):
    update_school(session, exposes_photos=True, exposes_date_of_birth=True, exposes_phone=True)

    assert set(device_client.download_term()["students"][0]) == {"id", "firstName", "lastName", "classLabel"}


def test_contacts_of_the_exposed_kinds_keep_their_order(device_client, session, course, student):
    guardian, phone, email = ({"kind": kind, "label": "", "value": 'Ö"'} for kind in ("guardian", "phone", "email"))
    update_row(session, student, contacts=[guardian, phone, email])
    update_school(session, exposes_email=True, exposes_guardian=True)

    assert device_client.download_term()["students"][0]["contacts"] == [guardian, email]
