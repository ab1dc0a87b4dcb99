"""The forms that create and change administrator accounts."""

from typing import Annotated

from pydantic import AfterValidator, BaseModel, Field, ValidationInfo, field_validator, validate_email

from pultino.admin.accounts import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from pultino.admin.forms import ShortText
from pultino.admin.i18n import translate_message as _


def normalize_email(text: str) -> str:
    try:
        return validate_email(text)[1]
    except ValueError as error:
        raise ValueError(_("Enter a valid email address.")) from error


class ProfileForm(BaseModel):
    display_name: ShortText
    email: Annotated[ShortText, AfterValidator(normalize_email)] | None = None


class NewPasswordForm(BaseModel):
    new_password: str = Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)
    repeated_password: str

    @field_validator("repeated_password")
    @classmethod
    def require_equal_passwords(cls, repeated_password: str, info: ValidationInfo) -> str:
        # An invalid new_password is not in info.data, and has its own message.
        if repeated_password != info.data.get("new_password", repeated_password):
            raise ValueError(_("The two passwords differ."))
        return repeated_password


class NewAdministratorForm(ProfileForm, NewPasswordForm):
    username: ShortText
