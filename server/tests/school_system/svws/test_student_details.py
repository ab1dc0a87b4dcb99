import pytest

from pultino.school.schemas import ExposureSchema


@pytest.fixture(autouse=True)
def profile(office):
    student_id = office.student["id"]
    office.school.student_details = [{"id": student_id, "telefon": "0211 1", "emailSchule": "mia@school.example"}]
    office.school.phones = [
        {"idSchueler": student_id, "idTelefonArt": 1, "telefonnummer": "0170 2", "istGesperrt": False},
        {"idSchueler": student_id, "idTelefonArt": 2, "telefonnummer": "0170 3", "istGesperrt": True},
    ]
    office.school.guardians = [
        {"idSchueler": student_id, "idErzieherArt": 1, "vorname": "Eva", "name": "Keller", "email": "eva@home.example"}
    ]
    return office.school.student_details[0]


def fetch_contacts(connector, *switches):
    exposure = ExposureSchema(**{name: name in switches for name in ExposureSchema.model_fields})
    [details] = connector.fetch_student_details(["1", "404"], exposure)
    return [(contact.kind, contact.label, contact.value) for contact in details.contacts]


def test_phones_are_labelled_and_blocked_numbers_are_omitted(connector):
    assert fetch_contacts(connector, "phone") == [("phone", "", "0211 1"), ("phone", "Mother, mobile", "0170 2")]


def test_guardians_email_needs_both_switches(connector):
    assert fetch_contacts(connector, "email") == [("email", "", "mia@school.example")]
    assert fetch_contacts(connector, "guardian") == [("guardian", "Mother", "Eva Keller")]
    assert ("email", "Mother", "eva@home.example") in fetch_contacts(connector, "email", "guardian")


def test_confidential_student_has_no_contacts(connector, profile):
    profile["keineAuskunftAnDritte"] = True

    assert fetch_contacts(connector, "phone", "email", "guardian") == []


def test_contact_routes_are_not_called_for_photos(connector, interceptor):
    fetch_contacts(connector, "photos")

    assert interceptor.requested_routes == ["schueler/stammdaten"]
