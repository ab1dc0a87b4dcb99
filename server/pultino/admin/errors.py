"""Errors of the pages. Their messages are translated, because the administrator reads them."""


class LoginRequiredError(Exception):
    """The request has no valid session."""


class RefusalError(Exception):
    """The request is refused as a whole. An error page shows the message, and the transaction is rolled back."""

    def __init__(self, message: str, status_code: int = 409) -> None:
        super().__init__(message)
        self.message = message
        self.status_code = status_code


class FormError(Exception):
    """Fields are invalid. The route shows its form again with each message at its field."""

    def __init__(self, message_by_field: dict[str, str]) -> None:
        super().__init__(f"invalid fields: {', '.join(message_by_field)}")
        self.message_by_field = message_by_field
