"""The requests of an administrator's browser, and readers for the pages."""

from bs4 import BeautifulSoup

from pultino.admin.accounts import create_administrator

ADMIN_USERNAME = "sommer"
ADMIN_PASSWORD = " correct horse battery "


def select_elements(response, selector):
    return BeautifulSoup(response.text, "html.parser").select(selector)


def get_element_text(element):
    return " ".join(element.get_text(" ").split())


def get_texts(response, selector):
    return [get_element_text(element) for element in select_elements(response, selector)]


def get_text(response, selector="main"):
    return " ".join(get_texts(response, selector))


def get_rows(response):
    """Return the cell texts of each row in the page's list."""
    rows = select_elements(response, "#results tbody tr")
    return [[get_element_text(cell) for cell in row.select("th, td")] for row in rows]


def get_row_titles(response):
    return [cells[0] for cells in get_rows(response)]


def get_field_errors(response):
    notes = select_elements(response, ".field-error")
    return {note["id"].removesuffix("-note"): get_element_text(note) for note in notes}


def get_field_value(response, name):
    return select_elements(response, f"input[name='{name}']")[0].get("value")


class AdminClient:
    """Paths are relative to /admin, and redirects are followed."""

    def __init__(self, client):
        self.client = client

    def sign_in(self, username=ADMIN_USERNAME, password=ADMIN_PASSWORD, **options):
        return self.client.post("/admin/login", data={"username": username, "password": password}, **options)

    def open_page(self, path, **query):
        return self.client.get(f"/admin{path}", params=query or None)

    def is_signed_in(self):
        return self.open_page("/account").url.path == "/admin/account"

    def get_csrf_token(self):
        return get_field_value(self.open_page("/account"), "csrf_token")

    def submit_form(self, path, files=None, **fields):
        return self.client.post(f"/admin{path}", data={"csrf_token": self.get_csrf_token(), **fields}, files=files)

    def submit_columns(self, path, fields_by_key):
        """Submit the column editor. A key is a column ID, or starts with "new-"."""
        form_fields = {}
        for position, (key, fields) in enumerate(fields_by_key.items(), 1):
            defaults = {"title": "Test 1", "weight_percent": 50, "position": position, "state": "shown"}
            form_fields.update({f"{name}-{key}": value for name, value in (defaults | fields).items()})
        return self.submit_form(path, row=list(fields_by_key), **form_fields)


def sign_in_new_administrator(client, session):
    create_administrator(session, ADMIN_USERNAME, ADMIN_PASSWORD, "Karin Sommer")
    session.commit()
    admin_client = AdminClient(client)
    admin_client.sign_in(follow_redirects=False)
    return admin_client
