"""The rows of the column editor. A row's fields are named "<field>-<key>"."""

from typing import Annotated, Literal

from pydantic import BaseModel, BeforeValidator, Field
from starlette.datastructures import FormData

from pultino.admin.errors import FormError
from pultino.admin.forms import ShortText, parse_form

NEW_ROW_PREFIX = "new-"

WeightPercent = Annotated[int, Field(ge=0, le=100), BeforeValidator(lambda text: str(text).strip().removesuffix("%"))]


class ColumnRow(BaseModel):
    title: ShortText
    weight_percent: WeightPercent
    position: int = Field(ge=0, le=999)
    state: Literal["shown", "hidden", "removed"]


def parse_column_rows(form: FormData) -> dict[str, ColumnRow]:
    """Return the rows in order of position, by column ID or new row's key. Raises FormError for all rows at once."""
    rows_by_key = {}
    message_by_field = {}
    for key in map(str, form.getlist("row")):
        values = {name: str(form.get(f"{name}-{key}", "")).strip() for name in ColumnRow.model_fields}
        if key.startswith(NEW_ROW_PREFIX) and not values["title"] and not values["weight_percent"]:
            continue
        try:
            rows_by_key[key] = parse_form(ColumnRow, values)
        except FormError as error:
            message_by_field.update({f"{name}-{key}": message for name, message in error.message_by_field.items()})
    if message_by_field:
        raise FormError(message_by_field)
    return dict(sorted(rows_by_key.items(), key=lambda item: item[1].position))
