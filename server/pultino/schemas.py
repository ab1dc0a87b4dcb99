"""The base model and the constrained types of the HTTP API."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

MAX_BODY_BYTES = 2 * 1024 * 1024
MAX_SAFE_JAVASCRIPT_INTEGER = 2**53 - 1

# PostgreSQL stores neither U+0000 nor a lone surrogate. Any pattern makes Pydantic refuse the latter.
StorableText = Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]
Identifier = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{1,100}$")]
Author = Annotated[str | None, Field(description="Name of the teacher who wrote it last; null for the school.")]
VersionNumber = Annotated[int, Field(ge=0, le=MAX_SAFE_JAVASCRIPT_INTEGER)]


class ApiModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True)


class VersionedRecord(ApiModel):
    version: int
    author: Author
