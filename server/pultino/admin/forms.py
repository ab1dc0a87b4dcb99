"""Field types, and validation with messages that an administrator understands."""

from collections.abc import Mapping
from typing import Annotated, TypeVar

from fastapi import Form
from pydantic import BaseModel, StringConstraints, ValidationError
from pydantic_core import ErrorDetails

from pultino.admin.errors import FormError
from pultino.admin.i18n import mark_message, translate_message
from pultino.schemas import StorableText

FormModel = TypeVar("FormModel", bound=BaseModel)

TrimmedText = Annotated[StorableText, StringConstraints(strip_whitespace=True)]
ShortText = Annotated[TrimmedText, StringConstraints(max_length=200)]
# A switch submits its new state, not a toggle, so that a repeated request changes nothing.
SwitchValue = Annotated[bool, Form()]

INVALID_VALUE_MESSAGE = mark_message("This value is not valid.")
MESSAGE_BY_ERROR_TYPE = {
    "missing": mark_message("Fill in this field."),
    "string_too_short": mark_message("Use at least %(min_length)s characters."),
    "string_too_long": mark_message("Use at most %(max_length)s characters."),
    "string_pattern_mismatch": mark_message("This contains a character that is not allowed."),
    "int_parsing": mark_message("Enter a whole number."),
    "greater_than_equal": mark_message("Enter %(ge)s or more."),
    "less_than_equal": mark_message("Enter %(le)s or less."),
    "date_from_datetime_parsing": mark_message("Enter a valid date."),
    "literal_error": mark_message("Choose one of the options."),
    "address_invalid": mark_message("Enter an address such as https://svws.school.example:8443."),
    "https_required": mark_message("Use https://. Over http://, passwords and grades would travel unencrypted."),
    "certificate_required": mark_message("Paste the certificate that should be trusted."),
    "certificate_invalid": mark_message("This is not a certificate in PEM format."),
}


def describe_error(error: ErrorDetails) -> str:
    """A validator of ours raises ValueError with a message that is already translated."""
    error_context = error.get("ctx", {})
    if error["type"] == "value_error":
        return str(error_context["error"])
    return translate_message(MESSAGE_BY_ERROR_TYPE.get(error["type"], INVALID_VALUE_MESSAGE)) % error_context


def parse_form(model: type[FormModel], values: Mapping[str, object]) -> FormModel:
    """Validate submitted values, of which blank ones count as missing. Raises FormError."""
    filled_values = {name: value for name, value in values.items() if str(value).strip()}
    try:
        return model.model_validate(filled_values)
    except ValidationError as error:
        raise FormError({str(details["loc"][0]): describe_error(details) for details in error.errors()}) from None
