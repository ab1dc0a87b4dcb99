from tests.support.builders import create_teacher, update_row


def list_teachers(device_client):
    return device_client.send_request("GET", "/teachers").json()


def test_directory_has_the_public_fields_of_active_colleagues(device_client, session, colleague):
    update_row(session, colleague, email="vogel@school.example")
    create_teacher(session, is_active=False)

    assert list_teachers(device_client) == [{"id": colleague.id, "shortCode": "VOG", "displayName": "Jan Vogel"}]


def test_directory_is_sorted_as_displayed(device_client, session):
    for display_name in ("Zoe Adler", "Özlem Kaya", "Dirk Zander"):
        create_teacher(session, display_name=display_name)

    names = [teacher["displayName"] for teacher in list_teachers(device_client)]

    assert names == ["Dirk Zander", "Özlem Kaya", "Zoe Adler"]
