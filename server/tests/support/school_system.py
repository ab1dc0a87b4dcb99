from pultino.integrations import Integrations
from pultino.school_system.protocol import Account

PASSWORD = " Correct horse "
GENERAL_USERNAME = "office"


class FakeSchoolSystem:
    """The sign-in part of SchoolSystem. A teacher's username is the teacher's ID, and every password is PASSWORD."""

    def verify_credentials(self, username, password):
        if password != PASSWORD:
            return None
        return Account(username, teacher_id=None if username == GENERAL_USERNAME else username)


def create_fake_integrations(job_queue):
    return Integrations(job_queue, open_school_system=lambda session, settings: FakeSchoolSystem())
